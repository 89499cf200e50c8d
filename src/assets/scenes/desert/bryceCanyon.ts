import type { Scene, Shape } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPine,
  drawRidge,
  drawStrata,
  placeMotifs,
  scatterAlong,
} from "../kit";
import type { Random } from "../kit/random";

function drawHoodoo(random: Random): Shape {
  const drawSide = (side: number) =>
    [2, 5, 3.5, 7, 8, 5.5, 9.5, 10, 8, 12, 13, 17].map(
      (halfWidth, index) =>
        [side * halfWidth * random(0.8, 1.25), -100 + index * 9.5 + random(-2, 2)] as const,
    );
  return [[...drawSide(1), ...drawSide(-1).reverse()]];
}

/** Returns the same variant as `drawHoodoo`, reduced to its sunlit side. */
function drawHoodooLight(random: Random): Shape {
  return clipLeft(drawHoodoo(random), "0,-100 1,-70 -2,-52 1,-30 -3,5");
}

/** Thor's Hammer and the hoodoos of the amphitheater at sunrise. */
export function createBryceCanyonScene(): Scene {
  const farRow = "0,176 200,184 400,170";
  const nearHoodoos =
    "20,226,124 44,228,104 68,230,116 94,232,82 118,236,60 172,238,52 278,236,76 302,232,104 326,230,92 352,228,128 380,226,112";
  const nearRow = placeMotifs(drawHoodoo, nearHoodoos);
  const hammer = drawPath(
    "194,240 202,196 208,172 206,156 213,138 212,122 217,108 217,98 208,95 206,78 211,69 231,68 236,78 234,95 226,98 226,108 232,124 231,140 238,158 237,176 246,198 256,240",
    0.7,
  );
  return {
    sky: ["#1B2A54", "#50639A", "#F0B4A0", "#FFE2A6"],
    sun: { x: 136, y: 106, radius: 15, color: "#FFF6D8" },
    clouds: createLayer("#FFDCC673", placeMotifs(drawCloud, "74,70,80 318,66,-70")),
    layers: [
      createLayer(
        "#B497B0",
        drawRidge("0,130 90,128 170,132 256,126 264,112 340,110 400,114", 0.5),
      ),
      createLayer("#EDB6A0", drawForest(drawHoodoo, "0,152 200,158 400,148", 60, 24)),
      createLayer(["#D57A62", "#EFAE86", 200], drawForest(drawHoodoo, farRow, 42, 46)),
      createDetail("#FFD9A6", scatterAlong(drawHoodooLight, farRow, 42, 46)),
      createLayer("#4F5F58", scatterAlong(drawFarConifer, "0,204 200,206 400,200", 46, 18)),
      createLayer("#C9764E", drawRidge("0,200 Q200,216 400,198", 0)),
      createLayer(["#B34E38", "#6E2A30"], nearRow, hammer),
      createLayer(
        ["#FFBC72", "#E06E3A"],
        placeMotifs(drawHoodooLight, nearHoodoos),
        clipLeft(hammer, "223,66 221,100 223,130 220,160 224,190 216,240", 0.8),
      ),
      createLayer("#FFF0DA59", drawStrata([...nearRow, ...hammer], "70,8 124,6 150,4 178,5")),
      createLayer("#7A3630", drawRidge("0,218 60,222 130,232 200,236 280,230 340,222 400,218")),
      createLayer(
        "#1F3436",
        placeMotifs(drawConifer, "100,240,40 262,240,40 74,238,30 334,238,42"),
      ),
    ],
    foreground: [...placeMotifs(drawConifer, "392,236,84"), ...placeMotifs(drawPine, "12,238,70")],
    focusX: 208,
  };
}
