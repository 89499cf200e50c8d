import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawCloud,
  drawFacets,
  drawForest,
  drawGrass,
  drawPath,
  drawRidge,
  drawStrata,
  drawStreak,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { drawBighorn } from "../motifs/animals";

/** The banded spires of the Badlands Wall, with a bighorn on a sod table. */
export function createBadlandsScene(): Scene {
  const skyline =
    "0,150 20,126 34,136 56,104 70,124 84,116 104,144 128,112 138,86 148,102 160,92 176,120 194,84 204,60 214,82 222,74 240,116 256,100 268,122 290,140 312,108 324,120 338,98 362,138 380,126 400,146";
  const wall = drawRidge(skyline, 0.9);
  const mounds = drawRidge(
    "0,190 Q30,166 60,182 Q90,160 130,190 Q170,176 200,196 Q240,172 280,192 Q340,166 400,190",
    0.4,
  );
  return {
    sky: ["#202850", "#54609A", "#D9A9BC", "#FCE0C4"],
    sun: { x: 98, y: 82, radius: 11, color: "#FFF7E8" },
    clouds: createDetail("#FBD5D059", placeMotifs(drawCloud, "300,70,-96")),
    layers: [
      createLayer(
        "#C3A2BC",
        drawRidge(
          "0,132 30,112 60,130 100,122 116,104 140,130 270,124 290,112 310,130 384,108 400,120",
        ),
      ),
      createLayer(["#A0819F", "#B98E98", 190], wall),
      createLayer("#FBDDB8", drawFacets(skyline, "left", 188, 0.9)),
      createLayer("#B5484A73", drawStrata(wall, "94,3 112,5 128,3 140,8 158,4 168,3")),
      createDetail(
        "#6F557F4D",
        scatterWithin(drawStreak, clipAbove(wall, "0,160 400,160"), 60, 18),
      ),
      createLayer("#E6B45C", mounds),
      createLayer(
        "#C4666B",
        clipAbove(mounds, "0,186 200,190 400,186", 0.5),
        drawStrata(mounds, "196,2"),
      ),
      createLayer("#75804A", drawForest(drawGrass, "0,206 Q120,200 220,210 400,204", 60, 6)),
      createLayer(
        "#5C4050",
        drawPath("236,240 256,212 262,198 330,196 346,214 400,226 400,250", 1),
      ),
      createDetail("#C9907A", drawPath("236,240 256,212 262,198 278,198 270,214 264,240", 1)),
      createLayer(
        "#35263A",
        placeMotifs(drawBighorn, "292,198,-38"),
        drawRidge("0,222 Q140,232 400,228", 0.4),
      ),
    ],
    foreground: placeMotifs(drawGrass, "12,238,32 34,238,22 366,234,20 388,234,32"),
  };
}
