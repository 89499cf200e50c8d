import { normalizeText } from "./normalizeText";

/** Further characters of a name are ignored, which bounds the running time of the patterns. */
const MAX_NAME_LENGTH = 150;

/** Applied in order to a name in title case. */
const NAME_REWRITES: [RegExp, string][] = [
  // Remarks and asset codes: "(unmaintained)", "FTRL-Cedar Sink Front Country", "Trail BCT-271".
  [/ ?\([^)]*\)/g, ""],
  [/^[A-Z]{4}(?: RTE \d+)?(?: - |[ -])(?=[A-Z][a-z])/, ""],
  [/ (?:Front Country|Backcountry Surface|Sec\. \d+|[A-Z]{2,}-\d+$)/g, ""],
  [/Trail[\d ]*\d{4,}$/, "Trail"],
  // Staff codes: "EK Spite Trail", "Bypass Trail NC", "Cascade-4R2".
  [/^[A-Z]{2,3} (?=[A-Z][a-z]+ [A-Z])|(?<=Trail) [A-Z]{2}$|-\d[A-Z]\d\b/g, ""],
  // Abbreviations and misspellings.
  [/([a-z])\1\1/g, "$1$1"],
  [/ ?(?:\bTr|\bTrai|\bTail|\bTrial|Traill|Trail)$/, " Trail"],
  [/\bMtn\b\.?/g, "Mountain"],
  [/\bMt\b\.?(?= (?!Trail|Path)[A-Z])/g, "Mount"],
  [/\bPt\b\.?/g, "Point"],
  [/\bR\.?S\b\.?/g, "Ranger Station"],
  [/\bRd\b\.?/g, "Road"],
  [/\b(?:Jct|Junc)\b\.?/g, "Junction"],
  [/\bSt(?= )/g, "St."],
  [/ (?:Hiking Trail|Trails?|Trailhead|TH|Self[ -]Guided Walk)(?: Trail)?$/, " Trail"],
  // "Poudre River, Lower" and "Hawksbill Trail-Upper".
  [/^(.+?)(?:, | - |-)(Upper|Middle|Lower|North|South|East|West)$/, "$2 $1"],
  [/ ?- /g, " – "],
  [/ ?\/ ?/g, " / "],
  [/: ?/g, ": "],
];

/** "LIttle", "Mcclure", or a lowercase last word. */
const MISCASED_WORD = /\b[A-Z]{2}[a-z]{2,}|\bMc[a-z]+| [a-z]{4,}$/g;
const MINOR_WORD = / (?:Of|The|To|And|On|In|At|Via|From|Between)(?= )/g;
const PATH_NOUN =
  /\b(?:trails?|path|loops?|road|route|[a-z]*walk|[a-z]{3,}(?:way|path))\b|\b(?:lane|drive|promenade|climb|carry|connectors?|cutoff|spur|portage)$/i;

/** The words that introduce the name in a title: "Hike the", "Take a Short Hike to". */
const TITLE_PREFIX =
  /^(?:.*\b(?:hike|walk|stroll)|hiking|backpack|trail run|visit|explore|discover|see)(?: (?:up|on|along|into|to|through|from|at|the))* (?!trail$|loop$)/i;

function convertToTitleCase(name: string): string {
  return name
    .toLowerCase()
    .replace(/(?<=^|[ (/-]|\bo'|\bmc)[a-z]/g, letter => letter.toUpperCase());
}

function collapseWhitespace(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).replace(/\s+/g, " ").trim();
}

function formatName(rawName: string): string {
  const name = collapseWhitespace(rawName);
  const titleCaseName = /[a-z]/.test(name)
    ? name.replace(MISCASED_WORD, convertToTitleCase)
    : convertToTitleCase(name);
  return NAME_REWRITES.reduce(
    (text, [pattern, result]) => text.replace(pattern, result),
    titleCaseName,
  )
    .replace(MINOR_WORD, (word, index: number, text: string) =>
      /[–/:]/.test(text.charAt(index - 1)) ? word : word.toLowerCase(),
    )
    .trim();
}

/** "BOGACHIEL RIVER TR" becomes "Bogachiel River Trail", and "Bright Angel" gains "Trail". */
export function formatMappedName(rawName: string): string {
  const name = formatName(rawName);
  return name === "" || PATH_NOUN.test(name) ? name : `${name} Trail`;
}

/** "Hike to Abrams Falls" becomes "Abrams Falls", and "Mist Trailhead at X" becomes "Mist Trail". */
export function formatHikeTitle(title: string): string {
  return formatName(
    collapseWhitespace(title)
      .replace(/ with .*$/, "")
      .replace(/ Trailhead(?: (?:at|from) .*)?$/i, " Trail")
      .replace(TITLE_PREFIX, "")
      .replace(/ Hike$/, ""),
  );
}

/** Returns the key that the names of one trail share. Trail ids are derived from it. */
export function getTrailKey(name: string): string {
  return normalizeText(name)
    .replace(/^the | national scenic\b/g, "")
    .replace(/ trail( loop)?$/, "$1");
}

/**
 * Returns a key that also ignores plurals, qualifiers such as "Nature", "Loop" and "Point", and
 * spellings that sound alike: "Bridle" and "Bridal", "High" and "Hi".
 */
export function getLooseTrailKey(name: string): string {
  return getTrailKey(name.replace(/ Trail – .*$/, ""))
    .replace(/ (?:trail|nature|interpretive|accessible|loop|overlook|summit|path)\b/g, "")
    .replace(/ (?:point|road|canyon|lake)$/, "")
    .replace(/s\b|gh\b|\B[aeiou]| /g, "");
}
