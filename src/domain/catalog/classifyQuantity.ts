import type { MileQuantity } from "./findMileQuantities";

/** From most to least trusted. A labelled length is "Distance: 3 miles", unless it is one way. */
export const LENGTH_KINDS = ["labelled", "roundTrip", "total", "oneWay"] as const;
export type LengthKind = (typeof LENGTH_KINDS)[number];

/** Returns a pattern for a text that ends with one of `alternatives`. */
function createSuffixPattern(...alternatives: string[]): RegExp {
  return new RegExp(`(?:${alternatives.join("|")})$`);
}

/** Returns a pattern for a text that starts with one of `alternatives`. */
function createPrefixPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join("|")})`);
}

// The text is lowercase and has digits for number words, so "one way" is "1 way". Every repetition
// is bounded. In the examples, # is the quantity with its unit.
const ABOUT = "(?:(?:about|approx|approximately|roughly|nearly|around|just|only|an?) |~ ?){0,3}";
const ROUND_TRIP =
  "(?:round[ -]?trip|r/?t\\b|out[ -](?:and|&)[ -]back|there and back|loop|circuit|lollipop)";
const ONE_WAY = "(?:(?:1|each)[ -]?way|point[ -]to[ -]point|in each direction)";
const HIKE = "(?:hike|trail|walk|path|pathway|route|trek|trip|journey|stroll|boardwalk)";
const PART =
  "(?:spur|section|segment|portion|stretch of|network|system|corridor|side|detour|inner|outer)";
const OTHER_ACTIVITY = "(?:drive|driving|paddle|paddling|kayak|canoe|bike|cycle|ride|ski|race)";
const FACILITY = "(?:parking|lot|restrooms?|toilets?|ferry|boat|shuttle|bus|tram|train)";
const OTHER_FEATURE = "(?:cave|passage|lake|river|canyon|glacier|shoreline|road|tunnel|bridge)";
const PREPOSITION = "(?:to|on|of|the|along|through|into|up|down|for|before|in|at|via|by)";
const SEPARATOR = "[ ,()-]{1,3}";
const ADJECTIVES = `(?:(?!${PREPOSITION} )[a-z8-]{1,15}${SEPARATOR}){0,4}`;
const OPTIONAL_NOUN = "(?:[ -](?:long|hike|walk|trail))?,?";

const INEXACT_BEFORE = createSuffixPattern(
  // "2 to #", "2- to #", "2 miles to #"
  "\\d-? ?(?:-|to|or|and) ?|\\d (?:miles?|mi) (?:-|to) ",
  // "the first #", "adds about #"
  `\\b(?:first|last|final|next|remaining|another|additional|extra|adds?|after|every) ${ABOUT}`,
  // "less than #", "located #"
  `\\b(?:within|over|under|than|least|up to|located) ${ABOUT}`,
  // "part of the #", "joins the #"
  "\\b(?:part of|connects? (?:to|with)|joins?|meets?|crosses|intersects?(?: with)?) (?:the|a) ",
  // "reaches the #", "a junction with the #"
  "\\b(?:reach(?:es)?|access(?:es)?|ends at|leads to|with) the ",
  // "driving distance: #", "paddle the #"
  `\\b${OTHER_ACTIVITY}(?: distance)?:? (?:[a-z]{1,13} ){0,2}`,
  // "the restroom is a #", "the ferry makes a #"
  `\\b${FACILITY} (?:is|are|requires?|makes?|takes?|follows?) ${ABOUT}`,
  // "the old #"
  "\\b(?:old|former|original) ",
  // "cave length: #"
  `\\b${OTHER_FEATURE} length:? ${ABOUT}`,
);
/** "# to 4 miles" */
const RANGE_AFTER = /^ ?(?:to|or|-) ?\d{1,3}(?:\.\d)? ?mi(?:les?)?\b(?! round)/;
/** "# to the overlook, 2 miles to the summit" */
const SEVERAL_DESTINATIONS_AFTER = /^ to .{1,60}\d ?mi(?:les?)? to /;

const PARTIAL_AFTER = createPrefixPattern(
  // "# from the lodge", "# north of", "# of trails"
  `${OPTIONAL_NOUN} (?:from(?! 1 end)|away|past|beyond|before|until|per |an hour)`,
  `${OPTIONAL_NOUN} (?:(?:north|south|east|west)[a-z]{0,4} )?of `,
  // "# paved section", "# scenic loop drive"
  `${OPTIONAL_NOUN} (?:[a-z-]{1,12} ){0,2}${PART}\\b`,
  `${SEPARATOR}${ADJECTIVES}(?:drive|road|highway|parkway)\\b`,
  // "# walk to the trailhead"
  `${OPTIONAL_NOUN} to (?:[a-z]{1,12} ){0,3}trailhead`,
  // "about # in, the trail forks"
  " (?:in|up|down)(?:$|[,.;])",
);
/** The sentence describes a variant of the hike, or a part of it. */
const VARIANT_BEFORE = new RegExp(
  "\\b(?:combin|link(?:ing)? |continu|extend|alternativ|option|longer|shorte[nr]|to (?:create|make|form|complete)" +
    "|(?:if|when) |in winter|turn(?:ing)? around|(?:inner|outer) loop|section|portion|part is)",
);

const LABEL_BEFORE = createSuffixPattern(
  // "length (one way) | #"
  `(?:distance|length|mileage)(?: ?\\([^)]{0,30}\\))? ?[:|=-] ?${ABOUT}`,
  // "distance #", "round trip: #"
  `^(?:distance|length|${ROUND_TRIP}[:,]?) ?${ABOUT}`,
);

/** "the loop trail is #" */
const ROUND_TRIP_BEFORE = createSuffixPattern(
  `${ROUND_TRIP}(?: [a-z]{1,10}){0,2} (?:is|of|measures|covers|totals) ${ABOUT}`,
);
/** "# challenging loop" */
const ROUND_TRIP_AFTER = createPrefixPattern(`${SEPARATOR}${ADJECTIVES}${ROUND_TRIP}`);

/** "one-way distance: #" */
const ONE_WAY_BEFORE = createSuffixPattern(`${ONE_WAY}[^.;\\d]{0,24}`);
/** "# hike each way" */
const ONE_WAY_AFTER = createPrefixPattern(
  `${SEPARATOR}(?:(?:long|${HIKE})${SEPARATOR})?${ONE_WAY}`,
);

const TOTAL_BEFORE = createSuffixPattern(
  // "the trail is #"
  `${HIKE}(?: that)? (?:is|measures|covers|totals) ${ABOUT}`,
  // "the trail stretches from the lodge #"
  `${HIKE} (?:stretches|spans) (?:from [a-z ]{1,60} )?${ABOUT}`,
  // "a distance of #", "hike #"
  `(?:(?:distance|length|total) (?:of|is)|^hike|^walk) ${ABOUT}`,
);
const TOTAL_AFTER = createPrefixPattern(
  // "# in total"
  `${SEPARATOR}(?:total|in (?:all|total|length)|from 1 end|end to end)\\b`,
  // "# paved trail"
  `${SEPARATOR}${ADJECTIVES}${HIKE}\\b`,
);
/** "# long" also describes lakes and canyons, so it counts only after a word for a hike. */
const LONG_AFTER = /^[ -]long\b/;
const HIKE_BEFORE = new RegExp(`\\b(?:${HIKE}|it)\\b`);
/** "hike # to the falls" can be a part of the hike or one direction of it. */
const DESTINATION_AFTER = /^ (?:to|down|up) /;

/** Returns null if the words around the quantity do not present it as the length of the hike. */
export function classifyQuantity({ before, after }: MileQuantity): LengthKind | null {
  if (INEXACT_BEFORE.test(before) || RANGE_AFTER.test(after)) return null;
  if (SEVERAL_DESTINATIONS_AFTER.test(after)) return null;
  const isOneWay =
    ONE_WAY_AFTER.test(after) || (ONE_WAY_BEFORE.test(before) && !ROUND_TRIP_AFTER.test(after));
  if (LABEL_BEFORE.test(before)) return isOneWay ? "oneWay" : "labelled";
  if (PARTIAL_AFTER.test(after) || VARIANT_BEFORE.test(before)) return null;
  if (isOneWay) return "oneWay";
  if (ROUND_TRIP_AFTER.test(after) || ROUND_TRIP_BEFORE.test(before)) return "roundTrip";
  if (TOTAL_AFTER.test(after) || (LONG_AFTER.test(after) && HIKE_BEFORE.test(before)))
    return "total";
  return TOTAL_BEFORE.test(before) && !DESTINATION_AFTER.test(after) ? "total" : null;
}
