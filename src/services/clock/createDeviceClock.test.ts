import { createDeviceClock } from "./createDeviceClock";

// Fires as late as dispatch_after may: by a tenth of the delay.
jest.mock("react-native-background-timer", () => ({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs * 1.1),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
}));

const SESSION_MS = 25 * 60_000;
const clock = createDeviceClock();

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it("fires a 25-minute timer once, at most 100 ms late", () => {
  const firedAtMs = [];
  clock.startTimer(() => firedAtMs.push(clock.getNowMs()), SESSION_MS);

  jest.runAllTimers();

  expect(firedAtMs).toHaveLength(1);
  expect(firedAtMs[0]).toBeGreaterThanOrEqual(SESSION_MS);
  expect(firedAtMs[0]).toBeLessThanOrEqual(SESSION_MS + 100);
});

it("cancels a timer during a later step", () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, SESSION_MS);

  jest.advanceTimersByTime(SESSION_MS - 5_000);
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
