import type { Park } from "../../types/catalog";
import { groupBy } from "../groupBy";
import { belongsToPark } from "./buildParks";
import type { DescriptionRecord } from "./catalogRecords";
import { isHikeDescription, isHikeName } from "./hikeFilters";
import { parseStatedLength } from "./parseStatedLength";
import { isTrailLength } from "./trailLengthLimits";
import { getTrailKey, formatHikeTitle } from "./trailNames";

export interface DescribedHike {
  key: string;
  name: string;
  /** Null if the records of this hike state no usable length, or different ones. */
  statedMiles: number | null;
}

/** Returns one hike per trail key among the things-to-do and places records of `park`. */
export function buildDescribedHikes(park: Park, records: DescriptionRecord[]): DescribedHike[] {
  const namedRecords = records
    .filter(record => belongsToPark(record.position, park) && isHikeDescription(record))
    .map(record => ({ ...record, name: formatHikeTitle(record.title) }))
    .filter(({ name }) => isHikeName(name) && !/^[a-z]/.test(name));

  return [...groupBy(namedRecords, ({ name }) => getTrailKey(name))].map(([key, group]) => {
    const lengths = new Set(
      group.map(record => parseStatedLength(record.htmlFields) ?? 0).filter(isTrailLength),
    );
    const [statedMiles = null] = lengths.size === 1 ? lengths : [];
    return { key, name: group[0]?.name ?? key, statedMiles };
  });
}
