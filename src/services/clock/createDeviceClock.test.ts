import { DeviceEventEmitter, NativeModules } from "react-native";

// The real library runs on a fake native module, which emits the library's timeout event.
NativeModules.RNBackgroundTimer = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setTimeout: (timeoutId, delayMs) =>
    setTimeout(() => DeviceEventEmitter.emit("backgroundTimer.timeout", timeoutId), delayMs),
};
const clock = jest.requireActual("./createDeviceClock").createDeviceClock();

const DELAY_MS = 10_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it("calls the callback once, after delayMs", () => {
  const firedAtMs = [];
  clock.startTimer(() => firedAtMs.push(clock.getNowMs()), DELAY_MS);

  jest.runAllTimers();

  expect(firedAtMs).toEqual([DELAY_MS]);
});

it("does not call the callback of a cancelled timer", () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, DELAY_MS);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it.each([
  [300, -300],
  [0, 0],
  [-540, 540],
])("maps the time zone offset %i to utcOffsetMin %i", (timezoneOffset, expected) => {
  jest.useRealTimers();
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValueOnce(timezoneOffset);

  expect(clock.getUtcOffsetMin(0)).toBe(expected);
});
