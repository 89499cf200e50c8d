import type { Park, Trail } from "../../types/catalog";
import type { TrailSnapshot } from "../../types/trail";

export function createTrailSnapshot(park: Park, trail: Trail): TrailSnapshot {
  return {
    id: trail.id,
    name: trail.name,
    parkId: park.id,
    parkName: park.name,
    parkFullName: park.fullName,
    lengthMiles: trail.lengthMiles,
    encodedRoute: trail.encodedRoute,
  };
}
