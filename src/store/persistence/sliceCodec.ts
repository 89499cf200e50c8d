import * as z from "zod/mini";
import type { RootState } from "../storeTypes";
import { STORED_FORMATS, type StoredSliceName } from "./storedSlices";

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

type DecodeResult<State> = { state: State } | { failureReason: "corrupt" | "newerVersion" };

export function encodeSlice<Name extends StoredSliceName>(
  sliceName: Name,
  state: RootState[Name],
): string {
  return JSON.stringify({ version: STORED_FORMATS[sliceName].version, state });
}

export function decodeSlice<Name extends StoredSliceName>(
  sliceName: Name,
  text: string,
): DecodeResult<RootState[Name]> {
  const { version, schema } = STORED_FORMATS[sliceName];
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > version) return { failureReason: "newerVersion" };
    return { state: schema.parse(envelope.state) };
  } catch {
    return { failureReason: "corrupt" };
  }
}
