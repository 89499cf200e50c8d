import { findHistoryDamage } from "../../domain/backup/historyDamage";
import { groupBy } from "../../domain/catalog/groupBy";
import { convertSecToMiles } from "../../domain/progress/distance";
import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import type { TrailSnapshot } from "../../types/trail";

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

/** The trail is longer than the distance of `sessions`, so that it earns no finish and no stamp. */
function createUnknownTrail(attemptId: string, sessions: Session[]): TrailSnapshot {
  const distanceSec = sessions.reduce((sum, session) => sum + session.creditedDistanceSec, 0);
  return {
    id: `unknown/${attemptId}`,
    name: "Unknown trail",
    parkId: "unknown",
    parkName: "Unknown park",
    parkFullName: "Unknown park",
    lengthMiles: Math.floor(convertSecToMiles(distanceSec)) + 1,
    encodedRoute: "",
  };
}
