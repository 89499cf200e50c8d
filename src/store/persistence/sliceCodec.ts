import * as z from "zod/mini";
import type { RootState } from "../storeTypes";
import { applyMigrations, getCurrentVersion } from "./migrations";
import { STORED_FORMATS, type StoredSliceName } from "./storedSlices";

const versionSchema = z.int().check(z.gte(1));

export type DecodeResult<State> =
  | { status: "valid"; state: State }
  | { status: "corrupt"; text: string }
  | { status: "newerVersion" };

export function encodeSlice<Name extends StoredSliceName>(
  sliceName: Name,
  state: RootState[Name],
): string {
  const version = getCurrentVersion(STORED_FORMATS[sliceName].migrations);
  return JSON.stringify({ version, state });
}

/** Parses, migrates and validates `text`. It never throws. */
export function decodeSlice<Name extends StoredSliceName>(
  sliceName: Name,
  text: string,
): DecodeResult<RootState[Name]> {
  const { schema, migrations } = STORED_FORMATS[sliceName];
  try {
    const envelope: { version?: unknown; state?: unknown } = JSON.parse(text);
    const version = versionSchema.parse(envelope.version);
    if (version > getCurrentVersion(migrations)) return { status: "newerVersion" };
    const state = applyMigrations(migrations, version, envelope.state);
    // Unlike `parse`, `validate` does not copy each record.
    return z.validate(schema, state) ? { status: "valid", state } : { status: "corrupt", text };
  } catch {
    return { status: "corrupt", text };
  }
}
