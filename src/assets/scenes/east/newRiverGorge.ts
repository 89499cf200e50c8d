import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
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
    sun: { x: 200, y: 138, radius: 12, color: "#FFFAE2" },
    clouds: createDetail("#FFEFD266", placeMotifs(drawCloud, "96,60,96 316,54,-76")),
    layers: [
      createLayer(
        ["#9DB5A8", "#EBE4C4", 186],
        drawRidge("0,110 Q110,120 200,160 Q280,124 400,112", 0.6),
      ),
      createLayer(
        ["#62947F", "#C4D4B4", 200],
        drawForest(drawFarBroadleaf, "0,104 Q120,136 214,184 Q290,146 400,110", 70, 5),
      ),
      createLayer("#4F8A78", drawPlane(186)),
      createLayer(
        "#F6EDCB",
        drawStrokes("210,184 C176,192 232,200 204,212 Q176,224 200,246", 3, 44),
      ),
      createDetail("#FFFBEAA6", drawWisps("170,172,70,4 250,182,60,3")),
      createLayer(
        "#7A3524",
        drawBoxes(`0,88,400,3 0,95,400,1.4 ${piers}`),
        drawStrokes("80,166 Q200,42 320,166 M80,173 Q200,49 320,173", 2.4),
        drawStrokes(bracing, 0.9),
        repeatShape(drawStrokes("0,91 4,95 8,91", 0.9), 50, 8),
      ),
      createDetail("#F2B070", drawBoxes("0,87.4,400,1")),
      createLayer(
        ["#2F6650", "#173F3A", 230],
        drawForest(drawFarBroadleaf, "0,88 30,98 70,150 110,186 160,214 176,246", 44, 10),
        drawForest(drawFarBroadleaf, "230,246 246,212 290,184 330,150 370,98 400,88", 44, 10),
      ),
      createLayer(
        "#D8B98A",
        drawPath("0,112 26,114 34,136 24,142 0,138 M400,114 374,116 366,136 380,142 400,138", 1),
      ),
      createDetail(
        "#6E9A4E",
        scatterWithin(
          drawShrub,
          drawPath("10,150 60,150 146,216 10,220 M390,150 340,152 258,216 390,220"),
          44,
          6,
        ),
      ),
    ],
    foreground: placeMotifs(drawBroadleaf, "14,238,70 388,236,60"),
  };
}
