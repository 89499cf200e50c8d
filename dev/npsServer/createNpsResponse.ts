import type { RecordSource } from "./RecordSource";
import type { NpsEndpoint, NpsServerSwitches } from "./switches";

const API_DEFAULT_LIMIT = 50;
const API_ERROR_CODES: Record<number, string> = { 403: "API_KEY_INVALID", 429: "OVER_RATE_LIMIT" };

export interface NpsResponse {
  status: number;
  /** A string is sent as HTML, any other value as JSON. */
  body: unknown;
}

export function createErrorResponse(
  status: number,
  code: string | number,
  message: string,
): NpsResponse {
  return { status, body: { error: { code, message } } };
}

function createApiPage(
  endpoint: NpsEndpoint,
  query: URLSearchParams,
  getRecords: RecordSource,
  maxPageSize: number,
): NpsResponse {
  if (!query.get("api_key")) {
    return createErrorResponse(403, "API_KEY_MISSING", "An API key was not provided.");
  }
  const parkCode = query.get("parkCode") ?? "";
  const records = /^[a-z]*$/.test(parkCode) ? getRecords(endpoint, parkCode) : [];
  const start = Number(query.get("start"));
  const limit = Math.min(Number(query.get("limit") ?? API_DEFAULT_LIMIT), maxPageSize);
  const data = records.slice(start, start + limit);
  return {
    status: 200,
    body: { total: String(records.length), limit: String(limit), start: String(start), data },
  };
}

function createMapPage(
  query: URLSearchParams,
  getRecords: RecordSource,
  maxPageSize: number,
): NpsResponse {
  const unitCode = /^UNITCODE='([A-Z]+)'$/.exec(query.get("where") ?? "")?.[1];
  if (unitCode === undefined || query.get("f") !== "geojson") {
    return createErrorResponse(200, 400, "Unable to complete operation.");
  }
  const features = getRecords("map", unitCode.toLowerCase());
  const offset = Number(query.get("resultOffset"));
  const end = offset + Math.min(Number(query.get("resultRecordCount") ?? Infinity), maxPageSize);
  const flag = end < features.length ? { exceededTransferLimit: true } : {};
  return {
    status: 200,
    body: {
      type: "FeatureCollection",
      features: features.slice(offset, end),
      // The service puts the flag in either location, so the pages use both.
      ...(offset === 0 ? flag : { properties: flag }),
    },
  };
}

export function createNpsResponse(
  endpoint: NpsEndpoint,
  query: URLSearchParams,
  recordSource: RecordSource,
  { errorStatus, bodyFault, maxPageSize }: NpsServerSwitches,
): NpsResponse {
  if (errorStatus !== null) {
    const code = API_ERROR_CODES[errorStatus] ?? errorStatus;
    return createErrorResponse(errorStatus, code, `The errorStatus switch is ${errorStatus}.`);
  }
  if (bodyFault === "malformed") return { status: 200, body: "<html>Down for maintenance</html>" };
  if (bodyFault === "error") return createErrorResponse(200, 500, "Error performing query.");
  const getRecords = bodyFault === "empty" ? () => [] : recordSource;
  return endpoint === "map"
    ? createMapPage(query, getRecords, maxPageSize)
    : createApiPage(endpoint, query, getRecords, maxPageSize);
}
