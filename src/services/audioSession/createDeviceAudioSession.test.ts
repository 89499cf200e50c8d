import { createFakeNativeModules } from "../../../test/support/createFakeNativeModules";
import { createDeviceAudioSession } from "./createDeviceAudioSession";

let native;
let audioSession;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
  native = createFakeNativeModules().NativeAudioSession;
  audioSession = createDeviceAudioSession(native);
});

it.each(["activate", "deactivate"])("rejects if %s fails", async methodName => {
  native[methodName].mockRejectedValue(new Error("Session is busy"));

  await expect(audioSession[methodName]()).rejects.toThrow("Session is busy");
});

describe("isSilentModeOn", () => {
  it.each([
    [5, true],
    [520, false],
  ])("maps a clip that completes in %i ms to %s", async (elapsedMs, expected) => {
    native.playSilentClip.mockResolvedValue(elapsedMs);

    expect(await audioSession.isSilentModeOn()).toBe(expected);
  });

  it("is false on headphones", async () => {
    native.isOutputBuiltInSpeaker.mockResolvedValue(false);
    native.playSilentClip.mockResolvedValue(5);

    expect(await audioSession.isSilentModeOn()).toBe(false);
  });

  it("is false if the clip has not completed after 1.5 seconds", async () => {
    native.playSilentClip.mockReturnValue(new Promise(() => {}));

    const isSilentModeOn = audioSession.isSilentModeOn();
    await jest.advanceTimersByTimeAsync(1_500);

    expect(await isSilentModeOn).toBe(false);
  });
});

describe("subscribe", () => {
  it("starts the native events", () => {
    expect(native.startEvents).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["onOutputDisconnected", undefined, { type: "outputDisconnected" }],
    ["onInterruptionBegan", undefined, { type: "interruptionBegan" }],
    ["onInterruptionEnded", true, { type: "interruptionEnded", shouldResume: true }],
    ["onInterruptionEnded", false, { type: "interruptionEnded", shouldResume: false }],
  ])("maps %s with the value %s", (eventName, value, expected) => {
    const listener = jest.fn();
    audioSession.subscribe(listener);

    native[eventName].emit(value);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});
