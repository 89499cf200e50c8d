import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CatalogFailure } from "../../types/catalog";

export interface CatalogRequest {
  isPending: boolean;
  /** The failure of the most recent request; null while a request is pending. */
  failure: CatalogFailure | null;
}

interface CatalogRequestsState {
  parks: CatalogRequest;
  trailsByParkId: Record<string, CatalogRequest>;
}

export const IDLE_REQUEST: CatalogRequest = { isPending: false, failure: null };
const PENDING_REQUEST: CatalogRequest = { isPending: true, failure: null };

const initialState: CatalogRequestsState = { parks: IDLE_REQUEST, trailsByParkId: {} };

export const catalogRequestsSlice = createSlice({
  name: "catalogRequests",
  initialState,
  reducers: {
    parksRequested(state) {
      state.parks = PENDING_REQUEST;
    },
    parksRequestSettled(state, { payload }: PayloadAction<{ failure: CatalogFailure | null }>) {
      state.parks = { isPending: false, failure: payload.failure };
    },
    trailsRequested(state, { payload }: PayloadAction<{ parkId: string }>) {
      state.trailsByParkId[payload.parkId] = PENDING_REQUEST;
    },
    trailsRequestSettled(
      state,
      { payload }: PayloadAction<{ parkId: string; failure: CatalogFailure | null }>,
    ) {
      state.trailsByParkId[payload.parkId] = { isPending: false, failure: payload.failure };
    },
  },
});

export const { parksRequested, parksRequestSettled, trailsRequested, trailsRequestSettled } =
  catalogRequestsSlice.actions;
