import { encode } from "@googlemaps/polyline-codec";
import CheapRuler from "cheap-ruler";
import simplify from "simplify-js";
import type { Park } from "../../types/catalog";
import { groupBy } from "../groupBy";
import { belongsToPark } from "./buildParks";
import type { Position, TrailSegment } from "./catalogRecords";
import { isHikeName, isHikingSegment } from "./hikeFilters";
import { joinSegments } from "./joinSegments";
import { splitLines } from "./splitLines";
import { isTrailLength, MAX_TRAIL_MILES } from "./trailLengthLimits";
import { getTrailKey, formatMappedName } from "./trailNames";

/** The largest parks extend about 110 miles from their center. */
const MAX_MILES_FROM_PARK = 200;
/** The simplification error as a fraction of the length: under 1 pt when the route fills a card. */
const SIMPLIFY_TOLERANCE_RATIO = 1 / 1200;

export interface MappedTrail {
  key: string;
  name: string;
  lengthMiles: number;
  encodedRoute: string;
}

/** Rejects a line that is filed under the wrong park, or is a whole network stored as one line. */
function isPlausibleLine(line: Position[], { lat, lon }: Park): boolean {
  const start = line[0];
  if (start === undefined) return false;
  const ruler = new CheapRuler(start[1], "miles");
  const milesFromPark = lat === null || lon === null ? 0 : ruler.distance(start, [lon, lat]);
  return milesFromPark <= MAX_MILES_FROM_PARK && ruler.lineDistance(line) <= MAX_TRAIL_MILES;
}

function encodeRoute(route: Position[], toleranceMiles: number, { kx, ky }: CheapRuler): string {
  const points = route.map(position => ({ x: position[0] * kx, y: position[1] * ky }));
  return encode(simplify(points, toleranceMiles).map(({ x, y }) => [y / ky, x / kx]));
}

/** Returns the longest continuous route of one trail, as the segments that it joins. */
export function buildRouteSegments(park: Park, segments: TrailSegment[]): Position[][] {
  const lines = segments
    .map(segment => segment.positions)
    .filter(line => isPlausibleLine(line, park));
  return joinSegments(splitLines(lines));
}

/** Groups the segments of hiking trails by trail key, with their names formatted. */
export function groupTrailSegments(segments: TrailSegment[]): Map<string, TrailSegment[]> {
  const segmentsByRawName = groupBy(segments.filter(isHikingSegment), segment => segment.name);
  const namedSegments = [...segmentsByRawName].flatMap(([rawName, group]) => {
    const name = formatMappedName(rawName);
    if (!isHikeName(rawName) || !isHikeName(name)) return [];
    const key = getTrailKey(name);
    return group.map(segment => ({ ...segment, name, key }));
  });
  return groupBy(namedSegments, segment => segment.key);
}

export function buildMappedTrails(park: Park, segments: TrailSegment[]): MappedTrail[] {
  return [...groupTrailSegments(segments)].flatMap(([key, trailSegments]) => {
    const routeSegments = buildRouteSegments(park, trailSegments);
    const route = ([] as Position[]).concat(...routeSegments);
    const midpoint = route[Math.floor(route.length / 2)];
    if (midpoint === undefined || !belongsToPark(midpoint, park)) return [];
    const ruler = new CheapRuler(midpoint[1], "miles");
    const lengthMiles = routeSegments.reduce((sum, line) => sum + ruler.lineDistance(line), 0);
    if (!isTrailLength(lengthMiles)) return [];
    return {
      key,
      name: trailSegments[0]?.name ?? key,
      lengthMiles: Math.round(lengthMiles * 10) / 10,
      encodedRoute: encodeRoute(route, lengthMiles * SIMPLIFY_TOLERANCE_RATIO, ruler),
    };
  });
}
