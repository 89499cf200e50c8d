import { parseArgs } from "node:util";
import { createLocalNpsClient } from "../../dev/npsServer/createLocalNpsClient";
import { startNpsServer } from "../../dev/npsServer/startNpsServer";
import type { Park, Trail } from "../../src/types/catalog";

export interface ParkCatalog {
  park: Park;
  trails: Trail[];
}

/** Returns the value of the `--recordings` command-line option. */
export function parseRecordingsOption(): string | undefined {
  return parseArgs({ options: { recordings: { type: "string" } } }).values.recordings;
}

/** Runs the app's client against the local server. Without a directory it serves the fixtures. */
export async function fetchCatalog(recordingsDirectory?: string): Promise<ParkCatalog[]> {
  const server = await startNpsServer({ recordingsDirectory });
  try {
    const client = createLocalNpsClient(server.url);
    const catalog: ParkCatalog[] = [];
    for (const park of await client.fetchParks()) {
      const { trails, failure } = await client.fetchTrails(park);
      if (failure !== null) throw new Error(`A source of park "${park.id}" failed: ${failure}`);
      catalog.push({ park, trails });
    }
    return catalog;
  } finally {
    await server.close();
  }
}

export function reportFatalError(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
