import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipBelow,
  clipLeft,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawStrokes,
  placeMotifs,
  reflectShape,
  scatterWithin,
} from "../kit";
import { repeatShape } from "../motifs/architecture";
import { drawCanopy, drawFoliage } from "../motifs/plants";

/** A floatplane over turquoise water, with Redoubt Volcano and a log cabin. */
export function createLakeClarkScene(): Scene {
  const volcano = drawRidge(
    "70,160 130,116 172,74 186,62 200,66 212,60 230,78 272,118 340,160",
    0.9,
  );
  return {
    sky: ["#143556", "#3B7FB0", "#A9D6E2", "#F2F2DA"],
    clouds: createDetail("#FFFFFF80", placeMotifs(drawCloud, "330,82,-76 50,54,60")),
    layers: [
      createDetail(
        ["#FFFFFF40", "#FFFFFFCC"],
        placeMotifs(drawCanopy, "200,64,6 204,56,8 214,50,10 232,46,10 250,45,6"),
      ),
      createLayer(["#6686B3", "#A6C6D2", 165], volcano),
      createLayer(
        "#C3D6EE",
        clipAbove(
          volcano,
          "120,110 150,118 164,104 176,126 192,108 206,130 220,108 238,124 246,108 280,118",
          1.3,
        ),
      ),
      createLayer(
        "#FFFBF0",
        clipLeft(
          clipAbove(volcano, "120,110 150,118 164,104 176,126 192,108 206,130", 1.3),
          "200,60 194,84 204,100 196,130",
          1,
        ),
      ),
      createLayer(
        "#4A7490",
        drawRidge("0,100 30,92 66,120 96,128 160,168 250,168 310,130 344,122 378,98 400,104"),
      ),
      createDetail(
        "#8FB0B8",
        drawFacets(
          "0,100 30,92 66,120 96,128 160,168 250,168 310,130 344,122 378,98 400,104",
          "left",
          166,
        ),
      ),
      createLayer("#2F6866", drawForest(drawFarConifer, "0,160 200,172 400,160", 80, 9)),
      createLayer(["#6FE0D6", "#13909F"], drawPlane(172)),
      createDetail("#F2FFFA40", clipBelow(reflectShape(volcano, 166, 0.5), "0,172 400,172")),
      createDetail("#E5FFFA80", scatterWithin(drawRipple, drawBoxes("20,176,260,52"), 20, 36)),
      createLayer("#E8AE38", drawFoliage("300,204 306,176 330,166 360,174 400,160 400,204")),
      createLayer(
        "#1C4A47",
        drawPath("190,244 Q236,232 240,216 Q256,204 330,198 400,194 400,250", 0.8),
        placeMotifs(drawConifer, "268,208,44 332,204,62 352,204,46"),
      ),
      createLayer("#9A5C34", drawPath("278,210 278,195 296,184 314,195 314,210")),
      createDetail("#5E3520", repeatShape(drawBoxes("278,197,36,0.8"), 4, 0, 3.4)),
      createLayer(
        "#F6E6BC",
        drawStrokes("274,197 296,183 318,197", 2.4),
        drawBoxes("292,197,7,13 304,198,6,5 112,82.6,5,3.4 118,82.6,4,3.4"),
        drawStrokes("96,101 128,101 M104,101 108,92 M121,101 118,92", 1.8),
      ),
      createLayer(
        "#D9432F",
        drawPath(
          "78,76 83,76 90,85 108,84 112,81 122,81 125,85 134,86 134,92 110,94 80,88 M100,79 126,78 128,81 102,82",
        ),
        drawStrokes("136,82 136,96", 0.8),
      ),
    ],
    foreground: placeMotifs(drawConifer, "14,238,84 36,238,52 388,236,70"),
  };
}
