import type { SoundId } from "../../src/types/sound";
import { FakeSoundPlayer } from "../fakes/FakeSoundPlayer";

/** Time constant of the exponential fades, which are inaudible after FADE_OUT_SEC. */
const FADE_TIME_CONSTANT_SEC = 0.15;
const FADE_OUT_SEC = 1;
const FILE_SAMPLE_RATE_HZ = 24_000;

interface Loop {
  source: AudioBufferSourceNode;
  gainNode: GainNode;
}

/** Makes the fake's state audible by looping the app's WAV files with Web Audio. */
export class BrowserSoundPlayer extends FakeSoundPlayer {
  // At any other rate, decoding resamples a file and so alters the samples at its loop boundary.
  private readonly context = new AudioContext({ sampleRate: FILE_SAMPLE_RATE_HZ });
  private readonly buffers = new Map<SoundId, AudioBuffer>();
  private loop: Loop | null = null;
  private latestRequestId = 0;

  constructor() {
    super();
    this.observe(() => this.applyState());
    // The autoplay policy keeps the context suspended until the first gesture after a page load.
    for (const eventName of ["pointerup", "keydown"]) {
      window.addEventListener(eventName, () => void this.context.resume(), { capture: true });
    }
  }

  override async play(soundId: SoundId, volume: number): Promise<void> {
    const requestId = ++this.latestRequestId;
    this.setVolume(volume);
    await this.loadBuffer(soundId);
    if (requestId === this.latestRequestId) {
      await super.play(soundId, this.state.volume);
    }
  }

  override stop(): Promise<void> {
    this.latestRequestId++;
    return super.stop();
  }

  private async loadBuffer(soundId: SoundId): Promise<void> {
    if (this.buffers.has(soundId)) return;
    const response = await fetch(`/sounds/${soundId}.wav`);
    if (!response.ok) {
      throw new Error(`Cannot load soundId=${soundId}: HTTP status ${response.status}`);
    }
    this.buffers.set(soundId, await this.context.decodeAudioData(await response.arrayBuffer()));
  }

  private applyState(): void {
    const { playingSoundId, volume } = this.state;
    const buffer = playingSoundId && this.buffers.get(playingSoundId);
    if (this.loop && this.loop.source.buffer !== buffer) {
      this.fadeLoop(this.loop, 0);
      this.loop.source.stop(this.context.currentTime + FADE_OUT_SEC);
      this.loop = null;
    }
    if (buffer) {
      this.loop ??= this.startLoop(buffer);
      this.fadeLoop(this.loop, volume);
    }
  }

  private startLoop(buffer: AudioBuffer): Loop {
    const source = new AudioBufferSourceNode(this.context, { buffer, loop: true });
    const gainNode = new GainNode(this.context, { gain: 0 });
    source.connect(gainNode).connect(this.context.destination);
    source.start();
    return { source, gainNode };
  }

  private fadeLoop({ gainNode }: Loop, gain: number): void {
    gainNode.gain.setTargetAtTime(gain, this.context.currentTime, FADE_TIME_CONSTANT_SEC);
  }
}
