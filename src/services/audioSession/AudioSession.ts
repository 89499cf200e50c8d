import type { Unsubscribe } from "../../types/unsubscribe";
import type { AudioEvent } from "../sound/SoundPlayer";

/** The app's `AVAudioSession`: playback category, mixed with other apps' audio. */
export interface AudioSession {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
  /** Resolves false if the output is not the built-in speaker or the check times out. */
  isSilentModeOn(): Promise<boolean>;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}
