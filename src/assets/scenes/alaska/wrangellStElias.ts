import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawRipple,
  drawShrub,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { repeatShape } from "../motifs/architecture";

/** The red Kennecott mill, stepping down its slope below Mount Blackburn. */
export function createWrangellStEliasScene(): Scene {
  const skyline = "0,112 30,92 60,98 104,54 130,48 158,66 196,96 240,86 290,104 400,90";
  const gables = drawPath(
    "232,104 232,76 245,64 258,76 258,104 M208,130 208,104 224,93 240,104 240,130 M182,158 182,130 201,118 220,130 220,158 M152,186 152,158 174,145 196,158 196,186 M116,218 116,188 142,174 168,188 168,218",
  );
  return {
    sky: ["#1A2C4A", "#4C6F9C", "#C9CBD6", "#F8E3C6"],
    clouds: createDetail("#FFF1E059", placeMotifs(drawCloud, "320,52,-84 40,56,56")),
    layers: [
      createLayer(["#93A8CE", "#C6CEDC", 160], drawRidge(skyline)),
      createLayer(
        "#FFF5E8",
        clipLeft(drawRidge(skyline), "130,46 126,74 140,92 124,112 132,150", 1.2),
        drawPath("158,66 166,90 160,104 174,140 150,140 148,96 M196,96 240,86 230,130 200,140", 1),
      ),
      createDetail(
        "#B7C4DF",
        drawPath(
          "104,56 106,82 92,104 96,132 78,140 80,104 96,82 M30,92 42,112 38,134 58,140 60,98",
          1,
        ),
      ),
      createLayer("#7385A0", drawRidge("0,146 40,132 90,150 150,140 220,160")),
      createLayer("#D5E3EA", drawRidge("0,166 Q80,156 200,164", 0.5)),
      createDetail("#A9B9CB", scatterWithin(drawRipple, drawBoxes("0,166,160,44"), 22, 30)),
      createLayer("#8A8288", drawRidge("0,190 24,178 44,188 70,176 100,188 140,178 170,190", 1)),
      createLayer(
        ["#5C7F5A", "#284A40"],
        drawForest(drawFarConifer, "0,222 90,206 170,160 260,104 320,88 400,62", 64, 14),
      ),
      createDetail("#C9A544", placeMotifs(drawShrub, "300,122,11 316,118,8 356,106,12 388,98,9")),
      createLayer("#2F5745", drawForest(drawFarConifer, "240,146 300,134 400,104", 24, 17)),
      createDetail("#D9A93F", placeMotifs(drawShrub, "300,184,15 342,174,18 364,168,11")),
      createLayer("#24473C", drawForest(drawConifer, "250,204 320,188 400,166", 16, 26)),
      createLayer(
        "#7A2626",
        drawPath(
          "258,76 282,80 282,124 290,126 290,160 280,160 280,190 256,190 256,218 160,218 180,150 232,100",
        ),
      ),
      createLayer("#C9432F", gables),
      createLayer(
        "#5A5560",
        drawPath(
          "245,64 272,68 285,81 258,76 M224,93 254,96 270,108 240,104 M201,118 244,121 264,134 220,130 M174,145 232,148 254,161 196,158 M142,174 212,177 238,191 168,188",
        ),
      ),
      createLayer(
        "#FBEBD2",
        drawStrokes(
          "230,77 245,64 260,77 M206,105 224,93 242,105 M180,131 201,118 222,131 M150,159 174,145 198,159 M114,189 142,174 170,189",
          1.5,
        ),
        repeatShape(drawBoxes("237,79,3.4,6"), 3, 6.4),
        repeatShape(drawBoxes("213,107,3.4,6"), 4, 6.4),
        repeatShape(drawBoxes("187,134,3.6,6"), 4, 8),
        repeatShape(drawBoxes("158,162,3.6,6"), 4, 9),
        repeatShape(drawBoxes("122,192,4,7 122,205,4,7"), 5, 9),
      ),
      createDetail(
        "#E0B598",
        repeatShape(drawBoxes("264,86,3,5 264,97,3,5"), 2, 8),
        repeatShape(drawBoxes("246,112,3,5"), 4, 9),
        repeatShape(drawBoxes("226,138,3,5"), 6, 10),
        repeatShape(drawBoxes("204,166,3,6"), 7, 10),
        repeatShape(drawBoxes("176,197,3,6"), 8, 10),
      ),
      createLayer("#1B3833", drawForest(drawConifer, "0,228 160,230 270,222 400,196", 36, 22)),
    ],
    foreground: placeMotifs(drawConifer, "16,238,74 364,236,56 386,236,92"),
  };
}
