import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawEllipses,
  drawFacets,
  drawForest,
  drawPath,
  drawRidge,
  drawSaguaro,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";

/** Giant saguaros against the sun, as it sets behind the Tucson Mountains. */
export function createSaguaroScene(): Scene {
  const skyline =
    "0,152 34,132 58,142 88,120 122,150 180,166 240,160 300,136 322,144 356,122 400,148";
  const giant = [
    ...drawPath("253,236 251,130 252,66 C252,52 270,52 270,66 271,130 269,236"),
    ...drawStrokes(
      "258,170 Q224,172 225,140 225,112 M264,150 Q296,152 295,122 295,92 M264,190 Q312,194 312,160 312,146",
      13,
    ),
    ...drawEllipses("225,112,6.5 295,92,6.5 312,146,6.5"),
  ];
  const pricklyPear = drawEllipses(
    "352,230,7,9 344,217,6,8 360,216,5.5,7.5 366,205,4,5.5 338,207,3.5,5",
  );
  return {
    sky: ["#2E1C52", "#93406F", "#F57F52", "#FFCB6E"],
    sun: { x: 168, y: 146, radius: 30, color: "#FFEBB0" },
    clouds: createLayer("#FFB48A80", drawWisps("90,84,70,4 130,95,54,2.5 340,70,54,3.5")),
    layers: [
      createLayer(["#B24F6E", "#EA8A6C", 186], drawRidge(skyline)),
      createDetail(
        "#FFB0804D",
        clipLeft(drawFacets(skyline, "right", 176), "200,0"),
        clipRight(drawFacets(skyline, "left", 176), "200,0"),
      ),
      createLayer(
        "#A6486A",
        drawForest(drawSaguaro, "0,178 Q90,172 190,186 Q300,176 400,180", 24, 15),
      ),
      createLayer(
        "#74325C",
        drawForest(drawShrub, "0,198 Q120,192 220,202 Q320,204 400,194", 22, 5),
        placeMotifs(drawSaguaro, "52,198,40 146,198,-30 196,202,36 346,200,-44"),
      ),
      createLayer(
        "#46214A",
        drawForest(drawShrub, "0,214 Q140,226 260,218 400,214", 16, 9),
        placeMotifs(drawSaguaro, "92,222,-84"),
      ),
      createLayer("#22303A", giant, pricklyPear),
      createLayer(
        "#F2A05E",
        drawStrokes(
          "254,62 Q252,66 252.5,80 252,162 M221,109 Q219,112 219.5,120 220,146 M291,89 Q289,92 289.5,100 289,132 M252,180 254,228",
          2,
          0.8,
        ),
      ),
      createDetail(
        "#4E6660",
        drawStrokes(
          "258,60 257.5,228 M264,60 264.5,228 M226,110 Q222,168 248,169 M296,90 Q298,148 274,149 M313,144 Q314,190 274,189",
          0.9,
        ),
      ),
      createDetail(
        "#FFF3DA",
        drawEllipses("257,56,2 262,54.5,2.2 266,57,1.8 295,85.5,2 225,105.5,2"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawSaguaro, "18,238,100"),
      ...drawStrokes(
        "388,236 Q384,200 370,176 M388,236 386,168 M388,236 Q392,200 402,174 M388,236 Q396,214 412,196",
        2,
        0.8,
      ),
    ],
    focusX: 212,
  };
}
