import { decode } from "@googlemaps/polyline-codec";
import simplify from "simplify-js";

export interface Point {
  x: number;
  y: number;
}

/** The area that a route is drawn in. The route stays `inset` away from each edge. */
export interface RouteBox {
  width: number;
  height: number;
  inset: number;
}

export interface RouteLayout {
  /** At least two points, in the coordinates of the box. */
  points: Point[];
  /** For each point, the fraction of `length` that lies before it. */
  fractions: number[];
  length: number;
  /** True if the trail has no usable geometry and `points` is a regular wave. */
  isSchematic: boolean;
}

const ROTATION_COUNT = 60;
const SIMPLIFY_TOLERANCE_PT = 0.4;
const SCHEMATIC_SEGMENT_COUNT = 48;

/**
 * Rotates and scales `encodedRoute` to fill `box`, with its start in the left half.
 * `box.width` and `box.height` must exceed `2 * box.inset`.
 */
export function layoutRoute(encodedRoute: string, box: RouteBox): RouteLayout {
  const projectedPoints = projectRoute(encodedRoute);
  const { width, height } = getBounds(projectedPoints);
  const isSchematic = !(width > 0 || height > 0);
  // Simplifying first bounds the cost of the rotation search.
  const tolerance = (SIMPLIFY_TOLERANCE_PT * Math.max(width, height)) / box.width;
  const points = isSchematic
    ? createSchematicPoints(box)
    : fitPoints(simplify(projectedPoints, tolerance), box);

  let length = 0;
  const distances = points.map((point, index) => {
    length += getDistance(points[index - 1] ?? point, point);
    return length;
  });
  return { points, fractions: distances.map(distance => distance / length), length, isSchematic };
}

/** Returns the point at `fraction` of the drawn length. `fraction` is clamped to 0 to 1. */
export function getPointAtFraction({ points, fractions }: RouteLayout, fraction: number): Point {
  const clampedFraction = Math.min(Math.max(fraction, 0), 1);
  const endIndex = fractions.findIndex((value, index) => index > 0 && value >= clampedFraction);
  const [start, end] = points.slice(endIndex - 1);
  const [startFraction = 0, endFraction = 1] = fractions.slice(endIndex - 1);
  if (!start || !end) {
    throw new Error(`No segment of ${points.length} points contains fraction ${fraction}`);
  }
  const ratio = (clampedFraction - startFraction) / (endFraction - startFraction);
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns an equirectangular projection, in degrees of latitude, with y pointing south. */
function projectRoute(encodedRoute: string): Point[] {
  const coordinates = decode(encodedRoute);
  const longitudeScale = Math.cos(((coordinates[0]?.[0] ?? 0) * Math.PI) / 180);
  return coordinates.map(([lat, lon]) => ({ x: lon * longitudeScale, y: -lat }));
}

function fitPoints(points: Point[], box: RouteBox): Point[] {
  let best = { points, bounds: getBounds(points), scale: 0 };
  for (let index = 0; index < ROTATION_COUNT; index++) {
    const rotatedPoints = rotatePoints(points, (Math.PI * index) / ROTATION_COUNT);
    const bounds = getBounds(rotatedPoints);
    const scale = Math.min(
      (box.width - 2 * box.inset) / bounds.width,
      (box.height - 2 * box.inset) / bounds.height,
    );
    if (scale > best.scale) {
      best = { points: rotatedPoints, bounds, scale };
    }
  }

  const { center } = best.bounds;
  // A negative scale on both axes is a half turn, so the route is never mirrored.
  const signedScale = (best.points[0] ?? center).x > center.x ? -best.scale : best.scale;
  return best.points.map(({ x, y }) => ({
    x: box.width / 2 + (x - center.x) * signedScale,
    y: box.height / 2 + (y - center.y) * signedScale,
  }));
}

function rotatePoints(points: Point[], angleRad: number): Point[] {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return points.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

function getBounds(points: Point[]) {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  return { width, height, center: { x: left + width / 2, y: top + height / 2 } };
}

/** Returns one and a half periods of a sine wave across `box`. */
function createSchematicPoints({ width, height, inset }: RouteBox): Point[] {
  const amplitude = Math.min((height - 2 * inset) / 4, width / 12);
  return Array.from({ length: SCHEMATIC_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SCHEMATIC_SEGMENT_COUNT;
    return {
      x: inset + (width - 2 * inset) * fraction,
      y: height / 2 + amplitude * Math.cos(3 * Math.PI * fraction),
    };
  });
}
