import type { Point, Polygon, Shape } from "../../../types/scene";
import { interpolatePoint, parseLine } from "./geometry";
import type { Random } from "./random";
import { createEllipse, drawEllipses, drawPath, drawStrokes, outlineLine } from "./shapes";

function drawTiers(random: Random, tierCount: number, halfWidth: number, inset: number): Shape {
  const drawSide = (side: number) =>
    Array.from({ length: tierCount }, (_, index): Polygon => {
      const ratio = (index + random(0.85, 1.15)) / tierCount;
      const x = side * halfWidth * (0.1 + 0.9 * ratio) * random(0.82, 1.12);
      const y = -100 + ratio * 88;
      return [
        [x, y],
        [index === tierCount - 1 ? side * 2 : x * inset, y - 1.5],
      ];
    }).flat();
  return [[[0, -100], ...drawSide(1), [2, 4], [-2, 4], ...drawSide(-1).reverse()]];
}

/** A conifer of few vertices, for forests with trees under about 25 units. */
export function drawFarConifer(random: Random): Shape {
  return drawTiers(random, 3, 24, 0.55);
}

export function drawConifer(random: Random): Shape {
  return drawTiers(random, 10, 19, 0.42);
}

/** Returns a lobed blob: foliage, steam or a cumulus. */
export function createLobes(random: Random, center: Point, radiusX: number, radiusY: number) {
  const phase = random(0, Math.PI);
  return createEllipse(center, radiusX, radiusY, 28).map((point, index) =>
    interpolatePoint(center, point, 0.8 + 0.24 * Math.abs(Math.sin((index * Math.PI) / 4 + phase))),
  );
}

/** A rounded crown of few vertices, for forests with trees under about 25 units. */
export function drawFarBroadleaf(random: Random): Shape {
  return [createEllipse([0, -42], random(42, 60), 55, 12)];
}

/** The trunk of `drawBroadleaf`, to draw over it in another color. */
export function drawBroadleafTrunk(): Shape {
  return drawStrokes("0,4 1,-25 -1,-60 M0,-22 -12,-36 -24,-48 M1,-26 14,-38 22,-48", 6, 2);
}

export function drawBroadleaf(random: Random): Shape {
  const centers = parseLine("0,-83 -19,-69 19,-70 0,-60 -28,-50 27,-49");
  return [
    ...drawBroadleafTrunk(),
    ...centers.map(center => createLobes(random, center, random(17, 22), random(13, 17))),
  ];
}

/** A pine with a bare trunk and separate clumps of needles. */
export function drawPine(random: Random): Shape {
  const clumps = [-94, -85, -76, -67, -58, -48].flatMap((y, index): Shape => {
    const center: Point = [(index % 2 ? 1 : -1) * index * random(2, 3.2), y];
    return [
      createLobes(random, center, 8 + index * random(1, 1.8), 5.5),
      outlineLine([[0, y + 8], center], 1.6, 1),
    ];
  });
  return [...drawStrokes("0,4 1,-45 0,-94", 4.5, 1.5), ...clumps];
}

export function drawPalm(random: Random): Shape {
  const crownX = Math.round(random(8, 20));
  const fronds = parseLine("-34,16 -38,-2 -25,-18 -4,-24 20,-21 37,-6 36,13 19,23 -17,25").map(
    ([x, y]) => {
      const spine = parseLine(
        `${crownX},-78 Q${crownX + x * 0.6},${-90 + y * 0.4} ${crownX + x},${-78 + y}`,
      );
      const leaflets = spine.map(([spineX, spineY], index): Point => [
        spineX,
        spineY + Math.sin((index / (spine.length - 1)) * Math.PI) * (index % 2 ? 8 : 3.5),
      ]);
      return [...spine, ...leaflets.reverse()];
    },
  );
  return [...drawStrokes(`0,4 Q1,-45 ${crownX},-78`, 5.5, 2.6), ...fronds];
}

export function drawSaguaro(random: Random): Shape {
  const drawArm = (side: number, y: number, length: number) => [
    ...drawStrokes(
      `0,${y} Q${side * 19},${y + 2} ${side * 19},${y - 14} ${side * 19},${y - length}`,
      8,
    ),
    ...drawEllipses(`${side * 19},${y - length},4`),
  ];
  return [
    ...drawPath("-5,4 -5.6,-50 -5,-94 C-5,-102 5,-102 5,-94 5.6,-50 5,4"),
    ...drawArm(-1, random(-46, -30), random(24, 34)),
    ...drawArm(1, random(-56, -38), random(22, 34)),
  ];
}

/** Returns a star of `count` points: a yucca or the tip of a Joshua tree's branch. */
export function createRosette(random: Random, center: Point, radius: number, count: number) {
  return createEllipse(center, radius, radius, count * 2).map((point, index) =>
    interpolatePoint(center, point, index % 2 ? 0.4 : random(0.8, 1.1)),
  );
}

export function drawShrub(random: Random): Shape {
  return [
    createLobes(random, [-random(35, 55), -24], 50, 38),
    createLobes(random, [random(0, 25), -38], 62, 58),
  ];
}

export function drawGrass(random: Random): Shape {
  return [-2, -1, 0, 1, 2].map((index): Polygon => {
    const tip: Point = [index * random(16, 28), -random(70, 100) + Math.abs(index) * 14];
    return [
      [index * 6 - 5, 8],
      [tip[0] * 0.5 - 3, tip[1] * 0.6],
      tip,
      [tip[0] * 0.5 + 4, tip[1] * 0.5],
      [index * 6 + 5, 8],
    ];
  });
}
