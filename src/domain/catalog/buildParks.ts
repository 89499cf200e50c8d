import type { Park } from "../../types/catalog";
import type { Position, UnitRecord } from "./catalogRecords";
import { normalizeText } from "./normalizeText";

/** National parks whose `designation` does not contain "National Park". */
const IRREGULAR_PARK_CODES = ["redw", "npsa"];

const SEQUOIA_KINGS_CANYON_CODE = "seki";
const SEQUOIA = { id: "sequ", name: "Sequoia", lat: 36.49, lon: -118.57 };
const KINGS_CANYON = { id: "kica", name: "Kings Canyon", lat: 36.89, lon: -118.56 };
/** The approximate latitude of the boundary. Kings Canyon is north of it. */
const KINGS_CANYON_MIN_LAT = 36.68;

function isNationalPark({ designation, parkCode }: UnitRecord): boolean {
  return designation.includes("National Park") || IRREGULAR_PARK_CODES.includes(parkCode);
}

function formatParkName(name: string): string {
  return name
    .replace(/\s+/g, " ")
    .trim()
    .replace(/ (?:Of The|Of|The|And)(?= )/g, words => words.toLowerCase())
    .replace(/\bSt(?= )/g, "St.")
    .replace(/ - /g, "–");
}

function convertUnit({ position, ...unit }: UnitRecord): Park[] {
  const park = {
    ...unit,
    id: unit.parkCode,
    name: formatParkName(unit.name || unit.fullName).replace(
      /^National Park of | National Park.*$/,
      "",
    ),
    fullName: formatParkName(unit.fullName),
    lat: position?.[1] ?? null,
    lon: position?.[0] ?? null,
  };
  if (unit.parkCode !== SEQUOIA_KINGS_CANYON_CODE) return [park];
  return [SEQUOIA, KINGS_CANYON].map(part => ({
    ...park,
    ...part,
    fullName: `${part.name} National Park`,
    designation: "National Park",
  }));
}

/** Returns the national parks among `units`, each once, in alphabetical order. */
export function buildParks(units: UnitRecord[]): Park[] {
  const parks = units.filter(isNationalPark).flatMap(convertUnit);
  const parksById = new Map(parks.map(park => [park.id, park]));
  return [...parksById.values()].sort((first, second) =>
    normalizeText(first.name) < normalizeText(second.name) ? -1 : 1,
  );
}

/** Divides the records of `seki` between its two parks. A null `position` belongs to both. */
export function belongsToPark(position: Position | null, park: Park): boolean {
  if (park.parkCode !== SEQUOIA_KINGS_CANYON_CODE || position === null) return true;
  return park.id === (position[1] >= KINGS_CANYON_MIN_LAT ? KINGS_CANYON.id : SEQUOIA.id);
}
