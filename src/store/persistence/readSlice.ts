import type { KeyValueStorage } from "../../services/storage/KeyValueStorage";
import type { RootState } from "../storeTypes";
import { decodeSlice, type DecodeResult } from "./sliceCodec";
import { getStorageKey, type StoredSliceName } from "./storedSlices";

type ReadResult<State> = DecodeResult<State> | { status: "missing" } | { status: "unavailable" };

export type UserSliceName = Exclude<StoredSliceName, "catalog">;

export interface CorruptSlice {
  sliceName: UserSliceName;
  status: "corrupt";
  text: string;
}

export type ReadFailure =
  CorruptSlice | { sliceName: UserSliceName; status: "newerVersion" | "unavailable" };

/** Reads and decodes the key of `sliceName`. It never rejects. */
export function readSlice<Name extends StoredSliceName>(
  storage: KeyValueStorage,
  sliceName: Name,
): Promise<ReadResult<RootState[Name]>> {
  return storage.getItem(getStorageKey(sliceName)).then(
    text => (text === null ? { status: "missing" } : decodeSlice(sliceName, text)),
    () => ({ status: "unavailable" }),
  );
}
