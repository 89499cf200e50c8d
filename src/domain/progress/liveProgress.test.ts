import { getLiveFraction, getNextWaypoint } from "./liveProgress";

const progress = { lengthSec: 3600, distanceSec: 1200 };

it("stops the hiker at the destination", () => {
  expect(getLiveFraction(progress, 5000)).toBe(1);
});

it("reports the next whole mile", () => {
  expect(getNextWaypoint(progress, 60)).toEqual({ mileNumber: 1, remainingSec: 180 });
});

it("reports the destination when it comes before the next mile", () => {
  expect(getNextWaypoint(progress, 1800)).toEqual({ mileNumber: null, remainingSec: 600 });
});

it("reports no waypoint after arrival", () => {
  expect(getNextWaypoint(progress, 2400)).toBeNull();
});
