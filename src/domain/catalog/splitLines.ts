import CheapRuler from "cheap-ruler";
import type { Position } from "./catalogRecords";

/** A longer straight edge is a digitizing error or a gap in the survey. */
const MAX_EDGE_MILES = 2;
const UNITS_PER_DEGREE = 1e5;

/** Packs a position, rounded to about 1 m, into an integer. The sum of two is still exact. */
function getPositionKey([lon, lat]: Position): number {
  const rowLength = 360 * UNITS_PER_DEGREE;
  return Math.round(lon * UNITS_PER_DEGREE) * rowLength + Math.round(lat * UNITS_PER_DEGREE);
}

/** Removes each edge that is too long or repeats an earlier edge in either direction. */
function removeInvalidEdges(lines: Position[][]): Position[][] {
  const ruler = new CheapRuler(lines[0]?.[0]?.[1] ?? 0, "miles");
  const edgeKeys = new Set<number>();
  const parts: Position[][] = [];
  for (const line of lines) {
    let part: Position[] = [];
    for (const position of line) {
      const previous = part[part.length - 1];
      if (previous) {
        const edgeKey = getPositionKey(previous) + getPositionKey(position);
        if (edgeKeys.has(edgeKey) || ruler.distance(previous, position) > MAX_EDGE_MILES) {
          parts.push(part);
          part = [];
        }
        edgeKeys.add(edgeKey);
      }
      part.push(position);
    }
    parts.push(part);
  }
  return parts.filter(part => part.length >= 2);
}

/** Splits each line where another line ends on it, so that a route can turn there. */
function splitAtForks(lines: Position[][]): Position[][] {
  const endpointKeys = new Set(
    lines.flatMap(line => [...line.slice(0, 1), ...line.slice(-1)].map(getPositionKey)),
  );
  return lines.flatMap(line => {
    const parts: Position[][] = [];
    let startIndex = 0;
    line.forEach((position, index) => {
      if (index === 0 || !endpointKeys.has(getPositionKey(position))) return;
      parts.push(line.slice(startIndex, index + 1));
      startIndex = index;
    });
    return parts;
  });
}

/**
 * Prepares the lines of one trail for `joinSegments`. The service has trails that are stored twice
 * and lines that retrace themselves; either would multiply the length.
 */
export function splitLines(lines: Position[][]): Position[][] {
  return splitAtForks(removeInvalidEdges(lines));
}
