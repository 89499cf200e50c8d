import axios from "axios";
import { buildParks } from "../../domain/catalog/buildParks";
import { buildTrails } from "../../domain/catalog/buildTrails";
import type { CatalogFailure, TrailSource } from "../../types/catalog";
import { fetchApiRecords, fetchMapFeatures } from "./fetchPages";
import type { NpsClient } from "./NpsClient";
import { getCatalogFailure, NpsError } from "./NpsError";
import { parseDescriptions, parseSegments, parseUnits } from "./parseRecords";

const DEFAULT_TIMEOUT_MS = 10_000;

interface NpsClientOptions {
  apiBaseUrl: string;
  mapServiceUrl: string;
  /** Sent to `apiBaseUrl` only. */
  apiKey: string;
  /** Applies to each request. */
  timeoutMs?: number;
}

interface SourceResult<SourceRecord> {
  source: TrailSource;
  records: SourceRecord[];
  failure: CatalogFailure | null;
}

async function settleSource<SourceRecord>(
  source: TrailSource,
  request: Promise<SourceRecord[]>,
): Promise<SourceResult<SourceRecord>> {
  try {
    return { source, records: await request, failure: null };
  } catch (error) {
    return { source, records: [], failure: getCatalogFailure(error) };
  }
}

export function createNpsClient({
  apiBaseUrl,
  mapServiceUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: NpsClientOptions): NpsClient {
  const api = axios.create({
    baseURL: apiBaseUrl,
    timeout: timeoutMs,
    params: { api_key: apiKey },
  });
  const mapService = axios.create({ baseURL: mapServiceUrl, timeout: timeoutMs });

  return {
    async fetchParks() {
      const units = parseUnits(await fetchApiRecords(api, "/parks"));
      const parks = buildParks(units);
      if (parks.length === 0) {
        throw new NpsError(`GET /parks returned ${units.length} units and no national park`);
      }
      return parks;
    },

    async fetchTrails(park) {
      const fetchDescriptions = (path: string) =>
        fetchApiRecords(api, path, park.parkCode).then(parseDescriptions);
      const results = await Promise.all([
        settleSource("mapService", fetchMapFeatures(mapService, park.parkCode).then(parseSegments)),
        settleSource("thingsToDo", fetchDescriptions("/thingstodo")),
        settleSource("places", fetchDescriptions("/places")),
      ]);
      const [segments, thingsToDo, places] = results;
      const failures = results.flatMap(({ failure }) => failure ?? []);
      return {
        trails: buildTrails(park, segments.records, [...thingsToDo.records, ...places.records]),
        isComplete: failures.length === 0,
        populatedSources: results.flatMap(({ source, records }) =>
          records.length > 0 ? source : [],
        ),
        // `rateLimited` takes precedence because it suppresses the automatic retry.
        failure: failures.includes("rateLimited") ? "rateLimited" : (failures[0] ?? null),
      };
    },
  };
}
