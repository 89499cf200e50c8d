import { getStorageKey, type StoredSliceName } from "../../src/store/persistence/storedSlices";
import type { TestServices } from "./testServices";

/** Returns a slice as it is stored, or undefined if it has never been written. */
export function readStoredSlice({ storage }: TestServices, sliceName: StoredSliceName) {
  const text = storage.items.get(getStorageKey(sliceName));
  return text === undefined ? undefined : JSON.parse(text).state;
}
