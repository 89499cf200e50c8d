import type { SoundId } from "../../types/sound";
import type { Unsubscribe } from "../../types/unsubscribe";

export type AudioEvent =
  | { type: "outputDisconnected" }
  | { type: "interruptionBegan" }
  | { type: "interruptionEnded"; shouldResume: boolean };

/** Plays one looping soundscape at a time, mixed with other apps' audio. */
export interface SoundPlayer {
  /** Fades `soundId` in, replacing the current sound. Rejects if its file cannot be loaded. */
  play(soundId: SoundId, volume: number): Promise<void>;
  /** Fades the current sound out and releases the audio session. */
  stop(): Promise<void>;
  /** `volume` is in the range 0 to 1. */
  setVolume(volume: number): void;
  /** Resolves false if the output is not the built-in speaker or the check times out. */
  isSilentModeOn(): Promise<boolean>;
  /** The sound has already stopped when `outputDisconnected` or `interruptionBegan` arrives. */
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}
