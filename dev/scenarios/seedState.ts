import { encodeSlice } from "../../src/store/persistence/sliceCodec";
import {
  getStorageKey,
  STORED_SLICE_NAMES,
  type StoredSliceName,
} from "../../src/store/persistence/storedSlices";
import { sliceReducers } from "../../src/store/sliceReducers";
import type { RootState } from "../../src/store/storeTypes";
import type { FakeServices } from "../fakes/createFakeServices";

export type StateSeed = { [Name in StoredSliceName]?: Partial<RootState[Name]> };

/** Stores the fields of `seed` over what is already stored, or over the initial state. */
export function seedState({ storage }: FakeServices, seed: StateSeed): void {
  for (const sliceName of STORED_SLICE_NAMES) {
    if (!seed[sliceName]) continue;
    const key = getStorageKey(sliceName);
    const storedText = storage.items.get(key);
    const state = storedText
      ? JSON.parse(storedText).state
      : sliceReducers[sliceName](undefined, { type: "init" });
    storage.items.set(key, encodeSlice(sliceName, { ...state, ...seed[sliceName] }));
  }
}
