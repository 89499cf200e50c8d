import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { repeatShape } from "../motifs/architecture";

/** The steel arch of New River Gorge Bridge above the river and morning fog. */
export function createNewRiverGorgeScene(): Scene {
  const getArchY = (x: number) => 104 + ((x - 200) / 120) ** 2 * 62;
  const pierXs = [62, 80, 100, 120, 140, 160, 180, 220, 240, 260, 280, 300, 320, 338];
  const piers = pierXs.map(x => `${x - 1},94,2,${Math.min(getArchY(x), 166) - 94}`).join(" ");
  const bracing = Array.from({ length: 41 }, (_, index) => 80 + index * 6)
    .map((x, index) => `${x},${getArchY(x) + (index % 2) * 7}`)
    .join(" ");
  return {
    sky: ["#1A3048", "#4A7590", "#EBCBA4", "#FFEBC0"],
    sun: { x: 200, y: 136, radius: 12, color: "#FFFAE2" },
    clouds: createDetail("#FFEFD266", placeMotifs(drawCloud, "96,60,96 316,54,-76")),
    layers: [
      createLayer(
        ["#9DB5A8", "#EBE4C4", 186],
        drawRidge("0,110 Q110,120 200,160 Q280,124 400,112", 0.6),
      ),
      createLayer(["#FFF0C8", "#6FAAA0", 236], drawPlane(182)),
      createLayer(
        ["#6F9E86", "#8FB498", 200],
        drawPath("400,108 Q290,140 200,184 Q240,202 300,206 400,206"),
        scatterAlong(drawFarBroadleaf, "204,180 Q290,140 400,108", 40, 5),
      ),
      createDetail(
        "#FFFBEA99",
        drawWisps("170,170,70,4 256,176,56,3"),
        scatterWithin(drawRipple, drawBoxes("160,200,100,34"), 16, 22),
      ),
      createLayer(
        "#4C8269",
        drawPath("0,108 Q110,146 206,200 Q170,210 100,214 0,214"),
        scatterAlong(drawFarBroadleaf, "0,108 Q110,146 200,197", 40, 6),
      ),
      createLayer(
        "#7A3524",
        drawBoxes(`0,88,400,3 0,95,400,1.4 ${piers}`),
        drawStrokes("80,166 Q200,42 320,166 M80,173 Q200,49 320,173", 2.4),
        drawStrokes(bracing, 0.9),
        repeatShape(drawStrokes("0,91 4,95 8,91", 0.9), 50, 8),
      ),
      createDetail("#F2B070", drawBoxes("0,87.4,400,1")),
      createLayer(
        "#2A5F4C",
        drawForest(drawShrub, "0,90 30,102 70,154 110,190 140,220 150,246", 30, 9),
        drawForest(drawShrub, "236,246 250,216 290,188 330,154 370,102 400,90", 32, 9),
      ),
      createDetail(
        "#5C8F5280",
        scatterAlong(drawShrub, "10,104 30,112 66,160 106,196 130,218", 16, 7),
        scatterAlong(drawShrub, "260,218 294,194 334,160 372,112 396,102", 18, 7),
      ),
      createLayer(
        "#183F3A",
        drawForest(drawShrub, "0,150 50,186 110,244", 14, 14),
        drawForest(drawShrub, "280,244 350,192 400,152", 14, 14),
      ),
    ],
    foreground: placeMotifs(drawShrub, "14,238,26 388,236,24"),
  };
}
