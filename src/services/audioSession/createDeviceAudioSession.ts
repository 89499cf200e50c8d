import { createEmitter } from "../../helpers/createEmitter";
import { applyTimeout } from "../applyTimeout";
import type { AudioEvent } from "../sound/SoundPlayer";
import type { Spec } from "../specs/NativeAudioSession";
import type { AudioSession } from "./AudioSession";

/** No API reads silent mode, but in silent mode the 500 ms system sound completes at once. */
const MUTED_CLIP_MAX_MS = 100;
const SILENT_CHECK_TIMEOUT_MS = 1_500;

export function createDeviceAudioSession(native: Spec): AudioSession {
  const audioEvents = createEmitter<AudioEvent>();

  async function detectSilentMode(): Promise<boolean> {
    if (!(await native.isOutputBuiltInSpeaker())) return false;
    return (await native.playSilentClip()) < MUTED_CLIP_MAX_MS;
  }

  native.onOutputDisconnected(() => audioEvents.emit({ type: "outputDisconnected" }));
  native.onInterruptionBegan(() => audioEvents.emit({ type: "interruptionBegan" }));
  native.onInterruptionEnded(shouldResume =>
    audioEvents.emit({ type: "interruptionEnded", shouldResume }),
  );
  native.startEvents();

  return {
    activate: () => native.activate(),
    deactivate: () => native.deactivate(),
    async isSilentModeOn() {
      try {
        return await applyTimeout(detectSilentMode(), SILENT_CHECK_TIMEOUT_MS, "detectSilentMode");
      } catch (error) {
        console.warn(error);
        return false;
      }
    },
    subscribe: audioEvents.subscribe,
  };
}
