import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import {
  getRemainingDistanceSec,
  isFinished,
  type AttemptProgress,
} from "../progress/attemptProgress";
import { summarizeHistory } from "../progress/summarizeHistory";
import { restoreUnknownTrails } from "./unknownTrails";

/**
 * Adds the records of `imported` whose ids `current` lacks. The sessions of `current` change only
 * to regain an unknown trail. Returns `current` itself if there is nothing to add.
 */
export function mergeHistory(current: History, imported: History): History {
  const base = restoreUnknownTrails(current, imported.attempts);
  const addition = restoreUnknownTrails(imported, current.attempts);
  const newAttempts = excludeById(addition.attempts, base.attempts);
  const newSessions = excludeById(addition.sessions, base.sessions);
  if (base === current && newAttempts.length === 0 && newSessions.length === 0) return current;

  const attempts = [...base.attempts, ...newAttempts];
  const cappedSessions = capCredits(newSessions, { attempts, sessions: base.sessions });
  const sessions = mergeByStartTime(base.sessions, cappedSessions);
  return { attempts: resolveCurrentAttempts({ attempts, sessions }, current, imported), sessions };
}

function excludeById<Item extends { id: string }>(items: Item[], excludedItems: Item[]): Item[] {
  const excludedIds = new Set(excludedItems.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}

/** Limits the credit of each of `sessions` to the distance that its attempt has left in `base`. */
function capCredits(sessions: Session[], base: History): Session[] {
  const remainingSecByAttemptId = new Map<string, number>();
  for (const [attemptId, progress] of summarizeHistory(base).progressByAttemptId) {
    remainingSecByAttemptId.set(attemptId, getRemainingDistanceSec(progress));
  }
  return sessions.map(session => {
    const remainingSec = remainingSecByAttemptId.get(session.attemptId) ?? 0;
    const creditedDistanceSec = Math.min(session.creditedDistanceSec, remainingSec);
    remainingSecByAttemptId.set(session.attemptId, remainingSec - creditedDistanceSec);
    return { ...session, creditedDistanceSec };
  });
}

/** Unlike a sort, this keeps the order within each list, even where a clock was set back. */
function mergeByStartTime(leftSessions: Session[], rightSessions: Session[]): Session[] {
  const sessions: Session[] = [];
  let rightIndex = 0;
  for (const leftSession of leftSessions) {
    const leftStartMs = Date.parse(leftSession.startedAt);
    let rightSession = rightSessions[rightIndex];
    while (rightSession && Date.parse(rightSession.startedAt) < leftStartMs) {
      sessions.push(rightSession);
      rightSession = rightSessions[++rightIndex];
    }
    sessions.push(leftSession);
  }
  return sessions.concat(rightSessions.slice(rightIndex));
}

/**
 * Two phones number their passes independently, so the highest `passNumber` of a trail can belong
 * to an attempt that hides progress. This raises the number of the attempt that should be current.
 */
function resolveCurrentAttempts(merged: History, current: History, imported: History) {
  const { progressByAttemptId, progressByTrailId } = summarizeHistory(merged);
  const currentSummary = summarizeHistory(current);
  const importedSummary = summarizeHistory(imported);
  const advancedAttemptIds = new Set(
    excludeById(current.sessions, imported.sessions)
      .filter(session => session.creditedDistanceSec > 0)
      .map(session => session.attemptId),
  );

  function choosePreferredId(localId: string, importedId: string): string {
    if (currentSummary.progressByAttemptId.has(importedId)) return localId;
    const isRestartedInBackup =
      importedSummary.progressByAttemptId.has(localId) && !advancedAttemptIds.has(localId);
    if (isRestartedInBackup) return importedId;
    const localRank = rankProgress(progressByAttemptId.get(localId));
    return rankProgress(progressByAttemptId.get(importedId)) > localRank ? importedId : localId;
  }

  return merged.attempts.map((attempt): TrailAttempt => {
    const [local, backup, highest] = [
      currentSummary.progressByTrailId,
      importedSummary.progressByTrailId,
      progressByTrailId,
    ].map(progressMap => progressMap.get(attempt.trail.id)?.attempt);
    if (!local || !backup || !highest || attempt.id === highest.id) return attempt;
    const isPreferred = attempt.id === choosePreferredId(local.id, backup.id);
    return isPreferred ? { ...attempt, passNumber: highest.passNumber + 1 } : attempt;
  });
}

/** Orders attempts as not started, then finished, then underway by distance. */
function rankProgress(progress: AttemptProgress | undefined): number {
  if (!progress || progress.distanceSec === 0) return -1;
  return isFinished(progress) ? 0 : progress.distanceSec;
}
