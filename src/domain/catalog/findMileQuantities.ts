const NUMBER_WORDS = [
  ...["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"],
  ...["eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen"],
  ...["eighteen", "nineteen", "twenty"],
];
const NUMBER_WORD = new RegExp(`\\b(twenty[ -])?(${NUMBER_WORDS.join("|")})\\b`, "gi");

const METRIC_VALUE = String.raw`~?[\d.,]{1,6}[ -]?(?:km|k|m|kilomet(?:er|re)s?|met(?:er|re)s?)\b`;
const MILE_VALUE = String.raw`[\d.]{1,6}[ -]?(?:miles?|mi)\b\.?`;

/** Applied in order. Each rewrites a wording to digits, or removes a metric conversion. */
const REWRITES: [RegExp, string][] = [
  [/[‐‑‒–]/g, "-"],
  [/⁄/g, "/"],
  [/ ?½/g, " 1/2"],
  [/ ?¼/g, " 1/4"],
  [/ ?¾/g, " 3/4"],
  [/\b(?:a|1)[ -]mile[ -]and[ -](?:a[ -])?half\b/gi, "1.5 mile"],
  [/[ -]and[ -](?:a|1)[ -]half\b/gi, " 1/2"],
  [/[ -]and[ -](?:a|1)[ -]quarter\b/gi, " 1/4"],
  [/\b(?:and[ -])?3[ -]quarters?\b/gi, "3/4"],
  [/\b(\d)[ -]thirds?\b/gi, "$1/3"],
  [/\b(\d)[ -]tenths?\b/gi, "$1/10"],
  [/\b(?:1[ -])?half(?=(?:[ -]an?)?[ -]mile)/gi, "1/2"],
  [/\b(?:1[ -])?quarter(?=(?: of)?(?: a)?[ -]mile)/gi, "1/4"],
  [/(\d)(?: of)?[ -]a[ -]mile/g, "$1 mile"],
  [/(\d)[ -]mile-long\b/g, "$1 mile long"],
  [/\bmile-long\b/g, "1 mile long"],
  [new RegExp(`${METRIC_VALUE} ?\\((${MILE_VALUE})\\)`, "gi"), "$1"],
  [new RegExp(` ?\\( ?${METRIC_VALUE}\\.? ?\\)| ?(?:/|\\bor\\b) ?${METRIC_VALUE}`, "gi"), ""],
  [new RegExp(`\\(${METRIC_VALUE},? ?`, "gi"), "("],
  [/(?:^miles|\b(?:distance|length) \(mi(?:les)?\)): ?([\d.]{0,5}\d)/gi, "distance: $1 miles"],
  [/\b(approx|mi|mt|st)\./gi, "$1"],
];

/** A whole number with a fraction, a fraction, or a decimal, followed by the unit. */
const QUANTITY =
  /(?:(?:(\d{1,3})[ -])?(\d)\/(\d{1,2})|(\d{0,3}\.\d{1,3}|\d{1,3})) ?-? ?(?:miles?|mi)\b/g;
/** Text before a match that makes it the end of a longer number. */
const NUMBER_PREFIX =
  /[\d/]$|\d[,.]$|(?:thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred)[ -]$/i;
const CONTEXT_LENGTH = 150;

export interface MileQuantity {
  miles: number;
  /** The lowercase text of the same sentence before and after, at most 150 characters each. */
  before: string;
  after: string;
}

function normalizeQuantities(line: string): string {
  const withDigits = line
    // "Four Mile Trail" and "75 Mile Creek" are names.
    .replace(/[ -]Mile(?= (?!Round|Loop|One|Hike)[A-Z])/g, " name")
    .replace(NUMBER_WORD, (_match, twenty: string | undefined, word: string) =>
      String((twenty ? 20 : 0) + NUMBER_WORDS.indexOf(word.toLowerCase())),
    );
  return REWRITES.reduce((text, [pattern, result]) => text.replace(pattern, result), withDigits);
}

/** Returns each distance in miles that `line` mentions, with number words converted to digits. */
export function findMileQuantities(line: string): MileQuantity[] {
  const sentences = normalizeQuantities(line)
    .toLowerCase()
    .split(/[.!?] /);
  return sentences.flatMap(sentence =>
    [...sentence.matchAll(QUANTITY)].flatMap(match => {
      const [text, whole = 0, numerator, denominator, decimal] = match;
      const before = sentence.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
      if (NUMBER_PREFIX.test(before)) return [];
      const end = match.index + text.length;
      const miles = Number(decimal ?? Number(whole) + Number(numerator) / Number(denominator));
      return { miles, before, after: sentence.slice(end, end + CONTEXT_LENGTH) };
    }),
  );
}
