import type { HexColor, Paint, Polygon, Shape, ViewBox } from "../../types/scene";
import { getOpacity, removeOpacity, setOpacity } from "./colors";

const pathCache = new WeakMap<Shape, string>();

function isClockwise(polygon: Polygon): boolean {
  let area = 0;
  let from = polygon[polygon.length - 1] ?? [0, 0];
  for (const to of polygon) {
    area += from[0] * to[1] - to[0] * from[1];
    from = to;
  }
  return area >= 0;
}

/** Writes every polygon clockwise, since overlaps of opposite winding would render as holes. */
function formatPolygon(polygon: Polygon): string {
  const pairs = polygon.map(
    point => `${Math.round(point[0] * 10) / 10},${Math.round(point[1] * 10) / 10}`,
  );
  return `M${(isClockwise(polygon) ? pairs : pairs.reverse()).join(" ")}Z`;
}

export function getPathData(shape: Shape): string {
  const pathData = pathCache.get(shape) ?? shape.map(formatPolygon).join("");
  pathCache.set(shape, pathData);
  return pathData;
}

export function formatViewBox({ x, y, width, height }: ViewBox): string {
  return `${x} ${y} ${width} ${height}`;
}

/** react-native-svg ignores the alpha of `stopColor`, so it is passed as `stopOpacity`. */
function createStop(offset: number, color: HexColor) {
  return { offset, stopColor: removeOpacity(color), stopOpacity: getOpacity(color) };
}

/** Returns the attributes, in user space, and the stops of the gradient element for `paint`. */
export function getGradient(paint: Exclude<Paint, { kind: "solid" }>) {
  if (paint.kind === "radial") {
    return {
      attributes: { cx: paint.center[0], cy: paint.center[1], r: paint.radius },
      stops: [createStop(0, paint.color), createStop(1, setOpacity(paint.color, 0))],
    };
  }
  const y1 = paint.stops[0].y;
  const y2 = Math.max(...paint.stops.map(stop => stop.y));
  return {
    attributes: { x1: 0, x2: 0, y1, y2 },
    stops: paint.stops.map(stop => createStop((stop.y - y1) / (y2 - y1), stop.color)),
  };
}
