import { createEmitter } from "../../helpers/createEmitter";
import type { SoundId } from "../../types/sound";
import type { AudioSession } from "../audioSession/AudioSession";
import type { Clock } from "../clock/Clock";
import { loadSoundLoop, type SoundLoop } from "./loadSoundLoop";
import type { AudioEvent, SoundPlayer } from "./SoundPlayer";

export function createDeviceSoundPlayer(audioSession: AudioSession, clock: Clock): SoundPlayer {
  const audioEvents = createEmitter<AudioEvent>();
  /** The current loop and those that are fading out. */
  const loops = new Set<SoundLoop>();
  let currentLoop: SoundLoop | null = null;
  let currentSoundId: SoundId | null = null;
  let volume = 1;
  let isSessionActive = false;
  let latestRequestId = 0;
  let queueTail: Promise<unknown> = Promise.resolve();

  /**
   * Runs `request` after all earlier ones, so that activation, loading and deactivation never
   * overlap. A request is superseded as soon as a later one is enqueued.
   */
  function enqueueRequest(request: (isSuperseded: () => boolean) => Promise<void>): Promise<void> {
    const requestId = ++latestRequestId;
    const result = queueTail.then(() => request(() => requestId !== latestRequestId));
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function fadeOutCurrentLoop() {
    currentLoop?.fadeOut();
    currentLoop = null;
    currentSoundId = null;
  }

  async function startLoop(soundId: SoundId, isSuperseded: () => boolean) {
    if (isSuperseded()) return;
    // Loading prepares the audio hardware, which stops other apps' audio unless the category is set.
    await audioSession.activate();
    isSessionActive = true;
    const loop = await loadSoundLoop(soundId, clock);
    loops.add(loop);
    void loop.released.then(() => loops.delete(loop));
    if (isSuperseded()) {
      loop.release();
      return;
    }
    currentLoop = loop;
    currentSoundId = soundId;
    loop.start(volume);
  }

  async function deactivateSession(isSuperseded: () => boolean) {
    // iOS reports an error if the session is deactivated while a player is running.
    await Promise.all([...loops].map(loop => loop.released));
    if (isSuperseded() || !isSessionActive) return;
    isSessionActive = false;
    await audioSession.deactivate();
  }

  function setVolume(newVolume: number) {
    volume = newVolume;
    currentLoop?.setVolume(volume);
  }

  async function play(soundId: SoundId, startVolume: number) {
    setVolume(startVolume);
    if (soundId === currentSoundId) return;
    fadeOutCurrentLoop();
    await enqueueRequest(async isSuperseded => {
      try {
        await startLoop(soundId, isSuperseded);
      } catch (error) {
        await deactivateSession(isSuperseded);
        throw error;
      }
    });
  }

  function stop() {
    fadeOutCurrentLoop();
    return enqueueRequest(deactivateSession);
  }

  audioSession.subscribe(event => {
    if (event.type === "interruptionBegan") {
      // iOS has deactivated the session.
      isSessionActive = false;
    }
    if (event.type !== "interruptionEnded") {
      stop().catch(console.warn);
      // A fade would be audible on the speaker.
      loops.forEach(loop => loop.release());
    }
    audioEvents.emit(event);
  });

  return {
    play,
    stop,
    setVolume,
    isSilentModeOn: () => audioSession.isSilentModeOn(),
    subscribe: audioEvents.subscribe,
  };
}
