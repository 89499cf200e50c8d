import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Never stored: no entitlement request outlives the process. */
interface PurchaseState {
  /** The time of the latest verified purchase or restore. */
  verifiedAtMs: number | null;
}

const initialState: PurchaseState = { verifiedAtMs: null };

export const purchaseSlice = createSlice({
  name: "purchase",
  initialState,
  reducers: {
    purchaseVerified(state, { payload }: PayloadAction<{ nowMs: number }>) {
      state.verifiedAtMs = payload.nowMs;
    },
  },
});

export const { purchaseVerified } = purchaseSlice.actions;
