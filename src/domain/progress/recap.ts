import type { Session } from "../../types/session";
import { isFinished, type AttemptProgress } from "./attemptProgress";
import { getMilestonesBetween, type Milestone } from "./milestones";
import type { HistorySummary } from "./summarizeHistory";

export interface Recap {
  session: Session;
  /** Includes `session`. */
  progress: AttemptProgress;
  newMilestones: Milestone[];
  hasFinishedTrail: boolean;
  hasNewStamp: boolean;
}

/** `session` is the latest session of the history behind `summary`. */
export function createRecap(
  session: Session,
  progress: AttemptProgress,
  summary: HistorySummary,
): Recap {
  const previousDistanceSec = summary.distanceSec - session.creditedDistanceSec;
  const stamp = summary.stampsByParkId.get(progress.attempt.trail.parkId);
  return {
    session,
    progress,
    newMilestones: getMilestonesBetween(previousDistanceSec, summary.distanceSec),
    hasFinishedTrail: isFinished(progress),
    hasNewStamp: stamp?.attempt.id === session.attemptId,
  };
}
