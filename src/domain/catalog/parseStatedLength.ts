import { classifyQuantity, LENGTH_KINDS, type LengthKind } from "./classifyQuantity";
import { extractTextLines } from "./extractTextLines";
import { findMileQuantities } from "./findMileQuantities";
import { MAX_TRAIL_MILES } from "./trailLengthLimits";

/** Further characters of a field are ignored. */
export const MAX_FIELD_LENGTH = 30_000;
/** The relative difference up to which the summary and a labelled length count as one figure. */
const ROUNDING_TOLERANCE = 0.15;
/** Above this, an unqualified figure measures a migration, a historic route or a long-distance trail. */
const MAX_UNQUALIFIED_MILES = 30;

/** A heading such as "Length", whose value is on the next line. */
const LABEL_LINE = /^(?:[a-z-]{1,12} ){0,2}(?:distance|length|mileage)(?: \([^)]{0,30}\))?:?$/i;
const OTHER_HIKES_HEADING = /^(?:alternat\w{1,3}|other|nearby|similar|related) (?:hikes|trails)\b/i;
/** The figures from here on measure the wheelchair-accessible part of the trail. */
const PARTIAL_ACCESS_NOTE = /\bonly (?:an? )?(?:portion|section|part)s? of .{1,60} accessible/i;

interface StatedLength {
  miles: number;
  kind: LengthKind;
}

function findStatedLengths(html: string): StatedLength[] {
  const allLines = extractTextLines(html.slice(0, MAX_FIELD_LENGTH));
  const endIndex = allLines.findIndex(
    line => OTHER_HIKES_HEADING.test(line) || PARTIAL_ACCESS_NOTE.test(line),
  );
  const lines = endIndex === -1 ? allLines : allLines.slice(0, endIndex);
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1] ?? "";
    const label = LABEL_LINE.test(previousLine) ? `${previousLine.replace(":", "")}: ` : "";
    return findMileQuantities(label + line).flatMap(quantity => {
      const kind = classifyQuantity(quantity);
      if (kind === "total" && quantity.miles > MAX_UNQUALIFIED_MILES) return [];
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
  // One direction of a hike is never longer than its total, so the record describes two hikes.
  if (lengths.some(length => length.kind === "oneWay" && length.miles > miles)) return null;

  const contradictsSummary = lengthsByField[0]?.some(
    length =>
      length.kind === "roundTrip" && Math.abs(length.miles - miles) > miles * ROUNDING_TOLERANCE,
  );
  return !contradictsSummary && miles > 0 && miles <= MAX_TRAIL_MILES ? miles : null;
}
