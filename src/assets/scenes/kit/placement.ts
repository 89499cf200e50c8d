import type { Point, Shape } from "../../../types/scene";
import { containsPoint, getBounds, getLineY, mapPoints, parseLine, parseTuples } from "./geometry";
import { createRandom, type Random } from "./random";
import { translateShape } from "./shapes";
import { drawRidge } from "./terrain";

/** Draws one variant of an object that is `MOTIF_SIZE` tall, with its base at the origin. */
export type Motif = (random: Random) => Shape;

const MOTIF_SIZE = 100;
const VARIANT_COUNT = 5;
const MAX_ATTEMPTS_PER_COPY = 8;

/** A negative `size` mirrors the shape horizontally. */
function placeShape(shape: Shape, [x, y]: Point, size: number): Shape {
  const scale = size / MOTIF_SIZE;
  return mapPoints(shape, point => [x + point[0] * scale, y + point[1] * Math.abs(scale)]);
}

/** Draws `motif` at each `x,y,size` tuple. A negative size mirrors it. */
export function placeMotifs(motif: Motif, placements: string): Shape {
  return parseTuples(placements).flatMap(([x, y, size = MOTIF_SIZE]) =>
    placeShape(motif(createRandom(x + y)), [x, y], size),
  );
}

function placeVariants(motif: Motif, positions: readonly Point[], size: number): Shape {
  const random = createRandom(size + positions.length);
  const variants = Array.from({ length: VARIANT_COUNT }, () => motif(random));
  return positions.flatMap((position, index) =>
    placeShape(variants[index % VARIANT_COUNT] ?? [], position, size * random(0.6, 1.15)),
  );
}

/** Draws `count` copies of `motif`, about `size` tall, on `line`, which runs from left to right. */
export function scatterAlong(motif: Motif, line: string, count: number, size: number): Shape {
  const points = parseLine(line);
  const { left, right, top } = getBounds([points]);
  const random = createRandom(top + count);
  const positions = Array.from({ length: count }, (_, index): Point => {
    const x = left + ((index + random(0, 1)) / count) * (right - left);
    return [x, getLineY(points, x) + size * 0.12];
  });
  return placeVariants(motif, positions, size);
}

/** Draws up to `count` copies of `motif`, about `size` tall, with their bases inside `area`. */
export function scatterWithin(motif: Motif, area: Shape, count: number, size: number): Shape {
  const { left, right, top, bottom } = getBounds(area);
  const random = createRandom(top + count);
  const positions: Point[] = [];
  for (let attempt = 0; attempt < count * MAX_ATTEMPTS_PER_COPY; attempt++) {
    const position: Point = [random(left, right), random(top, bottom)];
    if (positions.length < count && containsPoint(area, position)) {
      positions.push(position);
    }
  }
  return placeVariants(motif, positions, size);
}

/** Draws a smooth ridge under `line`, covered with `count` trees about `size` tall. */
export function drawForest(tree: Motif, line: string, count: number, size: number): Shape {
  // The ridge is raised to close the gaps under the lowest branches.
  const ridge = translateShape(drawRidge(line, 0), 0, -size * 0.08);
  return [...ridge, ...scatterAlong(tree, line, count, size)];
}
