import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import type { StoreEntitlement } from "../../types/billing";
import { sessionEnded } from "../sharedActions";

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.string()),
  checkedAt: z.nullable(z.string()),
  /** Set by the first completed session. Deletion, reset and import never change it. */
  freeHikeUsed: z.boolean(),
  /** With `active` false, it means that a subscription has lapsed. */
  wasSubscribed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const initialState: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  checkedAt: null,
  freeHikeUsed: false,
  wasSubscribed: false,
};

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState,
  reducers: {
    entitlementReceived(
      state,
      { payload }: PayloadAction<StoreEntitlement & { checkedAt: string }>,
    ) {
      return { ...state, ...payload, wasSubscribed: state.wasSubscribed || payload.active };
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (payload.session.state === "completed") state.freeHikeUsed = true;
    }),
});

export const { entitlementReceived } = entitlementSlice.actions;
