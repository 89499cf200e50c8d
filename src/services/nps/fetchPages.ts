import { type AxiosInstance, isAxiosError } from "axios";
import * as z from "zod/mini";
import { NpsError } from "./NpsError";

const API_PAGE_SIZE = 500;
const MAP_PAGE_SIZE = 1000;
/** Ends the paging if a server ignores the offset. The largest park has 3 pages. */
const MAX_PAGE_COUNT = 50;

const MAP_QUERY_PARAMS = {
  f: "geojson",
  outFields: "OBJECTID,TRLNAME,MAPLABEL,TRLSTATUS,TRLTYPE,TRLUSE",
  outSR: 4326,
  geometryPrecision: 5,
  // In degrees, about 2 m. The server simplifies to this tolerance.
  maxAllowableOffset: 0.00002,
  orderByFields: "OBJECTID",
  resultRecordCount: MAP_PAGE_SIZE,
};

const errorBodySchema = z.object({
  error: z.object({ code: z.union([z.number(), z.string()]), message: z.optional(z.string()) }),
});
const apiPageSchema = z.object({
  total: z.union([z.string().check(z.regex(/^\d+$/)), z.int()]),
  data: z.array(z.unknown()),
});
const transferLimitShape = { exceededTransferLimit: z.optional(z.boolean()) };
const mapPageSchema = z.object({
  ...transferLimitShape,
  properties: z.nullish(z.object(transferLimitShape)),
  features: z.array(z.unknown()),
});

interface Page {
  records: unknown[];
  hasNextPage: boolean;
}

async function fetchBody<Body>(
  http: AxiosInstance,
  path: string,
  params: object,
  bodySchema: z.ZodMiniType<Body>,
): Promise<Body> {
  const { data } = await http.get<unknown>(path, { params }).catch((error: unknown) => {
    if (!isAxiosError(error)) throw error;
    throw new NpsError(`GET ${path} failed: ${error.message}`, error.response?.status);
  });
  const errorBody = errorBodySchema.safeParse(data);
  if (errorBody.success) {
    const { code, message = "" } = errorBody.data.error;
    throw new NpsError(`GET ${path} returned error code ${code}: ${message}`, Number(code));
  }
  const body = bodySchema.safeParse(data);
  if (!body.success) throw new NpsError(`GET ${path} returned a malformed body`);
  return body.data;
}

async function fetchAllPages(
  path: string,
  fetchPage: (offset: number) => Promise<Page>,
): Promise<unknown[]> {
  let records: unknown[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await fetchPage(records.length);
    records = records.concat(page.records);
    if (!page.hasNextPage) return records;
    if (page.records.length === 0) {
      throw new NpsError(`GET ${path} returned an empty page at offset ${records.length}`);
    }
  }
  throw new NpsError(`GET ${path} returned more than ${MAX_PAGE_COUNT} pages`);
}

/** Returns the unvalidated records of all pages of an NPS API endpoint. */
export function fetchApiRecords(
  api: AxiosInstance,
  path: string,
  parkCode?: string,
): Promise<unknown[]> {
  return fetchAllPages(path, async start => {
    const params = { parkCode, limit: API_PAGE_SIZE, start };
    const { total, data } = await fetchBody(api, path, params, apiPageSchema);
    return { records: data, hasNextPage: start + data.length < Number(total) };
  });
}

/** Returns the unvalidated GeoJSON features of all pages of one park. */
export async function fetchMapFeatures(
  mapService: AxiosInstance,
  parkCode: string,
): Promise<unknown[]> {
  // `where` is an SQL expression.
  if (!/^[a-z]{4,10}$/.test(parkCode)) {
    throw new NpsError(`parkCode must be 4 to 10 lowercase letters, received "${parkCode}"`);
  }
  const where = `UNITCODE='${parkCode.toUpperCase()}'`;
  return fetchAllPages("/query", async resultOffset => {
    const params = { ...MAP_QUERY_PARAMS, where, resultOffset };
    const page = await fetchBody(mapService, "/query", params, mapPageSchema);
    return {
      records: page.features,
      hasNextPage: Boolean(page.exceededTransferLimit || page.properties?.exceededTransferLimit),
    };
  });
}
