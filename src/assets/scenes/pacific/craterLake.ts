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
  drawFarConifer,
  drawForest,
  drawGlitter,
  drawPath,
  drawPine,
  drawPlane,
  drawRidge,
  drawRipple,
  drawStrata,
  drawStreak,
  placeMotifs,
  reflectShape,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** Wizard Island in the deep blue caldera, seen from the Watchman. */
export function createCraterLakeScene(): Scene {
  const skyline =
    "0,104 34,96 62,110 104,106 134,114 176,108 204,114 250,110 292,88 318,108 352,100 400,108";
  const shoreline = "0,152 66,146.5 133,143 200,142 267,143 334,146.5 400,152";
  const rim = clipAbove(drawRidge(skyline), shoreline);
  const island = drawPath(
    "100,200 136,192 164,184 196,156 204,154 210,156 220,154 252,183 286,193 302,200 250,205 190,206 150,203",
    0.5,
  );
  return {
    sky: ["#0C2350", "#2F62A3", "#A9CBE6", "#FBEBD0"],
    sun: { x: 116, y: 80, radius: 13, color: "#FFFAE8" },
    clouds: createLayer("#FFFFFF80", placeMotifs(drawCloud, "230,76,84 366,64,-56")),
    layers: [
      createLayer(["#2F86D6", "#0B2F7C", 232], drawPlane(136)),
      createLayer("#1B4E9E80", clipBelow(reflectShape(rim, 144, 0.6), shoreline)),
      createLayer(["#6F7FAE", "#566CA3"], rim),
      createLayer(
        ["#EBC9B2", "#8F8FB8"],
        clipAbove(
          drawPath(
            "34,96 62,110 56,126 68,156 22,156 38,128 28,112 M104,106 134,114 128,126 138,150 96,150 108,126 M176,108 204,114 198,126 206,146 168,146 180,124 M250,110 292,88 286,112 296,128 288,152 236,150 256,128 M318,108 352,100 348,120 358,134 352,156 316,154 326,128 M384,106 400,108 400,156 376,156 388,130",
          ),
          shoreline,
        ),
      ),
      createDetail(
        "#3F548C59",
        drawStrata(rim, "121,1.5 128,1"),
        scatterWithin(drawStreak, drawBoxes("0,116,400,10"), 60, 16),
      ),
      createLayer(
        "#F7F8FF",
        clipAbove(
          rim,
          "0,106 20,104 26,112 36,103 48,110 60,108 90,108 100,116 110,111 126,117 136,112 160,110 170,118 182,112 196,118 206,112 256,106 270,110 282,102 294,112 302,104 314,112 322,106 346,104 358,110 380,106 400,110",
          1.2,
        ),
      ),
      createDetail(
        "#BFE3FF73",
        drawGlitter(112, 148, 182),
        scatterWithin(drawRipple, drawBoxes("20,160,360,66"), 22, 30),
      ),
      createDetail("#3CC3D066", drawPath("84,201 130,191 290,192 314,201 260,208 160,208", 1)),
      createLayer("#0A2760A6", reflectShape(island, 203, 0.5)),
      createLayer(
        "#23465A",
        island,
        scatterAlong(drawFarConifer, "108,199 164,185 190,164", 20, 9),
        scatterAlong(drawFarConifer, "226,162 252,184 296,198", 18, 9),
      ),
      createLayer(
        "#BE9478",
        clipLeft(
          clipAbove(island, "150,188 190,182 220,186", 1),
          "210,146 206,162 212,174 200,190",
          1,
        ),
      ),
      createLayer(
        "#2F665F",
        scatterWithin(
          drawFarConifer,
          drawPath("124,200 176,182 206,186 240,180 282,200 200,205"),
          64,
          10,
        ),
      ),
      createLayer(
        "#12304A",
        drawForest(drawConifer, "0,192 Q50,208 124,244", 9, 34),
        drawForest(drawConifer, "286,244 Q350,214 400,190", 9, 36),
      ),
    ],
    foreground: [...placeMotifs(drawPine, "378,236,118"), ...placeMotifs(drawConifer, "14,238,92")],
  };
}
