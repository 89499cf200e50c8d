import { createSelector } from "@reduxjs/toolkit";
import {
  getRemainingDistanceSec,
  isFinished,
  type AttemptProgress,
} from "../../domain/progress/attemptProgress";
import { getLengthSec } from "../../domain/progress/distance";
import { suggestNextTrails } from "../../domain/progress/suggestNextTrails";
import type { TrailSnapshot } from "../../types/trail";
import { selectParks, selectTrailSnapshots } from "../catalog/catalogSelectors";
import { selectHistorySummary } from "../history/historySelectors";
import type { RootState } from "../storeTypes";

/** Returns the current attempt on the chosen trail, if that trail has been started. */
export function selectSetupProgress(state: RootState): AttemptProgress | undefined {
  const { trail } = state.lastSetup;
  return trail ? selectHistorySummary(state).progressByTrailId.get(trail.id) : undefined;
}

export interface PlannedWalk {
  trail: TrailSnapshot;
  remainingDistanceSec: number;
  /** True if the trail is finished, so that Start begins a new attempt. */
  isRestart: boolean;
}

/** Returns the trail that Start would walk, and how much of it is left. */
export const selectPlannedWalk = createSelector(
  [(state: RootState) => state.lastSetup.trail, selectSetupProgress],
  (trail, progress): PlannedWalk | null => {
    if (!trail) return null;
    if (!progress || isFinished(progress)) {
      return { trail, remainingDistanceSec: getLengthSec(trail), isRestart: Boolean(progress) };
    }
    const remainingDistanceSec = getRemainingDistanceSec(progress);
    return { trail: progress.attempt.trail, remainingDistanceSec, isRestart: false };
  },
);

/** Returns the trails to offer after `finishedTrail`. Compare the result with `shallowEqual`. */
export function selectNextTrails(state: RootState, finishedTrail: TrailSnapshot): TrailSnapshot[] {
  return suggestNextTrails({
    finishedTrail,
    catalogTrails: selectParks(state).flatMap(park => selectTrailSnapshots(state, park.id)),
    summary: selectHistorySummary(state),
    plannedMin: state.lastSetup.plannedMin,
  });
}
