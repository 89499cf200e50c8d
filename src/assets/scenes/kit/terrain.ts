import type { Point, Polygon, Shape } from "../../../types/scene";
import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH } from "../artboard";
import { clipAbove, clipBelow } from "./clipping";
import { parseLine, parseTuples, roughenLine } from "./geometry";
import { createRandom } from "./random";

/** Fills from `line`, which runs from left to right, to the bottom of the artboard. */
export function drawRidge(line: string, roughness = 1): Shape {
  const points = roughenLine(parseLine(line), roughness);
  const corners = [...points.slice(-1), ...points.slice(0, 1)];
  return [[...points, ...corners.map(([x]): Point => [x, ARTBOARD_HEIGHT])]];
}

/** Fills the artboard below `y`: water or a plain. */
export function drawPlane(y: number): Shape {
  return drawRidge(`0,${y} ${ARTBOARD_WIDTH},${y}`, 0);
}

/** Returns the vertices from `peakIndex` down to the next valley in the direction `step`. */
function getSlope(points: Polygon, peakIndex: number, step: number): Polygon {
  const point = points[peakIndex];
  const next = points[peakIndex + step];
  if (!point) {
    return [];
  }
  return next && next[1] > point[1]
    ? [point, ...getSlope(points, peakIndex + step, step)]
    : [point];
}

/** Draws the `side` face of every peak of `drawRidge(line, roughness)`, down to about `baseY`. */
export function drawFacets(line: string, side: "left" | "right", baseY: number, roughness = 1) {
  const points = parseLine(line);
  const step = side === "left" ? -1 : 1;
  return points.flatMap(([peakX, peakY], index): Shape => {
    const slope = getSlope(points, index, step);
    const valley = slope[slope.length - 1];
    if (!valley || slope.length < 2 || getSlope(points, index, -step).length < 2) {
      return [];
    }
    const random = createRandom(peakX);
    const depth = Math.max(baseY, valley[1] + 8) - peakY;
    const width = valley[0] - peakX;
    const spur: Polygon = [
      [valley[0] + width * 0.25, (valley[1] + peakY + depth) / 2],
      [peakX + width * random(0.6, 1), peakY + depth * 0.8],
      [peakX + width * random(0.7, 1.1), peakY + depth],
      [peakX + width * random(0, 0.15), peakY + depth * 0.62],
      [peakX + width * random(0.2, 0.35), peakY + depth * 0.5],
      [peakX - width * random(0, 0.15), peakY + depth * 0.24],
      [peakX, peakY],
    ];
    return [roughenLine([...slope, ...spur], roughness)];
  });
}

/** Draws a band across `shape` for each `y,thickness` tuple; `tilt` is its drop from left to right. */
export function drawStrata(shape: Shape, bands: string, tilt = 0): Shape {
  const createLine = (y: number) =>
    [0, 1, 2, 3, 4, 5, 6, 7, 8]
      .map(index => {
        const ratio = index / 8;
        return `${ratio * ARTBOARD_WIDTH},${y + (ratio - 0.5) * tilt + Math.sin(y + index * 2) * 0.7}`;
      })
      .join(" ");
  return parseTuples(bands).flatMap(([y, thickness]) =>
    clipAbove(clipBelow(shape, createLine(y)), createLine(y + thickness)),
  );
}
