import Sound from "react-native-sound";
import { FakeClock } from "../../../dev/fakes/FakeClock";
import { createEmitter } from "../../helpers/createEmitter";
import { createDeviceSoundPlayer } from "./createDeviceSoundPlayer";
import { FADE_IN_MS, FADE_OUT_MS } from "./loadSoundLoop";

jest.mock("react-native-sound", () => {
  /** Follows the library's source: calls are ignored unless the sound is loaded. */
  return class MockSound {
    static MAIN_BUNDLE = "/bundle";
    static instances = [];
    isLoaded = false;
    isPlaying = false;
    volume = 1;
    loopCount = 0;

    constructor(fileName, basePath, onLoad) {
      this.filePath = `${basePath}/${fileName}`;
      this.finishLoading = (error = null) => {
        this.isLoaded = error === null;
        onLoad(error);
      };
      MockSound.instances.push(this);
    }

    applyIfLoaded(changes) {
      return this.isLoaded ? Object.assign(this, changes) : this;
    }

    play = () => this.applyIfLoaded({ isPlaying: true });
    setVolume = volume => this.applyIfLoaded({ volume });
    setNumberOfLoops = loopCount => this.applyIfLoaded({ loopCount });
    release = () => this.applyIfLoaded({ isPlaying: false, isLoaded: false });
    stop = onStop => {
      if (this.isLoaded) void Promise.resolve().then(onStop);
      return this.applyIfLoaded({ isPlaying: false });
    };
  };
});

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const getPlayingPaths = () =>
  Sound.instances.filter(sound => sound.isPlaying).map(sound => sound.filePath);

function createPlayer() {
  Sound.instances.length = 0;
  const clock = new FakeClock(0);
  const audioEvents = createEmitter();
  const audioSession = {
    activate: jest.fn(async () => {}),
    deactivate: jest.fn(async () => {}),
    isSilentModeOn: async () => false,
    subscribe: audioEvents.subscribe,
  };
  const player = createDeviceSoundPlayer(audioSession, clock);

  async function advanceTime(durationMs) {
    clock.advance(durationMs);
    await flushPromises();
  }

  /** Calls `play`, and returns its result and the sound that is still loading. */
  async function requestSound(soundId, volume = 0.8) {
    const result = player.play(soundId, volume);
    await flushPromises();
    return { result, sound: Sound.instances.at(-1) };
  }

  async function startSound(soundId, volume) {
    const { result, sound } = await requestSound(soundId, volume);
    sound.finishLoading();
    await result;
    return sound;
  }

  async function startFadedInSound(soundId, volume) {
    const sound = await startSound(soundId, volume);
    await advanceTime(FADE_IN_MS);
    return sound;
  }

  const emitEvent = audioEvents.emit;
  const actions = { advanceTime, emitEvent, requestSound, startSound, startFadedInSound };
  return { player, audioSession, ...actions };
}

describe("play", () => {
  it("loops the bundled file indefinitely", async () => {
    const sound = await createPlayer().startSound("rain");

    expect(sound).toMatchObject({ filePath: "/bundle/rain.wav", isPlaying: true, loopCount: -1 });
  });

  it("activates the mixing audio session before it loads a file", async () => {
    const { audioSession, requestSound } = createPlayer();
    audioSession.activate.mockReturnValue(new Promise(() => {}));

    await requestSound("rain");

    expect(audioSession.activate).toHaveBeenCalledTimes(1);
    expect(Sound.instances).toHaveLength(0);
  });

  it("fades in from 0 to the volume", async () => {
    const { advanceTime, startSound } = createPlayer();
    const sound = await startSound("rain", 0.5);
    expect(sound.volume).toBe(0);

    await advanceTime(0.4 * FADE_IN_MS);
    expect(sound.volume).toBeCloseTo(0.2);

    await advanceTime(FADE_IN_MS);
    expect(sound.volume).toBe(0.5);
  });

  it("ends a fade-in at a volume that was set during it", async () => {
    const { player, advanceTime, startSound } = createPlayer();
    const sound = await startSound("rain", 0.5);

    player.setVolume(0.25);
    await advanceTime(FADE_IN_MS);

    expect(sound.volume).toBe(0.25);
  });

  it("cross-fades to another sound without deactivating the session", async () => {
    const { audioSession, advanceTime, startSound, startFadedInSound } = createPlayer();
    await startFadedInSound("rain");

    await startSound("forest");
    expect(getPlayingPaths()).toEqual(["/bundle/rain.wav", "/bundle/forest.wav"]);

    await advanceTime(FADE_OUT_MS);
    expect(getPlayingPaths()).toEqual(["/bundle/forest.wav"]);
    expect(audioSession.deactivate).not.toHaveBeenCalled();
  });

  it("does not restart the sound that is playing", async () => {
    const { player, startFadedInSound } = createPlayer();
    await startFadedInSound("rain");

    await player.play("rain", 0.8);

    expect(Sound.instances).toHaveLength(1);
  });

  it("rejects and deactivates the session if the file cannot be loaded", async () => {
    const { audioSession, requestSound } = createPlayer();
    const { result, sound } = await requestSound("rain");

    sound.finishLoading({ message: "No such file" });

    await expect(result).rejects.toThrow("Cannot load fileName=rain.wav: No such file");
    expect(audioSession.deactivate).toHaveBeenCalledTimes(1);
  });

  it("works again after the session could not be activated", async () => {
    const { player, audioSession, startSound } = createPlayer();
    audioSession.activate.mockRejectedValueOnce(new Error("insufficientPriority"));
    await expect(player.play("rain", 1)).rejects.toThrow("insufficientPriority");

    await startSound("rain");

    expect(getPlayingPaths()).toEqual(["/bundle/rain.wav"]);
  });
});

