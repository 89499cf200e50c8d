import type { Point, Polygon, Shape } from "../../../types/scene";
import { ARTBOARD_WIDTH } from "../artboard";
import { hashPoint } from "./random";

const CURVE_SEGMENT_LENGTH = 3.5;
const MIN_CURVE_SEGMENT_COUNT = 4;
const MIN_ROUGH_SEGMENT_LENGTH = 7;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

/** Calls `mapSegment` with each consecutive pair of `points` and concatenates the results. */
export function flatMapSegments<Result>(
  points: Polygon,
  mapSegment: (from: Point, to: Point) => readonly Result[],
): Result[] {
  const results: Result[] = [];
  let previous: Point | undefined;
  for (const point of points) {
    if (previous) {
      results.push(...mapSegment(previous, point));
    }
    previous = point;
  }
  return results;
}

/** Appends the first point, so that `flatMapSegments` also visits the closing edge. */
export function closePolygon(polygon: Polygon): Polygon {
  return polygon.concat(polygon.slice(0, 1));
}

export function mapPoints(shape: Shape, mapPoint: (point: Point) => Point): Shape {
  return shape.map(polygon => polygon.map(mapPoint));
}

export function getBounds(shape: Shape) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const polygon of shape) {
    for (const point of polygon) {
      bounds.left = Math.min(bounds.left, point[0]);
      bounds.right = Math.max(bounds.right, point[0]);
      bounds.top = Math.min(bounds.top, point[1]);
      bounds.bottom = Math.max(bounds.bottom, point[1]);
    }
  }
  return bounds;
}

export function containsPoint(shape: Shape, [x, y]: Point): boolean {
  return shape.some(polygon => {
    let isInside = false;
    let from = polygon[polygon.length - 1];
    for (const to of polygon) {
      if (from && from[1] > y !== to[1] > y) {
        const crossingX = from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
        isInside = crossingX > x ? !isInside : isInside;
      }
      from = to;
    }
    return isInside;
  });
}

/** Parses space-separated tuples such as `"10,20 30,40"`. */
export function parseTuples(text: string): [number, number, ...number[]][] {
  return (text.match(/\S+/g) ?? []).map(tuple => {
    const [x = NaN, y = NaN, ...rest] = tuple.split(",").map(Number);
    if (Number.isNaN(x + y)) {
      throw new Error(`Expected an "x,y" pair, received "${tuple}" in "${text}"`);
    }
    return [x, y, ...rest];
  });
}

/** De Casteljau's algorithm. */
function evaluateCurve(controls: Polygon, ratio: number): Polygon {
  if (controls.length <= 1) {
    return controls;
  }
  const reduced = flatMapSegments(controls, (from, to) => [interpolatePoint(from, to, ratio)]);
  return evaluateCurve(reduced, ratio);
}

function flattenCurve(controls: Polygon): Polygon {
  const length = flatMapSegments(controls, (from, to) => [getDistance(from, to)]).reduce(
    (sum, distance) => sum + distance,
  );
  const count = Math.max(MIN_CURVE_SEGMENT_COUNT, Math.round(length / CURVE_SEGMENT_LENGTH));
  const points: Point[] = [];
  for (let index = 1; index <= count; index++) {
    points.push(...evaluateCurve(controls, index / count));
  }
  return points;
}

/** Parses one subpath: `x,y` pairs joined by lines, with absolute SVG `Q` and `C` curves. */
export function parseLine(line: string): Polygon {
  const points: Point[] = [];
  for (const command of line.split(/(?=[QC])/)) {
    const controlCount = { Q: 2, C: 3 }[command.charAt(0)] ?? 0;
    const pairs = parseTuples(command.slice(controlCount ? 1 : 0)).map(([x, y]): Point => [x, y]);
    if (controlCount) {
      points.push(...flattenCurve([...points.slice(-1), ...pairs.slice(0, controlCount)]));
    }
    points.push(...pairs.slice(controlCount));
  }
  return points;
}

/** Returns the points after `from`, up to and including `to`, by midpoint displacement. */
function roughenSegment(from: Point, to: Point, roughness: number): Polygon {
  const length = getDistance(from, to);
  const isOnSideEdge = Math.max(from[0], to[0]) <= 0 || Math.min(from[0], to[0]) >= ARTBOARD_WIDTH;
  if (length < MIN_ROUGH_SEGMENT_LENGTH || isOnSideEdge) {
    return [to];
  }
  const [x, y] = interpolatePoint(from, to, 0.5);
  const amplitude = roughness * Math.sqrt(length) * 0.5;
  const middle: Point = [
    x + (hashPoint([x, y]) - 0.5) * amplitude,
    y + (hashPoint([y, x]) - 0.5) * amplitude,
  ];
  return roughenSegment(from, middle, roughness).concat(roughenSegment(middle, to, roughness));
}

/** The displacement depends only on a segment's end points, so shapes that share an edge align. */
export function roughenLine(points: Polygon, roughness: number): Polygon {
  if (roughness === 0) {
    return points;
  }
  return points
    .slice(0, 1)
    .concat(flatMapSegments(points, (from, to) => roughenSegment(from, to, roughness)));
}

/** Returns the index of the first vertex of `line`, whose x increases, at or right of `x`. */
export function findVertexIndex(line: Polygon, x: number): number {
  let low = 0;
  let high = line.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((line[middle]?.[0] ?? x) < x) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the y coordinate of `line`, whose x increases, at `x`; constant beyond its ends. */
export function getLineY(line: Polygon, x: number): number {
  const index = findVertexIndex(line, x);
  const from = line[index - 1];
  const to = line[index];
  if (!from || !to) {
    return (from ?? to)?.[1] ?? 0;
  }
  return from[1] + ((to[1] - from[1]) * (x - from[0])) / (to[0] - from[0]);
}
