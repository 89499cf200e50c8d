import { openTestStore } from "../../../test/support/openTestStore";
import { flushAsyncWork, MINUTE_MS } from "../../../test/support/testServices";
import { PREVIEW_DURATION_MS } from "../../domain/sound/playback";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import {
  abandonSession,
  dismissRecap,
  pauseSession,
  resumeSession,
} from "../activeSession/sessionThunks";
import { startSession } from "../activeSession/startSession";
import { soundEnabledChanged, soundSelected } from "../lastSetup/lastSetupSlice";
import { previewRequested, previewStopped, silentModeOverridden } from "./soundSlice";
import { leaveSoundPicker } from "./soundThunks";

const RESUMABLE_END = { type: "interruptionEnded", shouldResume: true };

async function openSoundStore(scenario = "session-running") {
  const { store, services } = await openTestStore({ scenario });
  const appendFlush = change => async argument => {
    await change(argument);
    await flushAsyncWork();
  };
  return {
    store,
    player: services.soundPlayer,
    getPlayingSoundId: () => services.soundPlayer.state.playingSoundId,
    dispatch: appendFlush(store.dispatch),
    emitEvent: appendFlush(event => services.soundPlayer.emit(event)),
    advanceTime: appendFlush(durationMs => services.clock.advance(durationMs)),
    changeActivity: appendFlush(activity => services.system.changeActivity(activity)),
  };
}

describe("a session", () => {
  it("plays the chosen sound at the stored volume from Start", async () => {
    const { dispatch, player } = await openSoundStore("subscriber");

    await dispatch(startSession());

    expect(player.state).toMatchObject({ playingSoundId: "alpine-creek", volume: 0.6 });
  });

  it.each([
    ["session-running", "alpine-creek"],
    ["session-paused", null],
    ["recap", null],
  ])("launched as %s plays %s", async (scenario, expectedSoundId) => {
    const { getPlayingSoundId } = await openSoundStore(scenario);

    expect(getPlayingSoundId()).toBe(expectedSoundId);
  });

  it("plays nothing if sound is disabled", async () => {
    const { dispatch, getPlayingSoundId } = await openSoundStore("subscriber");

    await dispatch(soundEnabledChanged(false));
    await dispatch(startSession());

    expect(getPlayingSoundId()).toBeNull();
  });

  it("stops at pause and plays again at resume", async () => {
    const { dispatch, getPlayingSoundId } = await openSoundStore();

    await dispatch(pauseSession());
    expect(getPlayingSoundId()).toBeNull();

    await dispatch(resumeSession());
    expect(getPlayingSoundId()).toBe("alpine-creek");
  });

  it("stops when it is abandoned", async () => {
    const { dispatch, getPlayingSoundId } = await openSoundStore();

    await dispatch(abandonSession());

    expect(getPlayingSoundId()).toBeNull();
  });

  it("plays in the background until its end", async () => {
    const app = await openSoundStore("subscriber");
    await app.dispatch(startSession());
    await app.changeActivity("background");

    await app.advanceTime(25 * MINUTE_MS - 1000);
    expect(app.getPlayingSoundId()).toBe("alpine-creek");

    await app.advanceTime(1000);
    expect(app.getPlayingSoundId()).toBeNull();
  });

  it("changes no state while it runs", async () => {
    const { store, advanceTime } = await openSoundStore();
    const stateBefore = store.getState();

    await advanceTime(5 * MINUTE_MS);

    expect(store.getState()).toBe(stateBefore);
  });

  it("plays another sound after a load failure", async () => {
    const { dispatch, player, getPlayingSoundId } = await openSoundStore("session-sound-failed");
    player.setState({ failsToLoad: false });

    await dispatch(soundSelected("rain"));

    expect(getPlayingSoundId()).toBe("rain");
  });
});

describe("headphones", () => {
  it("hold the sound through pause and resume once disconnected", async () => {
    const { dispatch, emitEvent, getPlayingSoundId } = await openSoundStore();
    await emitEvent({ type: "outputDisconnected" });

    await dispatch(pauseSession());
    await dispatch(resumeSession());

    expect(getPlayingSoundId()).toBeNull();
  });

  it("stop a preview without starting the session's sound on the speaker", async () => {
    const { store, dispatch, emitEvent, getPlayingSoundId } = await openSoundStore();
    await dispatch(previewRequested("rain"));

    await emitEvent({ type: "outputDisconnected" });

    expect(getPlayingSoundId()).toBeNull();
    expect(store.getState().sound.preview).toBeNull();
  });

  it("keep the sound off after an interruption during which they were disconnected", async () => {
    const { emitEvent, getPlayingSoundId } = await openSoundStore();
    await emitEvent({ type: "interruptionBegan" });
    await emitEvent({ type: "outputDisconnected" });

    await emitEvent(RESUMABLE_END);

    expect(getPlayingSoundId()).toBeNull();
  });
});