describe("stop", () => {
  it("fades out, then releases the sound and deactivates the session", async () => {
    const { player, audioSession, advanceTime, startFadedInSound } = createPlayer();
    const sound = await startFadedInSound("rain", 0.5);

    void player.stop();
    await advanceTime(0.6 * FADE_OUT_MS);
    expect(sound.volume).toBeCloseTo(0.2);
    expect(audioSession.deactivate).not.toHaveBeenCalled();

    await advanceTime(FADE_OUT_MS);
    expect(sound).toMatchObject({ isPlaying: false, isLoaded: false });
    expect(audioSession.deactivate).toHaveBeenCalledTimes(1);
  });

  it("leaves the audio session alone if nothing has played", async () => {
    const { player, audioSession } = createPlayer();

    await player.stop();

    expect(audioSession.deactivate).not.toHaveBeenCalled();
  });
});

describe("overlapping requests", () => {
  it("releases a sound that finishes loading after stop", async () => {
    const { player, audioSession, requestSound } = createPlayer();
    const { sound } = await requestSound("rain");

    const stopped = player.stop();
    sound.finishLoading();
    await stopped;

    expect(sound).toMatchObject({ isPlaying: false, isLoaded: false });
    expect(audioSession.deactivate).toHaveBeenCalledTimes(1);
  });

  it("plays only the last of several sounds", async () => {
    const { player, requestSound } = createPlayer();
    const { sound } = await requestSound("rain");

    void player.play("forest", 1);
    void player.play("campfire", 1);
    sound.finishLoading();
    await flushPromises();
    Sound.instances.at(-1).finishLoading();
    await flushPromises();

    expect(getPlayingPaths()).toEqual(["/bundle/campfire.wav"]);
  });

  it("keeps the session active if play follows stop during the fade-out", async () => {
    const { player, audioSession, advanceTime, startFadedInSound } = createPlayer();
    await startFadedInSound("rain");

    void player.stop();
    void player.play("rain", 1);
    await advanceTime(FADE_OUT_MS);
    Sound.instances.at(-1).finishLoading();
    await advanceTime(FADE_IN_MS);

    expect(getPlayingPaths()).toEqual(["/bundle/rain.wav"]);
    expect(audioSession.deactivate).not.toHaveBeenCalled();
  });
});

describe.each(["outputDisconnected", "interruptionBegan"])("%s", type => {
  it("stops all sounds without a fade before listeners are called", async () => {
    const { player, emitEvent, startSound, startFadedInSound } = createPlayer();
    await startFadedInSound("rain");
    await startSound("forest");
    const listener = jest.fn(getPlayingPaths);
    player.subscribe(listener);

    emitEvent({ type });

    expect(listener).toHaveBeenCalledWith({ type });
    expect(listener).toHaveReturnedWith([]);
  });

  it("cancels a sound that is loading", async () => {
    const { emitEvent, requestSound } = createPlayer();
    const { result, sound } = await requestSound("rain");

    emitEvent({ type });
    sound.finishLoading();
    await result;

    expect(getPlayingPaths()).toEqual([]);
  });
});

it("does not deactivate a session that an interruption has deactivated", async () => {
  const { player, audioSession, emitEvent, startFadedInSound } = createPlayer();
  await startFadedInSound("rain");

  emitEvent({ type: "interruptionBegan" });
  await player.stop();

  expect(audioSession.deactivate).not.toHaveBeenCalled();
});
