import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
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
          "214,60 232,52 236,72 224,88 228,104 206,132 212,102 204,88 M272,84 280,104 272,116 276,134 254,156 262,120 258,104 M326,116 352,112 344,128 328,146 332,128 M182,46 194,47 200,58 190,56",
          0.8,
        ),
      ),
      createLayer(
        "#9C8FC2",
        drawPath(
          "136,74 142,94 132,108 136,124 112,152 124,122 122,108 134,92 M84,102 92,120 84,132 66,152 82,120 M160,66 164,82 156,98 144,122 150,96 158,82",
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
        drawForest(drawConifer, "0,214 70,222 126,242", 16, 26),
        placeMotifs(drawCaribou, "274,208,-36"),
        drawForest(drawConifer, "250,244 330,222 400,212", 14, 22),
      ),
    ],
    foreground: placeMotifs(drawConifer, "16,238,76 36,238,48 384,236,62"),
  };
}
