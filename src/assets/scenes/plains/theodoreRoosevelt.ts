import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawConifer,
  drawFarBroadleaf,
  drawGrass,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStrokes,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawBison } from "../motifs/animals";
import { repeatShape } from "../motifs/architecture";

/** The bend of the Little Missouri from the stone shelter at River Bend Overlook. */
export function createTheodoreRooseveltScene(): Scene {
  const skyline =
    "0,122 30,120 44,108 84,108 98,124 140,128 154,114 186,114 198,128 250,126 266,106 316,106 332,122 400,118";
  const buttes = drawRidge(skyline, 0.6);
  return {
    sky: ["#26304F", "#6A6E8F", "#F0B87C", "#FFE3A0"],
    sun: { x: 122, y: 92, radius: 15, color: "#FFF5CF" },
    clouds: createDetail("#FFE0A866", placeMotifs(drawCloud, "250,66,104 40,60,-54")),
    layers: [
      createLayer(["#B9837A", "#E5B488", 156], buttes),
      createDetail(
        "#FBDDA8B3",
        drawPath(
          "44,108 60,108 50,128 56,146 20,148 30,120 M154,114 166,114 160,132 166,148 128,148 140,128 M266,106 284,106 274,126 282,148 236,148 250,126",
          0.8,
        ),
      ),
      createLayer("#8F4F4A66", drawStrata(buttes, "113,2.5 124,2 133,3")),
      createLayer(["#B0A257", "#66753F", 220], drawRidge("0,148 Q200,142 400,150", 0.4)),
      createLayer(
        "#FFEDC0",
        drawStrokes("0,152 C80,150 226,150 228,168 C228,188 90,176 70,196 Q60,214 150,240", 2, 19),
      ),
      createLayer(
        "#D9922F",
        scatterAlong(drawBroadleaf, "70,168 190,168", 10, 13),
        scatterAlong(drawBroadleaf, "130,202 236,192", 7, 20),
        scatterAlong(drawFarBroadleaf, "236,158 400,160", 22, 6),
      ),
      createLayer("#4A3029", placeMotifs(drawBison, "176,216,15 202,210,11 40,178,8")),
      createLayer("#4C4636", drawRidge("180,250 226,214 250,200 330,196 400,186", 0.8)),
      createLayer(
        "#D3A06B",
        drawPath("250,202 253,166 263,166 264,188 298,188 299,166 309,166 311,202"),
      ),
      createLayer(
        "#8A6049",
        drawPath("309,166 330,166 333,199 311,202"),
        repeatShape(drawBoxes("254,172,5,1 257,177,5,1 301,173,5,1 303,178,5,1"), 3, 0, 10),
        repeatShape(drawBoxes("267,193,5,1"), 4, 8),
      ),
      createLayer(
        "#3B2A2B",
        drawPath("242,168 272,148 312,148 340,168"),
        drawBoxes("316,173,9,13"),
        placeMotifs(drawConifer, "348,204,46 368,202,34"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawShrub, "18,238,20 384,236,18"),
      ...placeMotifs(drawGrass, "48,238,22"),
    ],
  };
}
