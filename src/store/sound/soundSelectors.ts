import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { getPlaybackRequest } from "../../domain/sound/playback";
import type { SoundId } from "../../types/sound";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import type { RootState } from "../storeTypes";

export const selectPreview = (state: RootState) => state.sound.preview;

export const selectHoldReason = (state: RootState) => state.sound.holdReason;

/** Returns the chosen sound while a session is running with sound enabled, otherwise null. */
export function selectSessionSoundId(state: RootState): SoundId | null {
  const { soundId, soundEnabled } = state.lastSetup;
  return soundEnabled && selectActiveSession(state)?.state === "running" ? soundId : null;
}

export function selectIsSessionInProgress(state: RootState): boolean {
  const sessionState = selectActiveSession(state)?.state;
  return sessionState === "running" || sessionState === "paused";
}

/** Keeps its reference until `soundId` or `source` changes. */
export const selectPlaybackRequest = createSelector(
  [selectPreview, selectSessionSoundId, selectHoldReason],
  (preview, sessionSoundId, holdReason) =>
    getPlaybackRequest({ preview, sessionSoundId, holdReason }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
