import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipBelow,
  clipRight,
  createDetail,
  createLayer,
  drawBoulder,
  drawCloud,
  drawFarConifer,
  drawForest,
  drawGrass,
  drawPath,
  drawPlane,
  drawRidge,
  drawStrata,
  drawStrokes,
  placeMotifs,
} from "../kit";
import { drawBison } from "../motifs/animals";
import { repeatShape } from "../motifs/architecture";

/** Bison on the prairie, above a cutaway of the cave and its boxwork. */
export function createWindCaveScene(): Scene {
  const cave = drawPath(
    "70,226 84,204 120,194 160,184 214,180 268,186 304,200 330,226 300,244 100,244",
    1.4,
  );
  const boxwork = clipBelow(
    clipAbove(
      [
        ...repeatShape(drawStrokes("96,176 112,220", 1.3), 17, 12.5),
        ...repeatShape(drawStrokes("80,194 200,186 320,194", 1.3), 3, 0, 8),
      ],
      "84,204 110,210 200,212 290,210 304,200",
    ),
    "84,204 120,194 160,184 214,180 268,186 304,200",
  );
  return {
    sky: ["#17365A", "#417DAA", "#BFDCD8", "#FBF0C8"],
    sun: { x: 290, y: 78, radius: 13, color: "#FFFADF" },
    clouds: createLayer("#FFFFFF8C", placeMotifs(drawCloud, "100,66,104 364,56,-50")),
    layers: [
      createLayer(
        "#7FA3AE",
        drawRidge("0,112 Q50,92 110,108 Q170,96 230,114 Q320,100 400,112", 0.6),
      ),
      createLayer(
        "#477468",
        drawForest(drawFarConifer, "0,114 Q80,116 170,136", 30, 12),
        drawForest(drawFarConifer, "270,136 Q340,116 400,118", 24, 12),
      ),
      createLayer("#B9BF6C", drawRidge("0,136 Q100,122 220,132 Q320,140 400,130", 0)),
      createLayer(
        ["#E8C66A", "#A89A48", 168],
        drawRidge("0,150 Q100,152 200,144 Q300,140 400,152", 0),
      ),
      createLayer("#43291F", placeMotifs(drawBison, "196,156,54 108,146,22 296,148,-20 70,136,11")),
      createLayer(
        "#80502E",
        clipRight(
          clipAbove(placeMotifs(drawBison, "196,156,54"), "186,132 204,138 222,128 236,116", 1.5),
          "192,100 188,120 194,140",
          1.5,
        ),
      ),
      createLayer("#5C7038", drawForest(drawGrass, "0,162 Q200,158 400,164", 70, 7)),
      createLayer(["#7A4B3A", "#35222C", 236], drawRidge("0,168 Q200,164 400,170", 0.8)),
      createDetail(
        "#2B1A2459",
        drawStrata(drawPlane(170), "176,2 190,3 208,2 222,3"),
        drawStrokes("0,206 40,200 84,210 M310,208 350,196 400,202 M350,196 356,170", 7, 4),
      ),
      createLayer(["#C9743A", "#FFD68A"], cave),
      createLayer("#6E3A28", boxwork),
    ],
    foreground: placeMotifs(drawBoulder, "22,238,16 378,236,18"),
  };
}
