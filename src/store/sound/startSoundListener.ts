import { PREVIEW_DURATION_MS, type PlaybackRequest } from "../../domain/sound/playback";
import type { AppServices } from "../../services/AppServices";
import type { CancelTimer } from "../../services/clock/Clock";
import type { AudioEvent } from "../../services/sound/SoundPlayer";
import type { Unsubscribe } from "../../types/unsubscribe";
import { observeSelector } from "../listeners/observeSelector";
import type { AppStore } from "../storeTypes";
import {
  selectHoldReason,
  selectPlaybackRequest,
  selectPreview,
  selectSessionSoundId,
} from "./soundSelectors";
import {
  holdReleased,
  playbackFailed,
  previewStarted,
  previewStopped,
  soundHeld,
} from "./soundSlice";

/** Keeps `soundPlayer` in line with `selectPlaybackRequest`, and stores the audio events. */
export function startSoundListener(store: AppStore, services: AppServices): Unsubscribe {
  const { clock, soundPlayer, system } = services;
  const { dispatch, getState } = store;
  let latestRequestId = 0;
  let cancelPreviewTimer: CancelTimer | undefined;

  async function isBlockedBySilentMode(): Promise<boolean> {
    // The check plays a system sound, which is reliable in the foreground only.
    if (getState().sound.isSilentModeOverridden || system.getActivity() === "background") {
      return false;
    }
    return soundPlayer.isSilentModeOn();
  }

  async function startPlayback(request: PlaybackRequest, isSuperseded: () => boolean) {
    const isBlocked = await isBlockedBySilentMode();
    if (isSuperseded()) return;
    if (isBlocked) {
      dispatch(playbackFailed({ ...request, reason: "silentMode" }));
      return;
    }
    await soundPlayer.play(request.soundId, getState().lastSetup.volume);
    if (request.source === "preview" && !isSuperseded()) {
      cancelPreviewTimer = clock.startTimer(() => dispatch(previewStopped()), PREVIEW_DURATION_MS);
      dispatch(previewStarted());
    }
  }

  function applyRequest(request: PlaybackRequest | null) {
    const requestId = ++latestRequestId;
    const isSuperseded = () => requestId !== latestRequestId;
    cancelPreviewTimer?.();
    if (!request) {
      soundPlayer.stop().catch(console.warn);
      return;
    }
    startPlayback(request, isSuperseded).catch(() => {
      if (!isSuperseded()) dispatch(playbackFailed({ ...request, reason: "loadFailure" }));
    });
  }

  function handleAudioEvent(event: AudioEvent) {
    const holdReason = selectHoldReason(getState());
    if (event.type === "interruptionEnded") {
      if (event.shouldResume && holdReason === "interruption") dispatch(holdReleased());
      return;
    }
    // The hold comes first: stopping a preview would otherwise restart the session's sound.
    if (selectSessionSoundId(getState())) {
      if (event.type === "outputDisconnected") dispatch(soundHeld("outputDisconnected"));
      else if (!holdReason) dispatch(soundHeld("interruption"));
    }
    if (selectPreview(getState())) dispatch(previewStopped());
  }

  /** The switch may have moved while the app was not active. */
  async function recheckSilentMode() {
    if (!selectSessionSoundId(getState())) return;
    const isBlocked = await isBlockedBySilentMode();
    const state = getState();
    if (isBlocked && !state.sound.isSilentModeOverridden) {
      if (selectPlaybackRequest(state)?.source === "session") dispatch(soundHeld("silentMode"));
    } else if (selectHoldReason(state) === "silentMode") {
      dispatch(holdReleased());
    }
  }

  const unsubscribers = [
    observeSelector(store, selectPlaybackRequest, applyRequest),
    observeSelector(
      store,
      state => state.lastSetup.volume,
      volume => soundPlayer.setVolume(volume),
    ),
    soundPlayer.subscribe(handleAudioEvent),
    system.subscribeToActivity(activity => {
      if (activity === "active") recheckSilentMode().catch(console.warn);
    }),
  ];

  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    applyRequest(null);
  };
}
