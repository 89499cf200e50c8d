import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type {
  HoldReason,
  PlaybackRequest,
  Preview,
  StartFailure,
} from "../../domain/sound/playback";
import type { SoundId } from "../../types/sound";
import { sessionResumed, sessionStarted } from "../activeSession/activeSessionSlice";
import { soundEnabledChanged, soundSelected } from "../lastSetup/lastSetupSlice";
import { sessionEnded } from "../sharedActions";

interface SoundState {
  preview: Preview | null;
  holdReason: HoldReason | null;
  /** Set by "Play anyway". */
  isSilentModeOverridden: boolean;
}

const initialState: SoundState = { preview: null, holdReason: null, isSilentModeOverridden: false };

/** A disconnection stays held until the user asks for sound, which would now use the speaker. */
function releaseRetryableHold(state: SoundState): void {
  if (state.holdReason !== "outputDisconnected") state.holdReason = null;
}

export const soundSlice = createSlice({
  name: "sound",
  initialState,
  reducers: {
    previewRequested(state, action: PayloadAction<SoundId>) {
      state.preview = { soundId: action.payload, status: "starting" };
    },
    previewStarted(state) {
      if (state.preview) state.preview.status = "playing";
    },
    previewStopped(state) {
      state.preview = null;
    },
    playbackFailed(state, action: PayloadAction<PlaybackRequest & { reason: StartFailure }>) {
      const { source, soundId, reason } = action.payload;
      if (source === "preview") state.preview = { soundId, status: reason };
      else state.holdReason = reason;
    },
    soundHeld(state, action: PayloadAction<HoldReason>) {
      state.holdReason = action.payload;
    },
    holdReleased(state) {
      state.holdReason = null;
    },
    silentModeOverridden(state) {
      state.isSilentModeOverridden = true;
      if (state.holdReason === "silentMode") state.holdReason = null;
      if (state.preview?.status === "silentMode") state.preview.status = "starting";
    },
    soundStateReset: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => initialState)
      .addCase(sessionEnded, () => initialState)
      .addCase(sessionResumed, releaseRetryableHold)
      .addCase(soundSelected, (state, action) => {
        if (state.preview?.soundId !== action.payload) state.preview = null;
        releaseRetryableHold(state);
      })
      .addCase(soundEnabledChanged, state => {
        state.preview = null;
        state.holdReason = null;
      }),
});

export const {
  previewRequested,
  previewStarted,
  previewStopped,
  playbackFailed,
  soundHeld,
  holdReleased,
  silentModeOverridden,
  soundStateReset,
} = soundSlice.actions;
