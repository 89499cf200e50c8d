import type { Reducer } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import type { RootState } from "../storeTypes";
import type { SliceStorage } from "./SliceStorage";
import type { StoredSliceName } from "./storedSlices";

/** Wraps `reducer` in redux-persist, with all reads and writes going through `sliceStorage`. */
export function persistSlice<Name extends StoredSliceName>(
  reducer: Reducer<RootState[Name]>,
  sliceStorage: SliceStorage<Name>,
): Reducer<RootState[Name]> {
  const config = {
    key: sliceStorage.sliceName,
    // After its default timeout of 5 s, redux-persist would continue with the initial state.
    timeout: 0,
    // SliceStorage encodes a slice once; the default encodes each field and then the whole.
    serialize: false,
    deserialize: false,
    blacklist: ["_persist"],
    storage: {
      getItem: () => sliceStorage.read(),
      setItem: (_key: string, state: RootState[Name]) => sliceStorage.write({ ...state }),
      removeItem: () => Promise.reject(new Error(`${sliceStorage.sliceName} must not be purged`)),
    },
  };
  // redux-persist adds a `_persist` field to the slice, which the rest of the app does not use.
  return persistReducer(config, reducer) as unknown as Reducer<RootState[Name]>;
}
