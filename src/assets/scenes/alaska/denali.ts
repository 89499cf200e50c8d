import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawCaribou } from "../motifs/animals";

/** Denali's two summits in alpenglow, above the park road and autumn tundra. */
export function createDenaliScene(): Scene {
  const skyline =
    "0,140 30,124 52,128 84,100 104,102 136,72 158,62 178,44 194,47 214,60 232,52 246,56 272,84 296,92 326,116 352,112 400,138";
  const massif = drawRidge(skyline, 0.8);
  const foothills = "0,158 34,144 70,160 112,148 160,166 210,152 252,164 306,142 350,158 400,148";
  return {
    sky: ["#1B2350", "#41528F", "#B58CB0", "#FAC9AE"],
    hasStars: true,
    clouds: createDetail("#F7C4C455", placeMotifs(drawCloud, "62,70,84 338,62,-70")),
    layers: [
      createLayer(["#8088C2", "#A79AC4", 160], massif),
      createLayer(
        ["#FFEBDD", "#F2A5A4", 150],
        clipLeft(massif, "178,40 186,70 170,88 184,108 160,130 168,170", 1.2),
        drawPath(
          "214,60 232,52 238,76 226,92 242,118 222,150 206,156 216,118 202,92 M272,84 284,108 276,122 292,150 262,152 266,118 256,100 M326,116 352,112 346,132 356,152 322,152 334,134",
          0.8,
        ),
      ),
      createLayer(
        "#9C8FC2",
        drawPath(
          "136,72 142,94 128,110 134,132 112,152 120,126 116,110 131,92 M84,100 92,120 80,134 84,152 66,152 72,132 82,118 M158,62 164,80 154,98 158,114 144,128 147,98 156,80",
          1,
        ),
      ),
      createDetail("#FBDAD0B3", drawWisps("80,146,100,5 300,140,110,5 200,152,90,4")),
      createLayer(["#5B4C85", "#A8708C", 190], drawRidge(foothills)),
      createDetail("#C4839966", drawFacets(foothills, "left", 184)),
      createLayer("#B9553F", drawRidge("0,182 Q70,168 150,184 Q260,194 400,172", 0.3)),
      createDetail("#E0954A", drawWisps("70,188,62,3 310,188,70,3 150,196,34,2")),
      createLayer(
        "#7C2F37",
        drawRidge("0,202 Q60,194 150,210 Q250,216 300,202 Q350,194 400,200", 0.3),
      ),
      createLayer(
        "#F6CFA8",
        drawStrokes("196,186 C150,192 250,196 222,206 C200,214 140,216 150,244", 0.8, 13),
      ),
      createLayer(
        "#3D1B2D",
        scatterAlong(drawConifer, "0,216 110,222", 12, 26),
        placeMotifs(drawCaribou, "286,208,-32"),
        scatterAlong(drawConifer, "326,214 400,212", 8, 24),
      ),
    ],
    foreground: placeMotifs(drawConifer, "16,238,76 36,238,48 384,236,62"),
  };
}
