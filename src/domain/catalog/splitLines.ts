import CheapRuler from "cheap-ruler";
import type { Position } from "./catalogRecords";

/** A longer straight edge is a digitizing error or a gap in the survey. */
const MAX_EDGE_MILES = 2;
const UNITS_PER_DEGREE = 1e5;

/** Packs a position, rounded to about 1 m, into an integer. The sum of two is still exact. */
function getPositionKey(position: Position): number {
  const column = Math.round(position[0] * UNITS_PER_DEGREE);
  return column * 360 * UNITS_PER_DEGREE + Math.round(position[1] * UNITS_PER_DEGREE);
}

/**
 * Splits `lines` at each edge that `isSplit` accepts. The parts share the end of that edge if
 * `overlapCount` is 1, and omit the edge if it is 0. A line that is not split is not copied.
 */
function splitAtEdges(
  lines: Position[][],
  overlapCount: 0 | 1,
  isSplit: (start: Position, end: Position) => boolean,
): Position[][] {
  const parts: Position[][] = [];
  for (const line of lines) {
    let startIndex = 0;
    for (let index = 1; index < line.length - overlapCount; index++) {
      const start = line[index - 1];
      const end = line[index];
      if (!start || !end || !isSplit(start, end)) continue;
      parts.push(line.slice(startIndex, index + overlapCount));
      startIndex = index;
    }
    parts.push(startIndex === 0 ? line : line.slice(startIndex));
  }
  return parts.filter(part => part.length >= 2);
}

/** Removes each edge that is too long or repeats an earlier edge in either direction. */
function removeInvalidEdges(lines: Position[][]): Position[][] {
  const ruler = new CheapRuler(lines[0]?.[0]?.[1] ?? 0, "miles");
  const edgeKeys = new Set<number>();
  return splitAtEdges(lines, 0, (start, end) => {
    const edgeCount = edgeKeys.size;
    edgeKeys.add(getPositionKey(start) + getPositionKey(end));
    return edgeKeys.size === edgeCount || ruler.distance(start, end) > MAX_EDGE_MILES;
  });
}

/** Splits each line where another line ends on it, so that a route can turn there. */
function splitAtForks(lines: Position[][]): Position[][] {
  const endpointKeys = new Set<number>();
  for (const line of lines) {
    for (const position of [line[0], line[line.length - 1]]) {
      if (position) endpointKeys.add(getPositionKey(position));
    }
  }
  return splitAtEdges(lines, 1, (_start, end) => endpointKeys.has(getPositionKey(end)));
}

/**
 * Prepares the lines of one trail for `joinSegments`. The service has trails that are stored twice
 * and lines that retrace themselves; either would multiply the length.
 */
export function splitLines(lines: Position[][]): Position[][] {
  return splitAtForks(removeInvalidEdges(lines));
}
