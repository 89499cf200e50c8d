import type { TrailAttempt } from "../../types/history";
import { getLengthSec } from "./distance";

export interface AttemptProgress {
  attempt: TrailAttempt;
  lengthSec: number;
  /** In the range 0 to `lengthSec`. */
  distanceSec: number;
  /** The end of the session that reached the destination, or null. */
  completedAt: string | null;
  /** The local date of that session, or null. */
  completedDate: string | null;
  /** The end of the latest completed session, or the start of the attempt. */
  updatedAt: string;
}

export function createEmptyProgress(attempt: TrailAttempt): AttemptProgress {
  return {
    attempt,
    lengthSec: getLengthSec(attempt.trail),
    distanceSec: 0,
    completedAt: null,
    completedDate: null,
    updatedAt: attempt.startedAt,
  };
}

export function isFinished(progress: AttemptProgress): boolean {
  return progress.completedAt !== null;
}

/** Returns true if the attempt has some distance and has not reached the destination. */
export function isUnderway(progress: AttemptProgress): boolean {
  return progress.distanceSec > 0 && !isFinished(progress);
}

export function getRemainingDistanceSec(progress: AttemptProgress): number {
  return progress.lengthSec - progress.distanceSec;
}

export function getProgressFraction(progress: AttemptProgress): number {
  return progress.distanceSec / progress.lengthSec;
}

/** ISO 8601 instants in UTC sort as text, which is much faster than parsing them. */
export function compareLatestFirst(left: AttemptProgress, right: AttemptProgress): number {
  if (left.updatedAt === right.updatedAt) return 0;
  return left.updatedAt > right.updatedAt ? -1 : 1;
}
