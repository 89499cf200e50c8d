import type { Point, Polygon, Shape } from "../../../types/scene";
import { getDistance, mapPoints, parseLine, parseTuples, roughenLine } from "./geometry";

/** Draws one polygon per subpath; `M` starts the next subpath. `roughness` 1 suits rock. */
export function drawPath(path: string, roughness = 0): Shape {
  return path.split("M").map(line => roughenLine(parseLine(line), roughness));
}

/** Draws a rectangle for each `x,y,width,height` tuple. */
export function drawBoxes(boxes: string): Shape {
  return parseTuples(boxes).map(([x, y, width = 1, height = width]) => [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);
}

export function createEllipse([x, y]: Point, radiusX: number, radiusY: number, count: number) {
  return Array.from({ length: count }, (_, index): Point => {
    const angle = (index / count) * 2 * Math.PI;
    return [x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY];
  });
}

/** Draws an ellipse for each `x,y,radius` or `x,y,radiusX,radiusY` tuple. */
export function drawEllipses(ellipses: string): Shape {
  return parseTuples(ellipses).map(([x, y, radiusX = 1, radiusY = radiusX]) =>
    createEllipse([x, y], radiusX, radiusY, Math.ceil(9 * Math.sqrt(Math.max(radiusX, radiusY)))),
  );
}

/** Returns the outline of `line`, with a width that changes linearly along it. */
export function outlineLine(line: Polygon, startWidth: number, endWidth: number): Polygon {
  const offsetSide = (side: number) =>
    line.map((point, index): Point => {
      const previous = line[index - 1] ?? point;
      const next = line[index + 1] ?? point;
      const width = startWidth + ((endWidth - startWidth) * index) / (line.length - 1);
      const scale = (side * width) / 2 / (getDistance(previous, next) || 1);
      return [
        point[0] - (next[1] - previous[1]) * scale,
        point[1] + (next[0] - previous[0]) * scale,
      ];
    });
  return offsetSide(1).concat(offsetSide(-1).reverse());
}

/** Draws each subpath as a tapered line: a branch, a crack, a waterfall. */
export function drawStrokes(path: string, startWidth: number, endWidth = startWidth): Shape {
  return drawPath(path).map(line => outlineLine(line, startWidth, endWidth));
}

export function translateShape(shape: Shape, deltaX: number, deltaY: number): Shape {
  return mapPoints(shape, point => [point[0] + deltaX, point[1] + deltaY]);
}

/** Mirrors `shape` in the horizontal line `waterY`, compressed vertically by `scaleY`. */
export function reflectShape(shape: Shape, waterY: number, scaleY = 1): Shape {
  return mapPoints(shape, ([x, y]) => [x, waterY + Math.max(0, waterY - y) * scaleY]);
}
