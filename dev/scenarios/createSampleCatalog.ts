import { buildParks } from "../../src/domain/catalog/buildParks";
import { buildTrails } from "../../src/domain/catalog/buildTrails";
import { parseDescriptions, parseSegments, parseUnits } from "../../src/services/nps/parseRecords";
import type { CatalogState } from "../../src/store/catalog/catalogSlice";
import { getFixtureRecords } from "../npsServer/fixtures/getFixtureRecords";

/** Returns a cache of the local server's fixtures: all parks, and the trails of `parkIds`. */
export function createSampleCatalog(cachedAtMs: number, parkIds: string[]): CatalogState {
  const cachedAt = new Date(cachedAtMs).toISOString();
  const parks = buildParks(parseUnits(getFixtureRecords("parks", "")));
  const trailsByParkId: CatalogState["trailsByParkId"] = {};
  for (const parkId of parkIds) {
    const park = parks.find(({ id }) => id === parkId);
    if (park === undefined) throw new Error(`parkIds contains the unknown id "${parkId}"`);
    const segments = parseSegments(getFixtureRecords("map", park.parkCode));
    const descriptions = parseDescriptions(getFixtureRecords("thingstodo", park.parkCode));
    trailsByParkId[parkId] = {
      trails: buildTrails(park, segments, descriptions),
      isComplete: true,
      populatedSources: segments.length > 0 ? ["mapService"] : [],
      cachedAt,
    };
  }
  return { parkList: { parks, cachedAt }, trailsByParkId };
}
