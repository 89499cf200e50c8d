import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import * as z from "zod/mini";
import { createErrorResponse, createNpsResponse, type NpsResponse } from "./createNpsResponse";
import { createRecordingsSource } from "./createRecordingsSource";
import { getFixtureRecords } from "./fixtures/getFixtureRecords";
import {
  DEFAULT_NPS_SWITCHES,
  type NpsEndpoint,
  type NpsServerSwitches,
  switchesSchema,
} from "./switches";

const ENDPOINTS_BY_PATH: Record<string, NpsEndpoint> = {
  "/api/v1/parks": "parks",
  "/api/v1/thingstodo": "thingstodo",
  "/api/v1/places": "places",
  "/map/query": "map",
};

export interface NpsRequestHandler {
  handleRequest(request: IncomingMessage, response: ServerResponse): void;
  setSwitches(changes: Partial<NpsServerSwitches>): void;
  /** The requests to the NPS endpoints, oldest first. */
  requests: { endpoint: NpsEndpoint; query: Record<string, string> }[];
}

function sendResponse(response: ServerResponse, { status, body }: NpsResponse): void {
  const isHtml = typeof body === "string";
  response.writeHead(status, {
    "Content-Type": `${isHtml ? "text/html" : "application/json"}; charset=utf-8`,
    "Cache-Control": "no-store",
  });
  response.end(isHtml ? body : JSON.stringify(body));
}

/** Serves the recordings in `recordingsDirectory`, or the sample fixtures if it is not set. */
export function createNpsRequestHandler({
  recordingsDirectory,
}: { recordingsDirectory?: string } = {}): NpsRequestHandler {
  const recordSource = recordingsDirectory
    ? createRecordingsSource(recordingsDirectory)
    : getFixtureRecords;
  const requests: NpsRequestHandler["requests"] = [];
  let switches = DEFAULT_NPS_SWITCHES;

  function setSwitches(changes: Partial<NpsServerSwitches>): void {
    switches = { ...switches, ...changes };
  }

  async function handleSwitchesRequest(request: IncomingMessage): Promise<NpsResponse> {
    if (request.method === "PUT") {
      const body = await json(request).catch(() => undefined);
      const changes = z.partial(switchesSchema).safeParse(body);
      if (!changes.success) return createErrorResponse(400, 400, z.prettifyError(changes.error));
      setSwitches(changes.data);
    }
    return { status: 200, body: switches };
  }

  /** Resolves with null if the connection is to be closed without a response. */
  async function routeRequest(request: IncomingMessage): Promise<NpsResponse | null> {
    const { pathname, searchParams } = new URL(request.url ?? "/", "http://127.0.0.1");
    if (pathname === "/switches") return handleSwitchesRequest(request);
    const endpoint = ENDPOINTS_BY_PATH[pathname];
    if (endpoint === undefined) return createErrorResponse(404, 404, `Unknown path ${pathname}`);
    requests.push({ endpoint, query: Object.fromEntries(searchParams) });

    const activeSwitches =
      switches.faultyEndpoint === null || switches.faultyEndpoint === endpoint
        ? switches
        : { ...DEFAULT_NPS_SWITCHES, maxPageSize: switches.maxPageSize };
    if (activeSwitches.isOffline) return null;
    if (activeSwitches.delayMs > 0) await sleep(activeSwitches.delayMs, null, { ref: false });
    return createNpsResponse(endpoint, searchParams, recordSource, activeSwitches);
  }

  return {
    requests,
    setSwitches,
    handleRequest(request, response) {
      routeRequest(request).then(
        npsResponse => (npsResponse ? sendResponse(response, npsResponse) : response.destroy()),
        (error: unknown) => sendResponse(response, createErrorResponse(500, 500, String(error))),
      );
    },
  };
}
