import { getDistance, getPointAtFraction, type Point, type RouteLayout } from "./routeLayout";

export interface MileMarker extends Point {
  mile: number;
}

const INTERVALS_MILES = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_INTERVAL_COUNT = 9;
const MIN_INTERVAL_LENGTH_PT = 36;

/**
 * Returns markers at a round interval that suits the drawn length. A marker is omitted if it
 * would be within `minDistance` of the start, the destination or an earlier marker.
 */
export function getMileMarkers(
  layout: RouteLayout,
  lengthMiles: number,
  minDistance: number,
): MileMarker[] {
  const maxIntervalCount = Math.min(MAX_INTERVAL_COUNT, layout.length / MIN_INTERVAL_LENGTH_PT);
  const intervalMiles =
    INTERVALS_MILES.find(miles => lengthMiles / miles <= maxIntervalCount) ?? lengthMiles;
  const endpoints = [getPointAtFraction(layout, 0), getPointAtFraction(layout, 1)];

  const markers: MileMarker[] = [];
  for (let mile = intervalMiles; mile < lengthMiles; mile += intervalMiles) {
    const point = getPointAtFraction(layout, mile / lengthMiles);
    if ([...endpoints, ...markers].every(other => getDistance(other, point) >= minDistance)) {
      markers.push({ ...point, mile });
    }
  }
  return markers;
}
