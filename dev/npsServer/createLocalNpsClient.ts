import { createNpsClient } from "../../src/services/nps/createNpsClient";
import type { NpsClient } from "../../src/services/nps/NpsClient";

/** Returns the app's client, pointed at the local NPS server at `serverUrl`. */
export function createLocalNpsClient(serverUrl: string, timeoutMs?: number): NpsClient {
  return createNpsClient({
    apiBaseUrl: `${serverUrl}/api/v1`,
    mapServiceUrl: `${serverUrl}/map`,
    apiKey: "local-development",
    timeoutMs,
  });
}
