import type { Scene, Shape } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawCloud,
  drawDot,
  drawFarBroadleaf,
  drawForest,
  drawGrass,
  drawPath,
  drawPine,
  drawRidge,
  drawShrub,
  drawStrata,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import type { Random } from "../kit/random";

/** A column of stacked, weathered blocks. `rightEdge` below 1 draws only their sunlit part. */
function drawColumn(random: Random, rightEdge = 1): Shape {
  return [0, 1, 2, 3, 4].flatMap(index => {
    const halfWidth = random(9, 13) - index * 0.5;
    const x = random(-1.5, 1.5);
    const [left, right] = [x - halfWidth, x + halfWidth * rightEdge];
    const [top, bottom] = [-20 * index - 21, -20 * index + 1];
    return [
      [
        [left + 3, bottom],
        [left, bottom - 5],
        [left, top + 6],
        [left + 1.5, top + 2],
        [left + 4, top],
        [right - 3, top],
        [right, top + 5],
        [right, bottom - 5],
        [right - 3, bottom],
      ] as const,
    ];
  });
}

/** Big Balanced Rock among the rhyolite columns of the Heart of Rocks. */
export function createChiricahuaScene(): Scene {
  const drawColumnLight = (random: Random) => drawColumn(random, -0.05);
  const farRow = "0,178 200,190 400,172";
  const nearColumns =
    "24,224,122 52,226,100 84,230,112 112,232,70 300,230,88 328,226,116 358,226,98 386,224,126";
  const balancedRock = drawPath(
    "176,240 180,206 186,200 182,180 190,172 190,156 204,146 206,140 188,130 174,108 176,84 192,70 224,66 244,78 248,102 236,126 216,140 218,146 230,156 232,174 238,182 236,202 244,210 248,240",
    0.7,
  );
  return {
    sky: ["#10283A", "#2F6470", "#B4C49E", "#FCE0A0"],
    sun: { x: 130, y: 108, radius: 14, color: "#FFF6D0" },
    clouds: createLayer("#FFF0C866", placeMotifs(drawCloud, "70,72,78 320,76,-80")),
    layers: [
      createLayer(
        "#93AA9C",
        drawRidge(
          "0,144 70,132 150,146 250,136 276,122 286,126 296,114 306,124 330,126 400,142",
          0.8,
        ),
      ),
      createLayer("#A9AE94", drawForest(drawColumn, "0,160 200,168 400,156", 52, 22)),
      createLayer("#7C8474", drawForest(drawColumn, farRow, 32, 44)),
      createDetail("#DDCB9C", scatterAlong(drawColumnLight, farRow, 32, 44)),
      createLayer("#3F6650", drawForest(drawFarBroadleaf, "0,194 Q200,210 400,190", 50, 13)),
      createLayer(["#6E5C58", "#42434A"], placeMotifs(drawColumn, nearColumns), balancedRock),
      createLayer(
        ["#F5CB8E", "#B08E66"],
        placeMotifs(drawColumnLight, nearColumns),
        clipLeft(balancedRock, "218,64 206,86 204,112 210,140 206,170 208,200 202,240", 1),
      ),
      createDetail("#33303866", drawStrata(balancedRock, "88,1.4 106,2 139,7 172,2.4 201,2.6")),
      createDetail(
        "#B9C44E4D",
        scatterWithin(drawDot, drawPath("200,84 238,82 236,116 204,124"), 16, 3.6),
      ),
      createLayer(
        "#1D3F38",
        drawForest(drawShrub, "0,220 Q200,238 400,218", 26, 13),
        placeMotifs(drawPine, "268,232,60"),
      ),
    ],
    foreground: [...placeMotifs(drawPine, "390,236,86"), ...placeMotifs(drawGrass, "18,236,28")],
    focusX: 206,
  };
}
