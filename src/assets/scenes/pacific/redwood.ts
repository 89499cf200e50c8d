import type { Scene, Shape } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBoxes,
  drawDot,
  drawEllipses,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawShrub,
  drawStreak,
  placeMotifs,
  scatterWithin,
} from "../kit";
import type { Random } from "../kit/random";

function drawFern(): Shape {
  const fronds = drawPath(
    "0,0 Q-50,-60 -110,-24 M0,0 Q-30,-90 -78,-78 M0,0 Q-4,-80 -20,-108 M0,0 Q16,-90 56,-96 M0,0 Q44,-76 104,-44",
  );
  return fronds.flatMap(frond =>
    frond
      .filter((_, index) => index % 3 === 0)
      .map(([x, y], index, points) => {
        const [nextX, nextY] = points[index + 2] ?? [x * 1.1, y];
        const width = 1.3 - index / points.length;
        const [normalX, normalY] = [(y - nextY) * width, (nextX - x) * width];
        return [
          [x + normalX * 0.7, y + normalY * 0.7],
          [nextX, nextY],
          [x - normalX * 0.7, y - normalY * 0.7],
        ] as const;
      }),
  );
}

/** A drooping branch with a fringe of needles; it extends to the right. */
function drawBough(random: Random): Shape {
  const spine = drawPath("0,0 Q40,-6 100,26").flat();
  const fringe = spine.map(
    ([x, y], index) =>
      [x - 3, y + Math.sin(x / 32) * (index % 2 ? random(18, 34) : 9) + 2] as const,
  );
  return [[...spine, ...fringe.reverse()]];
}

/** Draws a trunk with a flared base for each `[x, baseY, halfWidth]`. */
function drawTrunks(...trunks: [number, number, number][]): Shape {
  return trunks.flatMap(([x, y, width]) =>
    drawPath(
      `${x - width * 0.6},-420 ${x - width},${y - 50} Q${x - width},${y - 12} ${x - width * 1.6},${y} ${x + width * 1.6},${y} Q${x + width},${y - 12} ${x + width},${y - 50} ${x + width * 0.6},-420`,
    ),
  );
}

/** Coast redwoods in morning fog, with sword ferns and rhododendrons. */
export function createRedwoodScene(): Scene {
  const nearTrunks = drawTrunks([92, 232, 19], [296, 234, 23]);
  return {
    sky: ["#081E26", "#245560", "#8DBDB2", "#E9F2D2"],
    layers: [
      createGlow("#FFFBDDB3", 200, 128, 110),
      createLayer(
        "#4F8A8659",
        drawTrunks(
          [20, 200, 4],
          [62, 200, 3],
          [128, 200, 4],
          [176, 200, 3],
          [206, 200, 2],
          [226, 200, 4],
          [268, 200, 3],
          [336, 200, 4],
          [388, 200, 3],
        ),
      ),
      createLayer("#86B49A", drawForest(drawFarBroadleaf, "0,192 200,198 400,190", 40, 12)),
      createLayer(
        ["#12333A", "#5C7C72", 200],
        drawTrunks([40, 210, 8], [152, 208, 9], [246, 206, 7], [360, 210, 10]),
      ),
      createLayer(
        "#17413F",
        placeMotifs(
          drawBough,
          "152,58,44 152,34,-50 152,8,56 152,80,-32 246,66,-36 246,40,46 246,12,-56 40,70,40 40,44,-44 40,16,50 360,74,-38 360,48,44 360,18,-52 152,-24,-60 246,-30,60 40,-30,56 360,-26,-56 152,-60,62 246,-74,-64 40,-70,-50 360,-66,54 152,-104,-66 246,-116,66 40,-120,60 360,-112,-60",
        ),
      ),
      createLayer(
        ["#FFFBDD00", "#FFFBDD66"],
        drawPath(
          "250,20 262,20 170,214 132,214 M214,20 220,20 84,214 56,214 M286,20 300,20 246,214 200,214",
        ),
      ),
      createLayer("#3E7A58", drawForest(drawShrub, "0,206 200,210 400,204", 24, 11)),
      createLayer(
        "#CDB88A",
        drawPath(
          "202,204 Q176,212 196,220 Q206,228 160,242 250,242 Q256,222 214,215 Q198,210 210,204",
        ),
      ),
      createLayer("#4E241F", nearTrunks),
      createLayer(
        "#B25C3873",
        drawPath(
          "98,-420 104,-420 111,182 Q111,220 122,232 108,232 101,186 M282,-420 288,-420 284,186 276,234 259,234 Q273,222 273,184",
        ),
      ),
      createDetail(
        "#140B0D73",
        scatterWithin(drawStreak, drawBoxes("78,-20,28,200 280,-20,34,200"), 50, 50),
      ),
      createLayer(
        "#1F5A3E",
        placeMotifs(drawFern, "58,234,30 128,238,-22 262,238,24 336,234,-32"),
        placeMotifs(drawShrub, "346,196,20 332,212,18"),
      ),
      createLayer(
        "#F58FB4",
        scatterWithin(drawDot, drawEllipses("346,188,20,9 330,205,16,7"), 20, 4.5),
      ),
    ],
    foreground: placeMotifs(drawFern, "14,238,46 386,236,-42"),
  };
}
