import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** Half Dome from Glacier Point, its sheer face in the last sunlight. */
export function createYosemiteScene(): Scene {
  const range = "0,146 40,132 84,146 128,126 170,142 300,140 344,116 376,130 400,122";
  const dome = drawRidge(
    "110,214 160,176 186,150 197,112 203,72 200,65 208,59 Q226,50 246,58 C282,72 298,106 312,138 Q326,152 350,156 400,178",
    0.35,
  );
  const face = clipLeft(dome, "236,52 243,84 245,120 252,152 232,184 214,230", 0.7);
  const wall = drawRidge("0,116 Q34,110 58,120 70,128 74,160 88,186 136,214", 0.6);
  return {
    sky: ["#0F2A44", "#3A6480", "#DDA284", "#FCD596"],
    sun: { x: 112, y: 116, radius: 17, color: "#FFF3D2" },
    hasStars: true,
    clouds: createLayer("#FFDDB866", placeMotifs(drawCloud, "62,88,84 334,78,-66")),
    layers: [
      createLayer(["#A48BA0", "#9AA3A8", 200], drawRidge(range)),
      createDetail("#FFDDB447", drawFacets(range, "left", 172)),
      createLayer(["#4B6282", "#8394A0", 205], dome),
      createDetail("#8D9DB466", clipAbove(dome, "238,62 Q284,80 304,142 350,162 400,182")),
      createLayer(["#FFCB96", "#CF9C88", 205], face),
      createLayer(
        "#A8706A80",
        drawStrokes(
          "213,66 211,100 206,138 M224,62 226,96 223,146 M233,76 236,124 M200,152 176,186 M228,156 208,190",
          3.4,
          0.4,
        ),
        drawPath("200,65 216,66 203,73"),
      ),
      createDetail(
        "#A8706A59",
        scatterWithin(drawStreak, drawPath("208,70 238,66 242,140 198,140"), 16, 24),
      ),
      createDetail(
        "#34496933",
        drawStrokes("256,84 Q272,116 274,160 M272,90 Q290,124 294,168 M262,150 248,186", 0.5, 4),
      ),
      createLayer(["#4A6278", "#6C8790", 210], wall),
      createLayer("#DDAB8C", clipRight(wall, "48,112 58,134 57,166 74,196 100,230", 0.8)),
      createLayer(
        ["#3C6E70", "#4E807C", 225],
        drawForest(drawFarConifer, "0,186 Q80,196 150,204 Q280,200 400,178", 90, 15),
      ),
      createLayer("#1A464C", drawForest(drawConifer, "0,214 Q160,238 400,208", 44, 29)),
    ],
    foreground: placeMotifs(drawConifer, "12,238,124 42,238,80 388,236,130 358,236,72"),
    focusX: 210,
  };
}
