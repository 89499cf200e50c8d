import { combineReducers, configureStore, type Reducer } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
import type { AppServices } from "../services/AppServices";
import { repairSessionEnding } from "./activeSession/sessionThunks";
import { startListeners } from "./listeners/startListeners";
import { persistSlice } from "./persistence/persistSlice";
import type { ReadFailure } from "./persistence/readSlice";
import { SliceStorage } from "./persistence/SliceStorage";
import type { StoredSliceName } from "./persistence/storedSlices";
import { sliceReducers } from "./sliceReducers";
import { writeSettled } from "./status/statusSlice";
import type { AppStore, RootState, ThunkServices } from "./storeTypes";

export type OpenStoreResult =
  | { status: "ready"; store: AppStore; close: () => void }
  | { status: "unreadable"; failures: ReadFailure[] };

/** Creates the store from stored state and starts its listeners, unless a key cannot be read. */
export async function openStore(services: AppServices): Promise<OpenStoreResult> {
  const sliceStorages: Pick<SliceStorage<never>, "readFailure" | "hasWriteFailed" | "flush">[] = [];

  function createStoredReducer<Name extends StoredSliceName>(
    sliceName: Name,
    reducer: Reducer<RootState[Name]>,
  ): Reducer<RootState[Name]> {
    const initialState = reducer(undefined, { type: "init" });
    const sliceStorage = new SliceStorage(sliceName, initialState, services.storage, reportWrites);
    sliceStorages.push(sliceStorage);
    return persistSlice(reducer, sliceStorage);
  }

  function reportWrites(): void {
    const hasUnsavedChanges = sliceStorages.some(({ hasWriteFailed }) => hasWriteFailed);
    if (hasUnsavedChanges === store.getState().status.hasUnsavedChanges) return;
    store.dispatch(writeSettled({ hasUnsavedChanges }));
  }

  async function saveState(): Promise<boolean> {
    await persistor.flush();
    await Promise.all(sliceStorages.map(sliceStorage => sliceStorage.flush()));
    return !store.getState().status.hasUnsavedChanges;
  }

  const reducer = combineReducers({
    ...sliceReducers,
    activeSession: createStoredReducer("activeSession", sliceReducers.activeSession),
    history: createStoredReducer("history", sliceReducers.history),
    lastSetup: createStoredReducer("lastSetup", sliceReducers.lastSetup),
    entitlement: createStoredReducer("entitlement", sliceReducers.entitlement),
    settings: createStoredReducer("settings", sliceReducers.settings),
    catalog: createStoredReducer("catalog", sliceReducers.catalog),
  });
  const extraArgument: ThunkServices = { ...services, saveState };
  const store: AppStore = configureStore({
    reducer,
    // Both development checks walk the whole history on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await rehydrateStore(store);

  const failures = sliceStorages.flatMap(({ readFailure }) => readFailure ?? []);
  if (failures.length > 0) return { status: "unreadable", failures };

  store.dispatch(repairSessionEnding());
  return { status: "ready", store, close: startListeners(store, services) };
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
