import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { hasSelectedItems } from "../../domain/shield/shieldAvailability";
import { shieldStatusChanged } from "../device/deviceSlice";

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  reduceMotion: z.enum(["system", "on", "off"]),
  appearance: z.enum(["system", "light", "dark"]),
  keepAwake: z.boolean(),
  /** Whether Screen Time access was last seen approved, with apps chosen. */
  shieldWasApproved: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  onboarded: false,
  reduceMotion: "system",
  appearance: "system",
  keepAwake: false,
  shieldWasApproved: false,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    onboardingFinished(state) {
      state.onboarded = true;
    },
    reduceMotionChanged(state, { payload }: PayloadAction<Settings["reduceMotion"]>) {
      state.reduceMotion = payload;
    },
    appearanceChanged(state, { payload }: PayloadAction<Settings["appearance"]>) {
      state.appearance = payload;
    },
    keepAwakeChanged(state, { payload }: PayloadAction<boolean>) {
      state.keepAwake = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(shieldStatusChanged, (state, { payload }) => {
      if (payload.authorization !== "approved") return;
      // With no selection, the next launch cannot confirm the approval and must not call it revoked.
      state.shieldWasApproved = hasSelectedItems(payload.selection);
    }),
});

export const { onboardingFinished, reduceMotionChanged, appearanceChanged, keepAwakeChanged } =
  settingsSlice.actions;
