import Sound from "react-native-sound";
import type { SoundId } from "../../types/sound";
import type { CancelTimer, Clock } from "../clock/Clock";

const FADE_STEP_COUNT = 25;
export const FADE_IN_MS = 1000;
export const FADE_OUT_MS = 500;
const LOOP_FOREVER = -1;

/** One bundled file, loaded into a native player. */
export interface SoundLoop {
  /** Starts playback and fades in. */
  start(volume: number): void;
  setVolume(volume: number): void;
  /** Fades out, then calls `release`. */
  fadeOut(): void;
  /** Stops playback without a fade and frees the native player. */
  release(): void;
  /** Resolves after the native player has stopped. */
  released: Promise<void>;
}

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error: { message: string } | null) => {
      if (error) reject(new Error(`Cannot load fileName=${fileName}: ${error.message}`));
      else resolve(sound);
    });
  });
}

/** react-native-sound has no fades. They step on `clock`, whose timers fire in the background. */
export async function loadSoundLoop(soundId: SoundId, clock: Clock): Promise<SoundLoop> {
  const sound = await loadSound(`${soundId}.wav`);
  let volume = 0;
  let fadeStep = 0;
  let cancelFade: CancelTimer | undefined;
  let resolveReleased: () => void;
  const released = new Promise<void>(resolve => (resolveReleased = resolve));

  function setVolume(newVolume: number) {
    volume = newVolume;
    sound.setVolume((volume * fadeStep) / FADE_STEP_COUNT);
  }

  function fadeTo(targetStep: number, fadeMs: number, onEnd?: () => void) {
    cancelFade?.();
    if (fadeStep === targetStep) {
      onEnd?.();
      return;
    }
    cancelFade = clock.startTimer(() => {
      fadeStep += Math.sign(targetStep - fadeStep);
      setVolume(volume);
      fadeTo(targetStep, fadeMs, onEnd);
    }, fadeMs / FADE_STEP_COUNT);
  }

  function release() {
    cancelFade?.();
    sound.stop(resolveReleased).release();
  }

  return {
    start(startVolume) {
      setVolume(startVolume);
      sound.setNumberOfLoops(LOOP_FOREVER).play();
      fadeTo(FADE_STEP_COUNT, FADE_IN_MS);
    },
    setVolume,
    fadeOut: () => fadeTo(0, FADE_OUT_MS, release),
    release,
    released,
  };
}
