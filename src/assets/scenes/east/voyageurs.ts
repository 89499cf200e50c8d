import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPine,
  drawPlane,
  drawRipple,
  drawStreak,
  placeMotifs,
  reflectShape,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawCanoe } from "../motifs/boats";

/** The aurora over pine islands and a canoe. */
export function createVoyageursScene(): Scene {
  const islands = [
    ...drawPath("0,176 0,164 60,162 110,168 132,176 M252,178 272,168 330,164 400,168 400,178", 0.8),
    ...placeMotifs(drawPine, "70,166,62 98,170,42 296,168,70 326,166,50"),
    ...scatterAlong(drawConifer, "0,166 60,164", 7, 34),
    ...scatterAlong(drawConifer, "336,166 400,168", 7, 34),
  ];
  return {
    sky: ["#070F26", "#0E2144", "#144A5E", "#2C8A80"],
    hasStars: true,
    layers: [
      createDetail(
        ["#9A6BE800", "#7FD9D966"],
        drawPath(
          "0,20 C80,50 150,-10 240,10 Q330,30 400,0 400,60 Q330,96 250,70 C160,44 90,110 0,84",
        ),
      ),
      createLayer(
        ["#46F2B000", "#6BFFC0CC"],
        drawPath("0,20 400,20 400,84 C340,124 290,76 230,96 C160,122 90,150 0,104"),
      ),
      createDetail(
        ["#B8FFDF00", "#D2FFE6B3"],
        scatterAlong(drawStreak, "0,50 60,72 130,70 200,50 260,36 310,42 350,46 400,34", 60, 56),
      ),
      createLayer(
        "#B8FFDF66",
        drawPath(
          "0,88 C90,132 160,108 230,84 C290,66 340,110 400,72 400,84 C340,124 290,76 230,96 C160,122 90,150 0,104",
        ),
      ),
      createLayer("#144650", drawForest(drawFarConifer, "0,166 400,166", 90, 9)),
      createLayer(["#3FBF9F", "#0B2A42", 230], drawPlane(168)),
      createDetail("#A6FFD966", scatterWithin(drawRipple, drawBoxes("110,172,180,52"), 28, 40)),
      createDetail("#08202E80", reflectShape(islands, 177, 0.6)),
      createLayer("#081E2A", islands, placeMotifs(drawCanoe, "204,200,64")),
      createLayer("#FFB44D", drawPath("266,172 277,157 290,172")),
    ],
    foreground: placeMotifs(drawConifer, "12,238,84 388,236,76"),
  };
}
