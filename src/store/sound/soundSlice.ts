import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type {
  HoldReason,
  PlaybackRequest,
  Preview,
  StartFailure,
} from "../../domain/sound/playback";
import type { SoundId } from "../../types/sound";

interface SoundState {
  preview: Preview | null;
  holdReason: HoldReason | null;
  /** Set by "Play anyway". */
  isSilentModeOverridden: boolean;
}

const initialState: SoundState = { preview: null, holdReason: null, isSilentModeOverridden: false };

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
      // After a disconnection only the user restarts the sound, since it would use the speaker.
      if (state.holdReason !== "outputDisconnected") state.holdReason = action.payload;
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
