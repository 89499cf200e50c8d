import type { Park, Trail } from "../../types/catalog";
import { groupBy } from "../groupBy";
import { buildDescribedHikes, type DescribedHike } from "./buildDescribedHikes";
import { buildMappedTrails, type MappedTrail } from "./buildMappedTrails";
import type { DescriptionRecord, TrailSegment } from "./catalogRecords";
import { getLooseTrailKey } from "./trailNames";

/** A stated length below this fraction of the mapped length describes a section of the trail. */
const MIN_STATED_TO_MAPPED_RATIO = 0.5;
/** Similar names denote one trail only within these ratios: one way, up to a round trip with an approach. */
const LOOSE_MATCH_RATIOS = { min: 0.75, max: 3 };

function isPlausibleLength({ statedMiles }: DescribedHike, { lengthMiles }: MappedTrail): boolean {
  if (statedMiles === null) return true;
  const ratio = statedMiles / lengthMiles;
  return ratio >= LOOSE_MATCH_RATIOS.min && ratio <= LOOSE_MATCH_RATIOS.max;
}

/** Pairs each mapped trail with at most one hike: by equal key, otherwise by loose key. */
function matchHikes(
  mappedTrails: MappedTrail[],
  hikes: DescribedHike[],
): Map<string, DescribedHike> {
  const mappedKeys = new Set(mappedTrails.map(trail => trail.key));
  const hikesByTrailKey = new Map(
    hikes.filter(hike => mappedKeys.has(hike.key)).map(hike => [hike.key, hike]),
  );
  const trailsByLooseKey = groupBy(mappedTrails, trail => getLooseTrailKey(trail.name));
  for (const hike of hikes.filter(({ key }) => !mappedKeys.has(key))) {
    const match = trailsByLooseKey
      .get(getLooseTrailKey(hike.name))
      ?.find(trail => !hikesByTrailKey.has(trail.key) && isPlausibleLength(hike, trail));
    if (match) hikesByTrailKey.set(match.key, hike);
  }
  return hikesByTrailKey;
}

function applyStatedLength(trail: MappedTrail, hike: DescribedHike | undefined): MappedTrail {
  if (!hike?.statedMiles || hike.statedMiles < trail.lengthMiles * MIN_STATED_TO_MAPPED_RATIO) {
    return trail;
  }
  // After a loose match, the stated length belongs to the hike's name: a loop, or an overlook.
  const name = hike.key === trail.key ? trail.name : hike.name;
  return { ...trail, name, lengthMiles: hike.statedMiles };
}

/** Merges the records of one park into trails. A trail with no length or geometry is omitted. */
export function buildTrails(
  park: Park,
  segments: TrailSegment[],
  descriptions: DescriptionRecord[],
): Trail[] {
  const mappedTrails = buildMappedTrails(park, segments);
  const hikes = buildDescribedHikes(park, descriptions);
  const hikesByTrailKey = matchHikes(mappedTrails, hikes);
  const matchedHikes = new Set(hikesByTrailKey.values());

  const createTrail = ({ key, ...fields }: MappedTrail, isFeatured: boolean): Trail => ({
    id: `${park.id}-${key.replace(/ /g, "-")}`,
    parkId: park.id,
    ...fields,
    isFeatured,
  });
  return [
    ...mappedTrails.map(trail => {
      const hike = hikesByTrailKey.get(trail.key);
      return createTrail(applyStatedLength(trail, hike), hike !== undefined);
    }),
    ...hikes.flatMap(hike => {
      const { key, name, statedMiles } = hike;
      if (statedMiles === null || matchedHikes.has(hike)) return [];
      return createTrail({ key, name, lengthMiles: statedMiles, encodedRoute: "" }, true);
    }),
  ];
}
