import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import { groupBy } from "../groupBy";
import { findHistoryDamage } from "./historyDamage";
import { createUnknownTrail } from "./unknownTrails";

/**
 * Gives each session an attempt, and drops the records that a backup must not contain. A session
 * whose attempt was lost thus still counts, and the result can be exported and imported.
 */
export function repairHistory(history: History): History {
  const attemptsById = new Map(
    history.attempts
      .filter(attempt => findHistoryDamage({ attempts: [attempt], sessions: [] }) === null)
      .map(attempt => [attempt.id, attempt]),
  );
  for (const [attemptId, sessions] of groupBy(history.sessions, ({ attemptId }) => attemptId)) {
    const [firstSession] = sessions;
    if (!firstSession || attemptsById.has(attemptId)) continue;
    attemptsById.set(attemptId, rebuildAttempt(firstSession, sessions, [...attemptsById.values()]));
  }

  const sessionsById = new Map<string, Session>();
  for (const storedSession of history.sessions) {
    const attempt = attemptsById.get(storedSession.attemptId);
    if (!attempt) continue;
    const session = { ...storedSession, trailId: attempt.trail.id };
    const damage = findHistoryDamage({ attempts: [attempt], sessions: [session] });
    if (damage === null) sessionsById.set(session.id, session);
  }
  return { attempts: [...attemptsById.values()], sessions: [...sessionsById.values()] };
}

/** Takes the trail from another pass along it, if `attempts` has one. */
function rebuildAttempt(
  { attemptId, trailId, startedAt }: Session,
  sessions: Session[],
  attempts: TrailAttempt[],
): TrailAttempt {
  const otherPasses = attempts.filter(({ trail }) => trail.id === trailId);
  return {
    id: attemptId,
    trail: otherPasses[0]?.trail ?? createUnknownTrail(attemptId, sessions),
    passNumber: otherPasses.filter(pass => pass.startedAt < startedAt).length + 1,
    startedAt,
  };
}
