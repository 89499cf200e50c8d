import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import type { TrailSnapshot } from "../../types/trail";
import { convertSecToMiles } from "../progress/distance";

const UNKNOWN_PARK_ID = "unknown";

/**
 * Returns a placeholder for the trail of a lost attempt. It is longer than the distance of
 * `sessions`, so that it earns no finish and no stamp.
 */
export function createUnknownTrail(attemptId: string, sessions: Session[]): TrailSnapshot {
  const distanceSec = sessions.reduce((sum, session) => sum + session.creditedDistanceSec, 0);
  return {
    id: `${UNKNOWN_PARK_ID}/${attemptId}`,
    name: "Unknown trail",
    parkId: UNKNOWN_PARK_ID,
    parkName: "Unknown park",
    parkFullName: "Unknown park",
    lengthMiles: Math.floor(convertSecToMiles(distanceSec)) + 1,
    encodedRoute: "",
  };
}

function hasUnknownTrail({ trail }: TrailAttempt): boolean {
  return trail.parkId === UNKNOWN_PARK_ID;
}

/**
 * Replaces each attempt on an unknown trail with its intact copy among `otherAttempts`, and moves
 * its sessions to that trail. Returns `history` itself if there is no such copy.
 */
export function restoreUnknownTrails(history: History, otherAttempts: TrailAttempt[]): History {
  const lostIds = new Set(history.attempts.filter(hasUnknownTrail).map(({ id }) => id));
  const copiesById = new Map(
    otherAttempts
      .filter(attempt => lostIds.has(attempt.id) && !hasUnknownTrail(attempt))
      .map(attempt => [attempt.id, attempt]),
  );
  if (copiesById.size === 0) return history;
  return {
    attempts: history.attempts.map(attempt => copiesById.get(attempt.id) ?? attempt),
    sessions: history.sessions.map(session => {
      const copy = copiesById.get(session.attemptId);
      return copy ? { ...session, trailId: copy.trail.id } : session;
    }),
  };
}
