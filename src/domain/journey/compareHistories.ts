import type { History } from "../../types/history";
import type { TrailSnapshot } from "../../types/trail";
import { isFinished, type AttemptProgress } from "../progress/attemptProgress";
import { getMilestonesBetween, type Milestone } from "../progress/milestones";
import { getStreaks, type Streaks } from "../progress/streaks";
import { summarizeHistory } from "../progress/summarizeHistory";

interface Range<Value> {
  smaller: Value;
  larger: Value;
}

/** What the larger of two histories has beyond the smaller: an import adds it, a deletion removes it. */
export interface HistoryDifference {
  sessionCount: number;
  focusedSec: number;
  distanceSec: number;
  /** The trails whose current attempt is at another distance. */
  movedTrails: { trail: TrailSnapshot; distanceSec: Range<number> }[];
  /** One entry for each finish. */
  finishedTrails: TrailSnapshot[];
  milestones: Milestone[];
  stampedParkNames: string[];
  streaks: Range<Streaks>;
}

/** `largerHistory` must contain every session of `smallerHistory`. */
export function compareHistories(
  smallerHistory: History,
  largerHistory: History,
  todayDate: string,
): HistoryDifference {
  const smaller = summarizeHistory(smallerHistory);
  const larger = summarizeHistory(largerHistory);

  function isFinishedInLargerOnly(progress: AttemptProgress): boolean {
    const smallerProgress = smaller.progressByAttemptId.get(progress.attempt.id);
    return isFinished(progress) && !(smallerProgress && isFinished(smallerProgress));
  }

  return {
    sessionCount: largerHistory.sessions.length - smallerHistory.sessions.length,
    focusedSec: larger.focusedSec - smaller.focusedSec,
    distanceSec: larger.distanceSec - smaller.distanceSec,
    movedTrails: [...larger.progressByTrailId]
      .map(([trailId, { attempt, distanceSec }]) => ({
        trail: attempt.trail,
        distanceSec: {
          smaller: smaller.progressByTrailId.get(trailId)?.distanceSec ?? 0,
          larger: distanceSec,
        },
      }))
      .filter(({ distanceSec }) => distanceSec.smaller !== distanceSec.larger),
    finishedTrails: [...larger.progressByAttemptId.values()]
      .filter(isFinishedInLargerOnly)
      .map(({ attempt }) => attempt.trail),
    milestones: getMilestonesBetween(smaller.distanceSec, larger.distanceSec),
    stampedParkNames: [...larger.stampsByParkId]
      .filter(([parkId]) => !smaller.stampsByParkId.has(parkId))
      .map(([, { attempt }]) => attempt.trail.parkName),
    streaks: {
      smaller: getStreaks(smaller.focusedSecByDate.keys(), todayDate),
      larger: getStreaks(larger.focusedSecByDate.keys(), todayDate),
    },
  };
}
