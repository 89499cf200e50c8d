import CheapRuler from "cheap-ruler";
import { createRecordingsSource } from "../../dev/npsServer/createRecordingsSource";
import { buildRouteSegments, groupTrailSegments } from "../../src/domain/catalog/buildMappedTrails";
import { normalizeText } from "../../src/domain/catalog/normalizeText";
import { parseSegments } from "../../src/services/nps/parseRecords";
import type { Park, Trail } from "../../src/types/catalog";
import { EXPECTED_TRAILS } from "./expectedTrails";
import {
  fetchCatalog,
  type ParkCatalog,
  parseRecordingsOption,
  reportFatalError,
} from "./fetchCatalog";

interface Check {
  description: string;
  received: number | string;
  isPassed: boolean;
}

function checkRange(subject: string, received: number, min: number, max: number): Check {
  const range = max === Infinity ? `at least ${min}` : min === max ? `${min}` : `at most ${max}`;
  return {
    description: `${subject}: ${range}`,
    received,
    isPassed: received >= min && received <= max,
  };
}

/** Returns the distance between each two consecutive segments of each route of `park`. */
function measureGapsMeters(park: Park, features: unknown[]): number[] {
  return [...groupTrailSegments(parseSegments(features)).values()].flatMap(segments =>
    buildRouteSegments(park, segments).map(([start], index, route) => {
      const previousEnd = route[index - 1]?.at(-1);
      return start && previousEnd
        ? new CheapRuler(start[1], "meters").distance(previousEnd, start)
        : 0;
    }),
  );
}

function countDuplicates(trails: Trail[]): number {
  const ids = new Set(trails.map(trail => trail.id));
  const names = new Set(trails.map(trail => normalizeText(trail.name).replace(/ trail$/, "")));
  return trails.length - Math.min(ids.size, names.size);
}

function checkFigures(catalog: ParkCatalog[], recordingsDirectory: string): Check[] {
  const getRecords = createRecordingsSource(recordingsDirectory);
  const trailLists = catalog.map(({ trails }) => trails);
  const parkWithTrailCount = trailLists.filter(trails => trails.length > 0).length;
  const routeCount = trailLists.flat().filter(trail => trail.encodedRoute !== "").length;
  const gapsMeters = catalog.flatMap(({ park }) =>
    measureGapsMeters(park, getRecords("map", park.parkCode)),
  );
  const duplicateCount = trailLists.reduce((sum, trails) => sum + countDuplicates(trails), 0);
  const cacheBytes = trailLists.map(trails => Buffer.byteLength(JSON.stringify(trails)));
  return [
    checkRange("Parks", catalog.length, 64, 64),
    checkRange("Parks with a trail", parkWithTrailCount, 61, Infinity),
    checkRange("Trails with a route", routeCount, 2400, Infinity),
    checkRange("Largest join in meters", Math.round(Math.max(...gapsMeters)), 0, 100),
    checkRange("Duplicate trails", duplicateCount, 0, 0),
    checkRange("Largest park cache in bytes", Math.max(...cacheBytes), 0, 200_000),
  ];
}

function checkExpectedTrails(catalog: ParkCatalog[]): Check[] {
  return EXPECTED_TRAILS.map(({ parkId, name, lengthsMiles }) => {
    const receivedMiles = catalog
      .find(({ park }) => park.id === parkId)
      ?.trails.filter(trail => name.test(trail.name))
      .map(trail => trail.lengthMiles)
      .sort((first, second) => first - second);
    const expected = JSON.stringify(lengthsMiles);
    const received = JSON.stringify(receivedMiles ?? null);
    return {
      description: `Miles of ${name} in ${parkId}: ${expected}`,
      received,
      isPassed: received === expected,
    };
  });
}

async function checkRecordings(): Promise<void> {
  const recordingsDirectory = parseRecordingsOption();
  if (recordingsDirectory === undefined) {
    throw new Error("--recordings is required: npm run catalog:check -- --recordings DIR");
  }
  const catalog = await fetchCatalog(recordingsDirectory);
  const checks = [...checkFigures(catalog, recordingsDirectory), ...checkExpectedTrails(catalog)];
  for (const { description, received, isPassed } of checks) {
    console.log(`${isPassed ? "PASS" : "FAIL"} ${description}, received ${received}`);
  }
  if (checks.some(check => !check.isPassed)) process.exitCode = 1;
}

checkRecordings().catch(reportFatalError);
