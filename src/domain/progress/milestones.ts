import { convertMilesToSec } from "./distance";

export interface Milestone {
  thresholdMiles: number;
  name: string;
}

export const MILESTONES: Milestone[] = [
  { thresholdMiles: 1, name: "The first mile" },
  { thresholdMiles: 5, name: "Into the woods" },
  { thresholdMiles: 10, name: "A full day out" },
  { thresholdMiles: 26.2, name: "A marathon of focus" },
  { thresholdMiles: 50, name: "Deep backcountry" },
  { thresholdMiles: 100, name: "The hundred-miler" },
  { thresholdMiles: 250, name: "Over the range" },
  { thresholdMiles: 500, name: "Thru-hiker" },
];

export function isUnlocked(milestone: Milestone, lifetimeDistanceSec: number): boolean {
  return lifetimeDistanceSec >= convertMilesToSec(milestone.thresholdMiles);
}

/** Returns the milestones that are locked at `fromDistanceSec` and unlocked at `toDistanceSec`. */
export function getMilestonesBetween(fromDistanceSec: number, toDistanceSec: number): Milestone[] {
  return MILESTONES.filter(
    milestone => isUnlocked(milestone, toDistanceSec) && !isUnlocked(milestone, fromDistanceSec),
  );
}
