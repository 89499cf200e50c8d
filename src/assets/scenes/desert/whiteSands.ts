import type { Scene, Shape } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  createRosette,
  drawDot,
  drawFacets,
  drawGrass,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";
import type { Random } from "../kit/random";

function drawYucca(random: Random): Shape {
  return [
    ...drawStrokes("0,2 -1,-22 M0,-26 Q1,-60 6,-92", 4, 0.8),
    createRosette(random, [-1, -26], 25, 26),
    createRosette(random, [19, -8], 16, 20),
  ];
}

/** A soaptree yucca in bloom on the gypsum dunes, under a full moon. */
export function createWhiteSandsScene(): Scene {
  const skyline = "0,140 44,126 80,136 124,120 170,138 230,130 270,138 330,118 366,132 400,126";
  return {
    sky: ["#1A2A58", "#4A68A4", "#C6B6DA", "#FFD6CE"],
    sun: { x: 130, y: 90, radius: 17, color: "#FFFAF0" },
    clouds: createLayer("#FFDDE073", drawWisps("60,106,56,3 330,78,64,4 356,89,40,2.2")),
    layers: [
      createLayer(["#8486BC", "#C5B4D4", 160], drawRidge(skyline)),
      createDetail("#FFD2D24D", drawFacets(skyline, "left", 156)),
      createLayer(
        "#F7E6EA",
        drawRidge("0,160 Q50,156 90,148 Q150,162 220,158 Q290,156 340,146 Q370,156 400,156", 0),
      ),
      createLayer(
        "#BCBFE6",
        drawPath(
          "90,148 Q150,162 220,158 150,180 Q92,166 90,148 M340,146 Q370,156 400,156 400,180 Q340,168 340,146",
        ),
      ),
      createLayer("#FFF6F2", drawRidge("0,186 Q90,184 170,162 Q240,186 400,180", 0)),
      createLayer(
        "#A3AEE0",
        drawPath("170,162 Q240,186 400,180 400,210 220,210 C170,196 196,180 170,162"),
      ),
      createLayer(
        ["#FFFDF8", "#9CA2D4", 244],
        drawRidge("0,198 Q60,190 120,202 Q200,208 262,198 Q330,192 400,210", 0),
      ),
      createDetail(
        "#8A94CC80",
        drawStrokes(
          "20,208 Q70,202 120,212 M10,218 Q80,211 150,222 M150,214 Q190,218 230,212 M170,226 Q220,229 260,223 M30,229 Q80,223 120,231 M290,226 Q340,222 390,230",
          0.4,
          1.6,
        ),
      ),
      createLayer("#7A84C099", drawPath("258,212 276,210 350,216 330,218 356,223 312,221 322,226")),
      createLayer("#27495A", placeMotifs(drawYucca, "262,212,140 60,186,-30")),
      createDetail(
        "#6C9A8E",
        placeMotifs(random => [createRosette(random, [-3, -28], 16, 16)], "262,212,140"),
      ),
      createLayer(
        "#FFF3CE",
        scatterWithin(drawDot, drawPath("270,76 279,98 275,122 257,120 260,96"), 44, 5.5),
      ),
    ],
    foreground: [
      ...placeMotifs(drawYucca, "386,236,-62"),
      ...placeMotifs(drawGrass, "16,236,26 36,236,16"),
    ],
    focusX: 204,
  };
}
