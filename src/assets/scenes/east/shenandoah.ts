import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawFoliage } from "../motifs/plants";

/** Skyline Drive and its stone wall, curving through autumn woods above the valley. */
export function createShenandoahScene(): Scene {
  const slope = "0,214 90,196 170,166 250,140 330,112 400,100";
  return {
    sky: ["#1B3158", "#4575A8", "#C9D3D6", "#FFE6B8"],
    sun: { x: 112, y: 90, radius: 13, color: "#FFF7DC" },
    clouds: createDetail("#FFF3DF73", placeMotifs(drawCloud, "240,62,100 30,58,-54")),
    layers: [
      createLayer(
        ["#93A8CB", "#D9D8D0", 146],
        drawRidge("0,118 Q60,108 130,116 Q200,100 260,108 400,116", 0.4),
      ),
      createLayer(
        ["#6887B5", "#C2C9BE", 170],
        drawRidge("0,140 Q50,124 110,136 Q170,128 230,124 400,140", 0.5),
      ),
      createLayer("#A9B487", drawRidge("0,164 Q100,156 260,162", 0.2)),
      createDetail(
        "#F4F0D8",
        drawStrokes("0,170 C60,164 30,176 90,170 C130,166 110,178 160,172", 1.4, 2.4),
        drawWisps("40,184,36,1.6"),
      ),
      createLayer("#A5452C", drawForest(drawFarBroadleaf, slope, 50, 12)),
      createLayer(
        "#D9702C",
        drawForest(drawShrub, "70,214 170,178 250,152 330,126 400,114", 30, 10),
      ),
      createLayer(
        "#F2B040",
        scatterAlong(drawShrub, "110,208 180,186 220,168", 9, 10),
        scatterAlong(drawShrub, "270,156 330,138 400,128", 11, 11),
      ),
      createLayer("#A5452C", drawForest(drawShrub, "240,176 300,166 400,150", 14, 12)),
      createLayer(
        "#45465A",
        drawPath(
          "262,152 C214,160 206,170 232,182 C260,196 200,210 120,244 270,244 C310,206 296,190 256,176 C232,168 240,160 272,153",
        ),
      ),
      createLayer(
        "#F9D35C",
        drawStrokes("266,152 C224,160 222,169 245,179 C284,196 256,212 196,244", 0.4, 2.4),
      ),
      createLayer(
        "#DCC9A8",
        drawStrokes("260,151 C212,159 203,169 229,181 C256,194 196,208 112,241", 1.4, 8),
      ),
      createDetail(
        "#7F6D5E",
        drawStrokes(
          "230,190 232,195 M220,195 222,201 M206,201 208,207 M190,208 192,214 M172,214 174,221 M152,222 154,229",
          0.8,
        ),
      ),
      createLayer(
        "#6B2A28",
        drawForest(drawShrub, "0,216 70,218 120,244", 9, 16),
        drawForest(drawShrub, "284,244 316,212 400,196", 9, 18),
        drawStrokes("326,216 324,150 M325,188 306,158 M325,180 344,156", 6, 2),
      ),
      createLayer(
        "#7E2324",
        drawFoliage("284,156 290,126 318,104 350,116 366,146 346,164 310,166"),
        placeMotifs(drawShrub, "276,158,13"),
      ),
      createLayer("#D8402C", drawFoliage("286,146 292,124 318,104 346,116 332,134 310,136")),
    ],
    foreground: placeMotifs(drawShrub, "14,238,28 390,236,24"),
  };
}
