import type { Point, Polygon, Shape } from "../../../types/scene";
import {
  closePolygon,
  findVertexIndex,
  flatMapSegments,
  getLineY,
  interpolatePoint,
  mapPoints,
  parseLine,
  roughenLine,
} from "./geometry";

/** Inserts a vertex wherever an edge passes the x coordinate of a vertex of `line`. */
function splitEdges(polygon: Polygon, line: Polygon): Polygon {
  return flatMapSegments(closePolygon(polygon), (from, to) => {
    const crossings = line
      .slice(
        findVertexIndex(line, Math.min(from[0], to[0])),
        findVertexIndex(line, Math.max(from[0], to[0])),
      )
      .map(point => interpolatePoint(from, to, (point[0] - from[0]) / (to[0] - from[0])));
    return [from, ...(from[0] < to[0] ? crossings : crossings.reverse())];
  });
}

/** Returns the runs of `polygon` where `y * side` is positive, each from and to a crossing of y = 0. */
function getRuns(polygon: Polygon, side: number): Polygon[] {
  const isKept = (point: Point) => point[1] * side > 0;
  const startIndex = polygon.findIndex(point => !isKept(point));
  if (startIndex < 0) {
    return [polygon];
  }
  const rotated = polygon.slice(startIndex).concat(polygon.slice(0, startIndex + 1));
  let run: Point[] = [];
  return flatMapSegments(rotated, (from, to) => {
    if (isKept(from) !== isKept(to)) {
      run.push(interpolatePoint(from, to, from[1] / (from[1] - to[1])));
    }
    if (isKept(to)) {
      run.push(to);
      return [];
    }
    const completedRuns = isKept(from) ? [run] : [];
    run = [];
    return completedRuns;
  });
}

/**
 * Joins `runs` into polygons along y = 0. Sorted by x, the crossings alternate between entering and
 * leaving the original polygon, so each pair of them is one edge of the result.
 */
function joinRuns(runs: Polygon[]): Polygon[] {
  const crossings = runs
    .flatMap(run => [
      { run, x: run[0]?.[0] ?? 0, isEnd: false },
      { run, x: run[run.length - 1]?.[0] ?? 0, isEnd: true },
    ])
    .sort((first, second) => first.x - second.x);
  const remainingRuns = new Set(runs);
  const followRun = (run: Polygon | undefined): Polygon => {
    if (!run || !remainingRuns.delete(run)) {
      return [];
    }
    const endIndex = crossings.findIndex(crossing => crossing.run === run && crossing.isEnd);
    return run.concat(followRun(crossings[endIndex + (endIndex % 2 ? -1 : 1)]?.run));
  };
  return runs.map(followRun).filter(polygon => polygon.length > 2);
}

/**
 * Keeps the part of `shape` below `line` if `side` is 1, and the part above if it is -1. It clips
 * in a space that is sheared so that `line` is y = 0.
 */
function clipShape(shape: Shape, line: Polygon, side: 1 | -1): Shape {
  const shearPolygon = (polygon: Polygon, sign: number) =>
    splitEdges(polygon, line).map((point): Point => [
      point[0],
      point[1] + sign * getLineY(line, point[0]),
    ]);
  return shape
    .flatMap(polygon => joinRuns(getRuns(shearPolygon(polygon, -1), side)))
    .map(polygon => shearPolygon(polygon, 1));
}

function transposeShape(shape: Shape): Shape {
  return mapPoints(shape, point => [point[1], point[0]]);
}

/** Returns the vertices of `line` along which x increases, as `clipShape` requires. */
function keepIncreasing(line: Polygon): Polygon {
  let maxX = -Infinity;
  return line.filter(([x]) => {
    const isIncreasing = x > maxX;
    maxX = Math.max(maxX, x);
    return isIncreasing;
  });
}

function clipVertically(shape: Shape, line: string, roughness: number, side: 1 | -1): Shape {
  return clipShape(shape, keepIncreasing(roughenLine(parseLine(line), roughness)), side);
}

function clipHorizontally(shape: Shape, line: string, roughness: number, side: 1 | -1): Shape {
  const transposedLine = transposeShape([roughenLine(parseLine(line), roughness)]).flat();
  return transposeShape(clipShape(transposeShape(shape), keepIncreasing(transposedLine), side));
}

/** Keeps the part of `shape` above `line`, which runs from left to right: a snow cap. */
export function clipAbove(shape: Shape, line: string, roughness = 0): Shape {
  return clipVertically(shape, line, roughness, -1);
}

/** Keeps the part of `shape` below `line`, which runs from left to right. */
export function clipBelow(shape: Shape, line: string, roughness = 0): Shape {
  return clipVertically(shape, line, roughness, 1);
}

/** Keeps the part of `shape` left of `line`, which runs from top to bottom: a lit face. */
export function clipLeft(shape: Shape, line: string, roughness = 0): Shape {
  return clipHorizontally(shape, line, roughness, -1);
}

/** Keeps the part of `shape` right of `line`, which runs from top to bottom. */
export function clipRight(shape: Shape, line: string, roughness = 0): Shape {
  return clipHorizontally(shape, line, roughness, 1);
}
