import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import * as z from "zod/mini";
import type { RecordSource } from "./RecordSource";
import type { NpsEndpoint } from "./switches";

const recordingSchema = z.union([
  z.object({ data: z.array(z.unknown()) }),
  z.object({ features: z.array(z.unknown()) }),
]);

function getRecordingPath(endpoint: NpsEndpoint, parkCode: string): string {
  if (endpoint === "parks") return "parks.json.gz";
  if (endpoint === "map") return `gis/${parkCode.toUpperCase()}.geojson.gz`;
  return `${endpoint}/${parkCode}.json.gz`;
}

/** Reads recorded responses. A missing file is an empty result, except for the park list. */
export function createRecordingsSource(recordingsDirectory: string): RecordSource {
  if (!existsSync(path.join(recordingsDirectory, getRecordingPath("parks", "")))) {
    throw new Error(
      `recordingsDirectory must contain parks.json.gz, received "${recordingsDirectory}"`,
    );
  }
  return (endpoint, parkCode) => {
    const filePath = path.join(recordingsDirectory, getRecordingPath(endpoint, parkCode));
    if (!existsSync(filePath)) return [];
    const json = gunzipSync(readFileSync(filePath)).toString();
    const recording = recordingSchema.parse(JSON.parse(json));
    return "data" in recording ? recording.data : recording.features;
  };
}
