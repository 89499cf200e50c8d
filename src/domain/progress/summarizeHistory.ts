import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import { createEmptyProgress, type AttemptProgress } from "./attemptProgress";

/** Every figure that derives from history. Only completed sessions count. */
export interface HistorySummary {
  completedCount: number;
  focusedSec: number;
  distanceSec: number;
  /** Keyed by the sessions' `localDate`. */
  focusedSecByDate: Map<string, number>;
  progressByAttemptId: Map<string, AttemptProgress>;
  /** The current attempt of each trail. */
  progressByTrailId: Map<string, AttemptProgress>;
  /** The first finished attempt of each park, in the order of finishing. */
  stampsByParkId: Map<string, AttemptProgress>;
}

export function summarizeHistory({ attempts, sessions }: History): HistorySummary {
  const summary: HistorySummary = {
    completedCount: 0,
    focusedSec: 0,
    distanceSec: 0,
    focusedSecByDate: new Map(),
    progressByAttemptId: new Map(),
    progressByTrailId: new Map(),
    stampsByParkId: new Map(),
  };
  for (const attempt of attempts) addAttempt(summary, attempt);
  for (const session of sessions) {
    if (session.state === "completed") addSession(summary, session);
  }
  return summary;
}

function addAttempt(summary: HistorySummary, attempt: TrailAttempt): void {
  const progress = createEmptyProgress(attempt);
  summary.progressByAttemptId.set(attempt.id, progress);
  const currentAttempt = summary.progressByTrailId.get(attempt.trail.id)?.attempt;
  if (!currentAttempt || isLaterPass(attempt, currentAttempt)) {
    summary.progressByTrailId.set(attempt.trail.id, progress);
  }
}

/** Pass numbers are equal only if an import merged the histories of two phones. */
function isLaterPass(attempt: TrailAttempt, otherAttempt: TrailAttempt): boolean {
  if (attempt.passNumber === otherAttempt.passNumber) {
    return attempt.startedAt > otherAttempt.startedAt;
  }
  return attempt.passNumber > otherAttempt.passNumber;
}

function addSession(summary: HistorySummary, session: Session): void {
  const { focusedSec, creditedDistanceSec, localDate, endedAt } = session;
  summary.completedCount += 1;
  summary.focusedSec += focusedSec;
  summary.distanceSec += creditedDistanceSec;
  const dayFocusedSec = summary.focusedSecByDate.get(localDate) ?? 0;
  summary.focusedSecByDate.set(localDate, dayFocusedSec + focusedSec);

  const progress = summary.progressByAttemptId.get(session.attemptId);
  if (!progress || progress.completedAt !== null) return;
  progress.distanceSec += creditedDistanceSec;
  progress.updatedAt = endedAt ?? session.startedAt;
  if (progress.distanceSec < progress.lengthSec) return;

  progress.distanceSec = progress.lengthSec;
  progress.completedAt = progress.updatedAt;
  progress.completedDate = localDate;
  const { parkId } = progress.attempt.trail;
  if (!summary.stampsByParkId.has(parkId)) summary.stampsByParkId.set(parkId, progress);
}
