import { encode } from "@googlemaps/polyline-codec";
import CheapRuler from "cheap-ruler";
import type { Park, Trail } from "../../types/catalog";
import type { DescriptionRecord, Position, TrailSegment } from "./catalogRecords";
import { joinSegments } from "./joinSegments";
import { normalizeText } from "./normalizeText";

export function buildTrails(
  park: Park,
  segments: TrailSegment[],
  descriptions: DescriptionRecord[],
): Trail[] {
  const routes = new Map<string, Position[][]>();
  for (const { name, positions } of segments)
    routes.set(name, [...(routes.get(name) ?? []), positions]);
  return [...routes]
    .map(([name, lines]) => ({ name, positions: joinSegments(lines).flat() }))
    .map(({ name, positions }) => ({
      id: `${park.id}-${normalizeText(name)
        .replace(/ trail$/, "")
        .replace(/ /g, "-")}`,
      parkId: park.id,
      name,
      lengthMiles:
        Math.round(new CheapRuler(park.lat ?? 0, "miles").lineDistance(positions) * 10) / 10,
      encodedRoute: encode(positions.map(([lon, lat]) => [lat, lon])),
      isFeatured: descriptions.some(({ title }) => title.includes(name)),
    }));
}
