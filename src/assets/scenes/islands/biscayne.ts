import type { Scene } from "../../../types/scene";
import {
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawForest,
  drawGrass,
  drawPalm,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrokes,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawTurtle } from "../motifs/animals";
import { drawArches, repeatShape } from "../motifs/architecture";
import { drawMangrove } from "../motifs/plants";
import { drawCoral, drawReefFish } from "../motifs/reef";

/** Boca Chita Lighthouse above the waterline and a coral reef below it. */
export function createBiscayneScene(): Scene {
  const tower = drawPath("226,152 231,84 249,84 254,152");
  return {
    sky: ["#1C2F5C", "#5566A8", "#F2B3B0", "#FFE8C4"],
    sun: { x: 150, y: 112, radius: 13, color: "#FFF6DC" },
    clouds: createDetail("#FFE0D066", placeMotifs(drawCloud, "84,72,90 334,66,-66")),
    layers: [
      createLayer(
        "#BC9FBA",
        drawBoxes(
          "52,140,6,16 60,132,5,24 67,138,7,18 76,127,5,29 83,135,6,21 91,142,8,14 101,137,5,19 108,146,10,10",
        ),
      ),
      createLayer("#79CFCB", drawPlane(152)),
      createLayer(
        "#256458",
        placeMotifs(drawPalm, "280,154,52 300,154,-40 204,154,-36"),
        scatterAlong(drawMangrove, "310,153 400,153", 7, 20),
      ),
      createLayer("#FBE3B8", tower, drawPath("172,160 182,151 320,151 332,160")),
      createLayer(
        "#BE9784",
        clipRight(tower, "243,84 245,152"),
        repeatShape(drawBoxes("232,94,5,1 237,100,5,1"), 5, -0.6, 11),
      ),
      createLayer("#FFE9A0", drawPath("232,82 232,72 C232,59 248,59 248,72 248,82")),
      createLayer(
        "#33384F",
        drawBoxes("227,82,26,3 227,76,26,0.9 239.4,57,1.2,25"),
        drawStrokes(
          "232,82 232,72 C232,59 248,59 248,72 248,82 M232,71 248,71 M227.5,76 227.5,82 M252.5,76 252.5,82",
          1,
        ),
        drawArches("235,140,7,11 237,114,4,7 237,92,4,7"),
      ),
      createLayer(
        ["#27BDC2", "#0C4F78", 236],
        drawRidge(
          "0,164 Q34,158 68,164 Q100,169 134,163 Q168,158 200,164 Q234,169 268,163 Q300,158 334,164 Q368,169 400,163",
          0,
        ),
      ),
      createDetail(
        ["#E6FFF666", "#E6FFF600"],
        drawPath(
          "130,166 142,164 122,230 92,230 M160,163 168,163 176,230 154,230 M186,164 198,165 240,230 210,230",
        ),
      ),
      createLayer("#12607F", drawForest(drawShrub, "0,214 100,226 220,228 400,204", 20, 13)),
      createLayer("#F58A72", placeMotifs(drawCoral, "280,236,42 70,236,34 330,232,30")),
      createLayer(
        "#F7C95C",
        placeMotifs(drawCoral, "250,238,22 96,238,18"),
        placeMotifs(drawReefFish, "290,182,9 304,188,8 316,179,7 78,184,-8 94,190,-7"),
      ),
      createLayer("#0D3F55", placeMotifs(drawTurtle, "196,196,30")),
    ],
    foreground: placeMotifs(drawGrass, "14,238,44 34,238,30 368,234,30 388,234,46"),
  };
}
