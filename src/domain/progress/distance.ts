import type { TrailSnapshot } from "../../types/trail";

/**
 * Distances are integer seconds of walking at 2.5 mph. Summed as floating-point miles, 48 sessions
 * of 25 minutes would fall short of the 50-mile milestone.
 */
const SEC_PER_MILE = 1440;

export function convertSecToMiles(distanceSec: number): number {
  return distanceSec / SEC_PER_MILE;
}

export function convertMilesToSec(distanceMiles: number): number {
  return Math.round(distanceMiles * SEC_PER_MILE);
}

export function getLengthSec(trail: Pick<TrailSnapshot, "lengthMiles">): number {
  return convertMilesToSec(trail.lengthMiles);
}

/** Returns the distance from `distanceSec` to the next whole mile. */
export function getSecToNextMile(distanceSec: number): number {
  return SEC_PER_MILE - (distanceSec % SEC_PER_MILE);
}