describe("an interruption", () => {
  it.each([
    [true, "alpine-creek"],
    [false, null],
  ])("that ends with shouldResume %s leaves %s playing", async (shouldResume, expectedSoundId) => {
    const { emitEvent, getPlayingSoundId } = await openSoundStore();
    await emitEvent({ type: "interruptionBegan" });

    await emitEvent({ type: "interruptionEnded", shouldResume });

    expect(getPlayingSoundId()).toBe(expectedSoundId);
  });

  it("does not resume the sound of a session that has ended", async () => {
    const { store, emitEvent, advanceTime, getPlayingSoundId } = await openSoundStore();
    await emitEvent({ type: "interruptionBegan" });
    await advanceTime(25 * MINUTE_MS);

    await emitEvent(RESUMABLE_END);

    expect(selectActiveSession(store.getState()).state).toBe("completed");
    expect(getPlayingSoundId()).toBeNull();
  });
});

describe("silent mode", () => {
  it.each([
    ["session-running", true, null],
    ["session-silent-mode", false, "alpine-creek"],
  ])("is checked again on foreground in %s", async (scenario, isSilentMode, expectedSoundId) => {
    const { player, changeActivity, getPlayingSoundId } = await openSoundStore(scenario);
    await changeActivity("background");
    player.setState({ isSilentMode });

    await changeActivity("active");

    expect(getPlayingSoundId()).toBe(expectedSoundId);
  });

  it("stays overridden through pause and resume", async () => {
    const { dispatch, getPlayingSoundId } = await openSoundStore("session-silent-mode");
    await dispatch(silentModeOverridden());

    await dispatch(pauseSession());
    await dispatch(resumeSession());

    expect(getPlayingSoundId()).toBe("alpine-creek");
  });

  it("is respected again in the next session", async () => {
    const { store, dispatch } = await openSoundStore("session-silent-mode");
    await dispatch(silentModeOverridden());

    await dispatch(abandonSession());
    await dispatch(dismissRecap());
    await dispatch(startSession());

    expect(store.getState().sound.holdReason).toBe("silentMode");
  });

  it("is respected again after the picker is left outside a session", async () => {
    const { player, dispatch, getPlayingSoundId } = await openSoundStore("subscriber");
    player.setState({ isSilentMode: true });
    await dispatch(silentModeOverridden());

    await dispatch(leaveSoundPicker());
    await dispatch(previewRequested("rain"));

    expect(getPlayingSoundId()).toBeNull();
  });

  it("does not start a preview that was stopped during the check", async () => {
    const { store, dispatch, getPlayingSoundId } = await openSoundStore("subscriber");

    store.dispatch(previewRequested("rain"));
    await dispatch(previewStopped());

    expect(getPlayingSoundId()).toBeNull();
  });
});

describe("a preview", () => {
  it("replaces the session's sound for its duration", async () => {
    const { dispatch, advanceTime, getPlayingSoundId } = await openSoundStore();

    await dispatch(previewRequested("rain"));
    expect(getPlayingSoundId()).toBe("rain");

    await advanceTime(PREVIEW_DURATION_MS);
    expect(getPlayingSoundId()).toBe("alpine-creek");
  });

  it("is not ended by the timer of the preview before it", async () => {
    const { dispatch, advanceTime, getPlayingSoundId } = await openSoundStore("subscriber");
    await dispatch(previewRequested("rain"));
    await advanceTime(6000);

    await dispatch(previewRequested("forest"));
    await advanceTime(6000);

    expect(getPlayingSoundId()).toBe("forest");
  });

  // The player receives no request, and the patched library ignores a new route.
  it.each([
    ["has ended", "subscriber"],
    ["has ended in a paused session", "session-paused"],
  ])("that %s stays silent through later audio events", async (_, scenario) => {
    const app = await openSoundStore(scenario);
    await app.dispatch(previewRequested("rain"));
    await app.advanceTime(PREVIEW_DURATION_MS);

    await app.emitEvent({ type: "outputDisconnected" });
    await app.emitEvent(RESUMABLE_END);
    await app.changeActivity("active");

    expect(app.getPlayingSoundId()).toBeNull();
  });
});
