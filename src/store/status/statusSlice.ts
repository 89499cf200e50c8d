import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SessionServiceName = "shield" | "liveActivity" | "notifier";

/** Work in flight and failures to show. Never stored. */
interface StatusState {
  isStarting: boolean;
  hasUnsavedChanges: boolean;
  hasFailed: Record<SessionServiceName, boolean>;
}

const initialState: StatusState = {
  isStarting: false,
  hasUnsavedChanges: false,
  hasFailed: { shield: false, liveActivity: false, notifier: false },
};

export const statusSlice = createSlice({
  name: "status",
  initialState,
  reducers: {
    startRequested(state) {
      state.isStarting = true;
    },
    startSettled(state) {
      state.isStarting = false;
    },
    writeSettled(state, { payload }: PayloadAction<{ hasUnsavedChanges: boolean }>) {
      state.hasUnsavedChanges = payload.hasUnsavedChanges;
    },
    serviceFailed(state, { payload: serviceName }: PayloadAction<SessionServiceName>) {
      state.hasFailed[serviceName] = true;
    },
    serviceRecovered(state, { payload: serviceName }: PayloadAction<SessionServiceName>) {
      state.hasFailed[serviceName] = false;
    },
  },
});

export const { startRequested, startSettled, writeSettled, serviceFailed, serviceRecovered } =
  statusSlice.actions;
