import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { plannedMinSchema } from "../../types/session";
import { soundIdSchema, type SoundId } from "../../types/sound";
import { trailSnapshotSchema, type TrailSnapshot } from "../../types/trail";
import { progressReset } from "../sharedActions";

export const lastSetupSchema = z.object({
  /** As typed: it is trimmed and validated at Start. */
  intention: z.string(),
  trail: z.nullable(trailSnapshotSchema),
  plannedMin: plannedMinSchema,
  soundId: soundIdSchema,
  soundEnabled: z.boolean(),
  volume: z.number().check(z.gte(0), z.lte(1)),
  shieldOn: z.boolean(),
});

const initialState: z.infer<typeof lastSetupSchema> = {
  intention: "",
  trail: null,
  plannedMin: 25,
  soundId: "forest",
  soundEnabled: true,
  volume: 0.6,
  shieldOn: false,
};

export const lastSetupSlice = createSlice({
  name: "lastSetup",
  initialState,
  reducers: {
    intentionChanged(state, { payload }: PayloadAction<string>) {
      state.intention = payload;
    },
    trailSelected(state, { payload }: PayloadAction<TrailSnapshot>) {
      state.trail = payload;
    },
    durationSelected(state, { payload: plannedMin }: PayloadAction<number>) {
      state.plannedMin = plannedMin;
    },
    soundSelected(state, { payload }: PayloadAction<SoundId>) {
      state.soundId = payload;
      state.soundEnabled = true;
    },
    soundEnabledChanged(state, { payload }: PayloadAction<boolean>) {
      state.soundEnabled = payload;
    },
    volumeChanged(state, { payload: volume }: PayloadAction<number>) {
      state.volume = Math.min(Math.max(volume, 0), 1);
    },
    shieldOnChanged(state, { payload }: PayloadAction<boolean>) {
      state.shieldOn = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(progressReset, state => {
      state.intention = "";
      state.trail = null;
    }),
});

export const {
  intentionChanged,
  trailSelected,
  durationSelected,
  soundSelected,
  soundEnabledChanged,
  volumeChanged,
  shieldOnChanged,
} = lastSetupSlice.actions;
