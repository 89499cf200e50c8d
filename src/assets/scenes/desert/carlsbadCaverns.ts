import type { Scene, Shape } from "../../../types/scene";
import {
  clipAbove,
  clipLeft,
  createDetail,
  createGlow,
  createLayer,
  drawForest,
  drawGlitter,
  drawPath,
  drawRidge,
  drawStreak,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import type { Random } from "../kit/random";

function drawStalactite(random: Random): Shape {
  const width = random(6, 11);
  return [
    [
      [0, -44],
      [width * 1.3, -16],
      [width * 0.6, 22],
      [width * 0.4, 50],
      [0, 100],
      [-width * 0.35, 56],
      [-width * 0.7, 18],
      [-width * 1.3, -16],
    ],
  ];
}

/** A stalagmite of rounded flowstone tiers. */
function drawStalagmite(random: Random): Shape {
  const drawSide = (side: number) =>
    [0, 1, 2, 3, 4, 5, 6].flatMap(index => {
      const x = side * (5 + index * 2.5) * random(0.9, 1.15);
      const y = -98 + index * 15 + random(-2, 2);
      return [
        [x * 0.62, y],
        [x * 0.92, y + 4],
        [x, y + 12],
      ] as const;
    });
  return [[[0, -100], ...drawSide(1), ...drawSide(-1).reverse()]];
}

/** The Hall of Giants in the Big Room, lit from behind. */
export function createCarlsbadCavernsScene(): Scene {
  const ceilingLine = "0,96 40,62 110,40 200,30 290,40 360,62 400,98";
  const farCeilingLine = "0,120 90,84 200,70 310,84 400,120";
  const placements = "214,206,128 264,208,88 166,206,66";
  const giants = placeMotifs(drawStalagmite, placements);
  return {
    sky: ["#0C0A18", "#2A1A2C", "#96502E", "#E09A4A"],
    layers: [
      createGlow("#FFF0B8F2", 208, 150, 130),
      createLayer("#B56A3C", drawForest(drawStalagmite, "0,180 Q200,194 400,180", 26, 36)),
      createLayer(
        ["#1C1224", "#7A402E", 110],
        drawPath(`${farCeilingLine} 400,-40 0,-40`, 1.4),
        scatterAlong(drawStalactite, farCeilingLine, 54, 34),
      ),
      createLayer(
        "#7A4030",
        drawRidge("0,190 100,198 200,202 300,198 400,188"),
        placeMotifs(drawStalagmite, "84,200,70 108,202,40 312,202,56 340,198,96"),
        drawPath("44,90 74,84 Q58,140 72,200 42,200 Q56,140 44,90", 0.8),
      ),
      createLayer("#7E3E2A", giants),
      createLayer(
        ["#FFD890", "#C9702F"],
        placeMotifs(
          random => clipLeft(drawStalagmite(random), "0,-100 -1,-60 -4,-30 -3,6"),
          placements,
        ),
      ),
      createDetail("#5E2E2666", scatterWithin(drawStreak, clipAbove(giants, "0,192"), 70, 13)),
      createLayer(
        "#170F1E",
        drawPath(`${ceilingLine} 400,-420 0,-420`, 1.4),
        scatterAlong(drawStalactite, ceilingLine, 30, 46),
      ),
      createDetail(
        ["#170F1E", "#3A2330"],
        scatterAlong(drawStalactite, "0,40 110,-4 290,-4 400,40", 30, 40),
      ),
      createLayer("#3A2028", drawRidge("0,204 90,210 200,208 320,210 400,202")),
      createLayer(
        ["#3FB0A4", "#1B5660"],
        drawPath("150,224 176,216 214,212 270,214 300,212 330,220 300,230 240,234 190,231", 1),
      ),
      createDetail("#FFE2A6B3", drawGlitter(212, 213, 231)),
    ],
    foreground: placeMotifs(drawStalagmite, "12,238,92 40,238,46 388,236,78 364,236,34"),
    isBarren: true,
    focusX: 208,
  };
}
