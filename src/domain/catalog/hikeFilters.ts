import type { DescriptionRecord, TrailSegment } from "./catalogRecords";
import { normalizeText } from "./normalizeText";

// The map service's values are inconsistent, so these lists exclude and never include.
const EXCLUDED_STATUS = /decommissioned|abandoned|proposed|planned/i;
const EXCLUDED_TYPE = /water|snow|ferry/i;
const NON_HIKING_USE = /watercraft|ferry|paddl|snow|ski|sled|bicycle|bike|vehicle|motorcycle/i;
const HIKING_USE = /hik|pedestrian|foot/i;

/** Each pattern is matched against whole words of a normalized name. */
const EXCLUDED_NAME_PATTERNS = [
  // Water, snow and wheeled routes.
  "(?:water|canoe|kayak) (?:trail|route)|paddling|waterway|ferry$",
  "ski|snowshoe|snowmobile|winter (?:trail|route)",
  "(?:bike|bicycle) (?:path|trail)|4wd|horse ride|concession|livery|stables?|horse corral",
  // Paths to and between facilities.
  "parking|lot|campsite(?:trail)?|camp ?ground(?! nature)|cg|c g|picnic|trailer|kiosk",
  "acc?cess|walkways|(?<!quiet )walkway|pathways|sidewalks?|visitor center|transit center|bus stop|shuttle|portal$",
  "(?:developed|utility|headquarters|arrival) area|area(?: trails?)?$|office|complex|network",
  "camp(?:fire center|s)|group camp|(?:learning center|museum|golf course|gaging station) trail",
  "^amphitheater trail|easement|water catchment",
  "(?:service|closed|fire) road|emergency|power ?line|fuel break|fr \\d+|social trail",
  "decomm?issioned|abandoned|unimproved",
];
const EXCLUDED_NAME = new RegExp(`\\b(?:${EXCLUDED_NAME_PATTERNS.join("|")})\\b`);

/** Carriage roads, former roads and names such as "Cooper Road Trail" are walking routes. */
const ROAD_NAME = /^(?!old |.*\b(?:trail|carriage)\b).* (?:road|drive)$/;

/** A name of only these words identifies no trail: "Nature Trail", "Connector", "7". */
const GENERIC_NAME =
  /^(?:\d+$)?(?:(?:trails?|nature|interpretive|hiking|loop|spur|connector|path|pathway|overlook|horse|stock|carriage|road|portage|multi use|unnamed|unknown|no name|none|null|n a)(?: |$))*$/;

/** A staff abbreviation in place of a name: "AK Trail", "Connector between Wb-22 and Wb-23". */
const CODE_NAME = /^[A-Z]{1,3} Trail$|\b[A-Za-z]{2}-\d|!/;

const HIKING_ACTIVITY = /hiking|walking/i;
const HIKING_TITLE = /\b(?:trail|trailhead|path|loop|hike|walk)\b/i;
/** A title about several hikes, or about another activity. */
const NON_HIKE_TITLE =
  /\b(?:trails|trailheads|hikes|tour|drive|driving|bike|biking|ride|riding|birding|ranger|intersection|winter|day in)\b|^(?:hiking|running) (?:in|at)\b|^(?:go|watch|enjoy) |[!?]/i;

export function isHikeName(name: string): boolean {
  // In "Eaton Trail: Lake-Norris Campground" the facility is only the end of a section.
  const words = normalizeText(name.replace(/Trail:.*/, "Trail"));
  return (
    !CODE_NAME.test(name) &&
    ![GENERIC_NAME, EXCLUDED_NAME, ROAD_NAME].some(pattern => pattern.test(words))
  );
}

export function isHikingSegment({ status, type, use }: TrailSegment): boolean {
  if (EXCLUDED_STATUS.test(status) || EXCLUDED_TYPE.test(type)) return false;
  return HIKING_USE.test(use) || !NON_HIKING_USE.test(use);
}

/** Returns true if the record can describe a single hike, judged by its title and activities. */
export function isHikeDescription({ title, activities }: DescriptionRecord): boolean {
  if (NON_HIKE_TITLE.test(title)) return false;
  if (activities.length === 0) return HIKING_TITLE.test(title);
  return (
    activities.some(activity => HIKING_ACTIVITY.test(activity)) || /^(?:hike|walk) /i.test(title)
  );
}
