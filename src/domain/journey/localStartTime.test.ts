import { formatLocalStartTime } from "./localStartTime";

it.each([
  ["2027-01-11T00:05:00.000Z", 0, "12:05 AM"],
  ["2027-01-11T12:00:00.000Z", 0, "12:00 PM"],
  ["2027-01-12T07:50:00.000Z", -480, "11:50 PM"],
  ["2027-01-11T03:20:59.000Z", 345, "9:05 AM"],
])("formats %s at offset %d as %s", (startedAt, utcOffsetMin, expectedTime) => {
  expect(formatLocalStartTime({ startedAt, utcOffsetMin })).toBe(expectedTime);
});
