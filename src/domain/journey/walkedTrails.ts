import { groupBy } from "../groupBy";
import { compareLatestFirst, isFinished, type AttemptProgress } from "../progress/attemptProgress";
import type { HistorySummary } from "../progress/summarizeHistory";

export interface WalkedTrail {
  /** The trail's current attempt. */
  progress: AttemptProgress;
  /** The local date of each finish, in any attempt, oldest first. */
  finishDates: string[];
}

/** Returns every trail that has an attempt: unfinished ones first, each group latest first. */
export function listWalkedTrails(summary: HistorySummary): WalkedTrail[] {
  const attemptsByTrailId = groupBy(
    [...summary.progressByAttemptId.values()],
    ({ attempt }) => attempt.trail.id,
  );
  return [...summary.progressByTrailId.values()]
    .sort(
      (left, right) =>
        Number(isFinished(left)) - Number(isFinished(right)) || compareLatestFirst(left, right),
    )
    .map(progress => ({
      progress,
      finishDates: (attemptsByTrailId.get(progress.attempt.trail.id) ?? [])
        .flatMap(({ completedDate }) => completedDate ?? [])
        .sort(),
    }));
}
