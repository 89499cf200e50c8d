import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawConifer,
  drawDot,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** Mount Rainier's glaciers above the wildflower meadows of Paradise. */
export function createMountRainierScene(): Scene {
  const volcano = drawRidge(
    "0,182 56,158 104,126 136,94 158,70 174,63 186,65 204,56 226,60 246,78 256,90 266,92 282,114 298,122 310,110 320,134 360,160 400,174",
    0.8,
  );
  const snowline =
    "90,128 112,150 130,132 138,166 164,138 176,172 198,140 218,176 236,142 262,168 272,140 300,156 306,128 320,110";
  const litSide = clipRight(volcano, "200,54 194,84 208,104 198,130 216,160 210,200", 1.2);
  const meadow = drawRidge("0,204 Q90,196 190,212 Q300,218 400,200", 0);
  return {
    sky: ["#12294C", "#3C6699", "#B3BEDD", "#FBDCCB"],
    sun: { x: 322, y: 80, radius: 11, color: "#FFF6E6" },
    clouds: createLayer("#FFFFFF59", drawWisps("78,78,44,4 96,87,34,2.5 350,106,40,3")),
    layers: [
      createLayer(["#47608F", "#9BA9C8", 195], volcano),
      createLayer("#C9A9B466", litSide),
      createLayer("#B9C8EC", clipAbove(volcano, snowline, 1.4)),
      createLayer(
        "#FFF0E4",
        clipAbove(litSide, snowline, 1.4),
        drawPath("174,64 166,86 150,112 170,96 184,72 M186,100 172,128 176,150 186,124", 1),
      ),
      createLayer(
        "#6876A3",
        drawPath(
          "156,84 146,104 128,134 142,122 154,104 M182,84 168,108 163,140 176,112 M244,84 258,93 266,94 268,112 276,146 258,116 M220,92 230,112 237,146 220,116 M196,108 192,126 198,146 202,126",
          1.5,
        ),
      ),
      createDetail(
        "#C7B4CC80",
        drawStrokes(
          "212,70 Q224,84 240,88 M210,122 216,160 M240,112 256,152 M282,124 294,146",
          2.4,
          0.3,
        ),
      ),
      createDetail("#FFFFFF59", drawWisps("80,170,90,5 330,174,84,5")),
      createLayer(
        "#3C6F7C",
        drawForest(drawFarConifer, "0,178 Q100,180 190,198 Q300,184 400,180", 96, 13),
      ),
      createLayer(
        "#1D4B55",
        scatterAlong(drawConifer, "0,204 120,204", 13, 42),
        scatterAlong(drawConifer, "276,212 400,203", 12, 40),
      ),
      createLayer(["#5E9460", "#24523F", 240], meadow),
      createLayer(
        "#A593F0",
        scatterWithin(drawDot, drawPath("0,210 100,207 200,217 400,210 400,238 0,238"), 130, 3),
      ),
      createLayer("#F7738F", scatterWithin(drawDot, drawBoxes("0,218,400,20"), 60, 3)),
    ],
    foreground: placeMotifs(drawConifer, "14,238,116 40,238,66 384,236,98"),
    focusX: 212,
  };
}
