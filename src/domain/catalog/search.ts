import type { Park } from "../../types/catalog";
import { normalizeText } from "./normalizeText";
import { formatStateNames, parseStateCodes } from "./stateNames";

/** A shorter query matches only at the start of a word, or "ut" would find South Dakota. */
const MIN_SUBSTRING_LENGTH = 4;

function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/\bsaint\b/g, "st")
    .replace(/\bmt(?= )/g, "mount")
    .split(" ");
}

/** Returns a test that ignores case, accents, punctuation, spacing and the order of the words. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const queryWords = splitWords(query);
  const compactQuery = queryWords.join("");
  return text => {
    const words = splitWords(text);
    return (
      queryWords.every(queryWord => words.some(word => word.startsWith(queryWord))) ||
      (compactQuery.length >= MIN_SUBSTRING_LENGTH && words.join("").includes(compactQuery))
    );
  };
}

/** Matches names, state names and state codes. If `query` is a code, that state's parks lead. */
export function searchParks(parks: Park[], query: string): Park[] {
  const normalizedQuery = normalizeText(query);
  const matchesQuery = createTextMatcher(query);
  const isInState = (park: Park) =>
    parseStateCodes(park.states).includes(normalizedQuery.replace(" ", "").toUpperCase());
  // Every `fullName` contains "National Park", which a single word such as "pa" must not match.
  const getSearchText = (park: Park) =>
    `${normalizedQuery.includes(" ") ? `${park.fullName} ${park.states}` : park.name} ${formatStateNames(park.states)}`;
  return [
    ...parks.filter(isInState),
    ...parks.filter(park => !isInState(park) && matchesQuery(getSearchText(park))),
  ];
}
