import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBroadleaf,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";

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
        "#E07F2F",
        scatterWithin(drawShrub, drawPath("110,198 250,146 400,106 400,190 200,220"), 60, 9),
      ),
      createLayer(
        "#F4BB45",
        scatterWithin(drawShrub, drawPath("130,196 250,150 400,112 400,170 220,190"), 32, 8),
      ),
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
        drawStrokes("326,216 324,160", 5, 2),
      ),
      createLayer("#CE3F2A", placeMotifs(drawBroadleaf, "325,200,74")),
    ],
    foreground: placeMotifs(drawBroadleaf, "14,238,84 392,236,62"),
  };
}
