import type { TrailAttempt } from "../../types/history";
import { MAX_PLANNED_MIN, type Session } from "../../types/session";
import { getLocalDate } from "../calendar/localDate";
import { getFocusedSec, getPlannedSec, getScheduledEndMs } from "./timer";

const EXTENSION_MIN = 5;

interface SessionStart extends Pick<
  Session,
  "id" | "intention" | "soundId" | "plannedMin" | "utcOffsetMin"
> {
  attempt: TrailAttempt;
  nowMs: number;
}

export function createRunningSession({ attempt, nowMs, ...fields }: SessionStart): Session {
  return {
    ...fields,
    trailId: attempt.trail.id,
    attemptId: attempt.id,
    state: "running",
    startedAt: new Date(nowMs).toISOString(),
    endedAt: null,
    pausedAt: null,
    pausedTotalMs: 0,
    focusedSec: 0,
    creditedDistanceSec: 0,
    shielded: false,
    intentionDone: false,
    localDate: getLocalDate(nowMs, fields.utcOffsetMin),
  };
}

export function applyPause(session: Session, nowMs: number): Session {
  if (session.state !== "running") return session;
  return { ...session, state: "paused", pausedAt: new Date(nowMs).toISOString() };
}

export function applyResume(session: Session, nowMs: number): Session {
  if (session.pausedAt === null) return session;
  const pausedTotalMs = session.pausedTotalMs + nowMs - Date.parse(session.pausedAt);
  return { ...session, state: "running", pausedAt: null, pausedTotalMs };
}

/** Returns the minutes that the next extension adds: fewer than EXTENSION_MIN near the maximum. */
export function getExtensionMin(session: Session): number {
  return Math.min(EXTENSION_MIN, MAX_PLANNED_MIN - session.plannedMin);
}

export function applyExtension(session: Session): Session {
  return { ...session, plannedMin: session.plannedMin + getExtensionMin(session) };
}

/** Completes a due session at its scheduled end, however late it is observed. */
export function applyCompletion(session: Session, remainingDistanceSec: number): Session {
  const focusedSec = getPlannedSec(session);
  return {
    ...session,
    state: "completed",
    endedAt: new Date(getScheduledEndMs(session)).toISOString(),
    focusedSec,
    creditedDistanceSec: Math.min(focusedSec, remainingDistanceSec),
  };
}

export function applyAbandonment(session: Session, nowMs: number): Session {
  return {
    ...applyResume(session, nowMs),
    state: "abandoned",
    endedAt: new Date(nowMs).toISOString(),
    focusedSec: getFocusedSec(session, nowMs),
  };
}
