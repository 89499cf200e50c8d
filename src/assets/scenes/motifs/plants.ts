import type { Shape } from "../../../types/scene";
import { createEllipse, createLobes, createRosette, drawPath, drawStrokes } from "../kit";
import { closePolygon, parseLine, roughenLine } from "../kit/geometry";
import { createRandom, type Random } from "../kit/random";

/** A bald cypress, with a flared base and a flat crown. */
export function drawCypress(random: Random): Shape {
  return [
    ...drawPath("-10,2 Q-2,-8 -1.5,-40 -1,-90 1,-90 2,-40 Q3,-8 10,2"),
    ...drawStrokes("0,-58 -20,-72 M0,-66 20,-80 M0,-48 15,-59", 2, 1),
    ...parseLine("0,-94 -12,-86 19,-82 -21,-73 16,-61").map(center =>
      createLobes(random, center, random(13, 19), 5.5),
    ),
  ];
}

/** A red mangrove on its arched roots. */
export function drawMangrove(random: Random): Shape {
  return [
    ...drawStrokes(
      "0,-34 Q-36,-34 -44,2 M0,-28 Q-20,-22 -22,2 M0,-50 -3,2 M0,-30 Q18,-24 18,2 M0,-36 Q36,-34 42,2 M-26,-26 Q-52,-22 -58,2 M0,-34 -26,-60 M0,-34 28,-60",
      4,
      2,
    ),
    ...parseLine("-38,-62 0,-78 38,-64 0,-60").map(center =>
      createLobes(random, center, random(28, 36), 20),
    ),
  ];
}

/** An agave with its flower stalk. */
export function drawAgave(random: Random): Shape {
  return [
    createRosette(random, [0, -4], 24, 15),
    ...drawStrokes(
      "0,0 Q2,-50 0,-98 M1,-58 Q8,-58 13,-64 M1,-66 Q-7,-66 -12,-72 M1,-75 Q7,-75 10,-81 M0,-83 Q-5,-83 -8,-89",
      2.4,
      1,
    ),
    ...parseLine("13,-66 -12,-74 10,-83 -8,-91 0,-99").map(center =>
      createLobes(random, center, 5.5, 2.8),
    ),
  ];
}

export function drawOcotillo(): Shape {
  return drawStrokes(
    "0,4 Q-10,-40 -38,-74 M0,4 Q-4,-50 -22,-92 M0,4 Q2,-50 -5,-100 M0,4 Q4,-50 15,-96 M0,4 Q12,-44 31,-84 M0,4 Q18,-32 42,-58",
    3,
    1,
  );
}

export function drawTreeFern(): Shape {
  const fronds = parseLine("-46,14 -42,-8 -22,-26 6,-30 30,-20 46,-2 42,18").flatMap(([x, y]) => {
    const spine = parseLine(`0,-68 Q${x * 0.4},${y * 0.5 - 88} ${x},${y - 68}`);
    return spine.map((point, index) =>
      createEllipse(point, 1.7, 6.5 - (5 * index) / spine.length, 4),
    );
  });
  return [...drawStrokes("0,4 Q-3,-30 0,-72", 8, 5), ...fronds];
}

export function drawSilversword(random: Random): Shape {
  return [createRosette(random, [0, -42], 62, 30)];
}

/** A trunk with a flared base, whose size scales its width. It extends past the top of a scene. */
export function drawButtressedTrunk(): Shape {
  return drawPath("-20,1 Q-7,-12 -6,-50 -4,-360 4,-360 6,-50 Q7,-12 20,1 Q0,4 -20,1");
}

export function drawCypressKnee(): Shape {
  return drawPath("-40,0 Q-16,-20 -12,-90 Q0,-108 10,-90 Q16,-20 40,0");
}

/** A mass of foliage, whose position is its center. */
export function drawCanopy(random: Random): Shape {
  return [createLobes(random, [0, -20], 110, 80)];
}

/** Fills the subpaths of `path` and lines their edges with clumps of leaves. */
export function drawFoliage(path: string): Shape {
  const random = createRandom(path.length);
  const area = drawPath(path).map(polygon => roughenLine(closePolygon(polygon), 2));
  const clumps = area
    .flat()
    .filter((_, index) => index % 3 === 0)
    .map(center => createLobes(random, center, random(6, 11), random(5, 8)));
  return [...area, ...clumps];
}
