import { extractTextLines } from "./extractTextLines";
import { findMileQuantities, type MileQuantity } from "./findMileQuantities";
import { MAX_TRAIL_MILES } from "./trailLengthLimits";

/** Further characters of a field are ignored. Every pattern runs on a bounded context. */
export const MAX_FIELD_LENGTH = 30_000;
/** The relative difference up to which the summary and a labelled length count as one figure. */
const ROUNDING_TOLERANCE = 0.15;

/** From most to least trusted. A labelled length is "Distance: 3 miles", unless it is one way. */
const LENGTH_KINDS = ["labelled", "roundTrip", "total", "oneWay"] as const;
type LengthKind = (typeof LENGTH_KINDS)[number];

// The patterns match normalized text: lowercase, with "one way" written as "1 way".
const APPROXIMATELY =
  "(?:(?:about|approx|approximately|roughly|nearly|around|just|only|an?) |~ ?){0,3}";
const ROUND_TRIP = String.raw`(?:round[ -]?trip|r/?t\b|out[ -](?:and|&)[ -]back|there and back|loop|circuit|lollipop)`;
const ONE_WAY = "(?:(?:1|each)[ -]?way|point[ -]to[ -]point|in each direction)";
const HIKE_NOUN = "(?:hike|trail|walk|path|pathway|route|trek|trip|journey|stroll|boardwalk)";
const SEPARATOR = "[ ,(-]{1,3}";
const ADJECTIVES = `(?:(?!(?:to|on|of|the|along|through|into|up|down|for|before|in|at|via|by) )[a-z8-]{1,15}${SEPARATOR}){0,4}`;

const LABEL_BEFORE = new RegExp(
  `(?:(?:distance|length|mileage)(?: ?\\([^)]{0,30}\\))? ?[:|=-]|^(?:distance|length)|^${ROUND_TRIP}:) ?${APPROXIMATELY}$`,
);
const ROUND_TRIP_BEFORE = new RegExp(
  `${ROUND_TRIP}(?: [a-z]{1,10}){0,2}? (?:is|of|measures|covers|totals) ${APPROXIMATELY}$`,
);
const ROUND_TRIP_AFTER = new RegExp(`^${SEPARATOR}${ADJECTIVES}${ROUND_TRIP}`);
const ONE_WAY_BEFORE = new RegExp(`${ONE_WAY}[^.;\\d]{0,24}$`);
const ONE_WAY_AFTER = new RegExp(`^${SEPARATOR}(?:(?:long|${HIKE_NOUN})${SEPARATOR})?${ONE_WAY}`);
const TOTAL_BEFORE = new RegExp(
  `(?:${HIKE_NOUN}(?: that)? (?:is|measures|covers|totals)|(?:distance|length|total) (?:of|is)|^(?:hike|walk)) ${APPROXIMATELY}$`,
);
const TOTAL_AFTER = new RegExp(
  `^${SEPARATOR}(?:(?:long|total|in (?:all|total|length)|from 1 end|end to end)\\b|${ADJECTIVES}${HIKE_NOUN}\\b)`,
);

/** A range, a bound, a position along the trail or a part of it. */
const PARTIAL_BEFORE = new RegExp(
  String.raw`(?:\d ?(?:-|to|or|and) ?|\d (?:miles?|mi) (?:-|to) |\b(?:first|last|final|next|remaining|another|additional|extra|adds?|after|within|over|under|than|least|up to|every|located) ${APPROXIMATELY})$`,
);
const PARTIAL_AFTER =
  /^(?:[ -](?:long|hike|walk|trail))?,? (?:from(?! 1 end)|away|past|beyond|before|until|(?:north|south|east|west)[a-z]{0,4} of|of |per |an hour|(?:[a-z-]{1,12} ){0,2}(?:spur|section|segment|portion|stretch of|network|system|drive|road|side|detour|inner|outer)\b)|^ (?:in|up|down)(?:$|[,.;])/;
const RANGE_AFTER = /^ ?(?:to|or|-) ?\d{1,3}(?:\.\d)? ?mi(?:les?)?\b(?! round)/;
const DRIVING_BEFORE = /\b(?:drive|driving)(?: distance)?:? (?:[a-z]{1,13} )?$/;
/** The sentence describes a variant of the hike, or another hike. */
const VARIANT_BEFORE =
  /\b(?:combin|continu|extend|alternativ|option|longer|shorter|to (?:create|make|form|complete)|if you|turn(?:ing)? around|(?:inner|outer) loop|section|portion)/;
/** "3 miles to the falls" can be a part of the hike or one direction of it. */
const DESTINATION_AFTER = /^ (?:to|down|up) /;

const LABEL_LINE = /^(?:[a-z-]{1,12} ){0,2}(?:distance|length|mileage)(?: \([^)]{0,30}\))?:?$/i;
const OTHER_HIKES_HEADING = /^(?:alternat\w{1,3}|other|nearby|similar|related) (?:hikes|trails)\b/i;

interface StatedLength {
  miles: number;
  kind: LengthKind;
}

function classifyQuantity({ before, after }: MileQuantity): LengthKind | null {
  if (PARTIAL_BEFORE.test(before) || DRIVING_BEFORE.test(before) || RANGE_AFTER.test(after))
    return null;
  const isOneWay =
    ONE_WAY_AFTER.test(after) || (ONE_WAY_BEFORE.test(before) && !ROUND_TRIP_AFTER.test(after));
  if (LABEL_BEFORE.test(before)) return isOneWay ? "oneWay" : "labelled";
  if (PARTIAL_AFTER.test(after) || VARIANT_BEFORE.test(before)) return null;
  if (isOneWay) return "oneWay";
  if (ROUND_TRIP_AFTER.test(after) || ROUND_TRIP_BEFORE.test(before)) return "roundTrip";
  if (TOTAL_AFTER.test(after)) return "total";
  return TOTAL_BEFORE.test(before) && !DESTINATION_AFTER.test(after) ? "total" : null;
}

function findStatedLengths(html: string): StatedLength[] {
  const allLines = extractTextLines(html.slice(0, MAX_FIELD_LENGTH));
  const otherHikesIndex = allLines.findIndex(line => OTHER_HIKES_HEADING.test(line));
  const lines = otherHikesIndex === -1 ? allLines : allLines.slice(0, otherHikesIndex);
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1] ?? "";
    const label = LABEL_LINE.test(previousLine) ? `${previousLine.replace(":", "")}: ` : "";
    return findMileQuantities(label + line).flatMap(quantity => {
      const kind = classifyQuantity(quantity);
      return kind === null ? [] : { kind, miles: Math.round(quantity.miles * 100) / 100 };
    });
  });
}

/**
 * Returns the total length in miles of the one hike that `htmlFields` describe, the summary first.
 * Returns null if they state no total or contradictory ones.
 */
export function parseStatedLength(htmlFields: string[]): number | null {
  const lengthsByField = htmlFields.map(findStatedLengths);
  const lengths = lengthsByField.flat();
  const bestKind = LENGTH_KINDS.find(kind => lengths.some(length => length.kind === kind));
  const [miles, ...otherMiles] = new Set(
    lengths.filter(length => length.kind === bestKind).map(length => length.miles),
  );
  if (miles === undefined || otherMiles.length > 0) return null;

  const contradictsSummary = lengthsByField[0]?.some(
    length =>
      length.kind === "roundTrip" && Math.abs(length.miles - miles) > miles * ROUNDING_TOLERANCE,
  );
  return !contradictsSummary && miles > 0 && miles <= MAX_TRAIL_MILES ? miles : null;
}
