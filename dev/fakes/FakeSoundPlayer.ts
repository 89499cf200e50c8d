import { createEmitter } from "../../src/helpers/createEmitter";
import type { AudioEvent, SoundPlayer } from "../../src/services/sound/SoundPlayer";
import type { SoundId } from "../../src/types/sound";
import type { Unsubscribe } from "../../src/types/unsubscribe";
import { ObservableFake } from "./ObservableFake";

interface FakeSoundPlayerState {
  playingSoundId: SoundId | null;
  volume: number;
  isSilentMode: boolean;
  failsToLoad: boolean;
}

export class FakeSoundPlayer extends ObservableFake<FakeSoundPlayerState> implements SoundPlayer {
  private readonly audioEvents = createEmitter<AudioEvent>();

  constructor() {
    super({ playingSoundId: null, volume: 1, isSilentMode: false, failsToLoad: false });
  }

  async play(soundId: SoundId, volume: number): Promise<void> {
    if (this.state.failsToLoad) {
      this.setState({ playingSoundId: null });
      throw new Error(`Cannot load soundId=${soundId}: failsToLoad is true`);
    }
    this.setState({ playingSoundId: soundId, volume });
  }

  async stop(): Promise<void> {
    this.setState({ playingSoundId: null });
  }

  setVolume(volume: number): void {
    this.setState({ volume });
  }

  async isSilentModeOn(): Promise<boolean> {
    return this.state.isSilentMode;
  }

  subscribe(listener: (event: AudioEvent) => void): Unsubscribe {
    return this.audioEvents.subscribe(listener);
  }

  /** Simulates an event of the iOS audio session. */
  emit(event: AudioEvent): void {
    if (event.type !== "interruptionEnded") {
      this.setState({ playingSoundId: null });
    }
    this.audioEvents.emit(event);
  }
}
