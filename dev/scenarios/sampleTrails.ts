import { createTrailSnapshot } from "../../src/domain/catalog/createTrailSnapshot";
import type { TrailSnapshot } from "../../src/types/trail";
import { createSampleCatalog } from "./createSampleCatalog";

/** Returns a trail of the local NPS server's fixtures. */
export function getSampleTrail(parkId: string, trailName: string): TrailSnapshot {
  const { parkList, trailsByParkId } = createSampleCatalog(0, [parkId]);
  const park = parkList?.parks.find(({ id }) => id === parkId);
  const trail = trailsByParkId[parkId]?.trails.find(({ name }) => name === trailName);
  if (!park || !trail) throw new Error(`parkId "${parkId}" has no sample trail "${trailName}"`);
  return createTrailSnapshot(park, trail);
}

export function getFiveMileTrail(): TrailSnapshot {
  return getSampleTrail("yose", "Valley View Loop");
}
