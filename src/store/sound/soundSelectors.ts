import { getPlaybackRequest, type PlaybackRequest } from "../../domain/sound/playback";
import type { SoundId } from "../../types/sound";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import type { RootState } from "../storeTypes";

export const selectPreview = (state: RootState) => state.sound.preview;

export const selectHoldReason = (state: RootState) => state.sound.holdReason;

/** Returns null if sound is switched off. */
export function selectEnabledSoundId({ lastSetup }: RootState): SoundId | null {
  return lastSetup.soundEnabled ? lastSetup.soundId : null;
}

/** Returns null unless a session is running with sound enabled. */
export function selectSessionSoundId(state: RootState): SoundId | null {
  return selectActiveSession(state)?.state === "running" ? selectEnabledSoundId(state) : null;
}

/** Compare the result with `shallowEqual`. */
export function selectPlaybackRequest(state: RootState): PlaybackRequest | null {
  return getPlaybackRequest({
    preview: selectPreview(state),
    sessionSoundId: selectSessionSoundId(state),
    holdReason: selectHoldReason(state),
  });
}
