import { getRemainingDistanceSec, type AttemptProgress } from "./attemptProgress";
import { convertSecToMiles, getSecToNextMile } from "./distance";

/** Returns the distance that a session with `focusedSec` has walked, capped at the trail's end. */
export function getWalkedSec(progress: AttemptProgress, focusedSec: number): number {
  return Math.min(focusedSec, getRemainingDistanceSec(progress));
}

/** Returns the hiker's position on the trail, from 0 to 1. */
export function getLiveFraction(progress: AttemptProgress, focusedSec: number): number {
  return (progress.distanceSec + getWalkedSec(progress, focusedSec)) / progress.lengthSec;
}

/** Returns the next mile marker, or the destination (`mileNumber` null), or null after arrival. */
export function getNextWaypoint(
  progress: AttemptProgress,
  focusedSec: number,
): { mileNumber: number | null; remainingSec: number } | null {
  const distanceSec = progress.distanceSec + getWalkedSec(progress, focusedSec);
  const secToEnd = progress.lengthSec - distanceSec;
  if (secToEnd === 0) return null;
  const secToMile = getSecToNextMile(distanceSec);
  if (secToEnd <= secToMile) return { mileNumber: null, remainingSec: secToEnd };
  return { mileNumber: convertSecToMiles(distanceSec + secToMile), remainingSec: secToMile };
}
