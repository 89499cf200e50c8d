import { formatCountdown, formatDuration } from "./formatTime";

it.each([
  [0, "00:00"],
  [3599, "59:59"],
  [10_800, "3:00:00"],
])("formats a countdown of %i s as %s", (remainingSec, expectedText) => {
  expect(formatCountdown(remainingSec)).toBe(expectedText);
});

it.each([
  [1, "1 min"],
  [3599, "1 h"],
  [3900, "1 h 5 min"],
])("formats a duration of %i s as %s", (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
