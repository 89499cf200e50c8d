import type { Session } from "../../src/types/session";
import { START_TIME } from "./testServices";

/** Returns a running 25-minute session that started at START_TIME, with `overrides` applied. */
export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    id: "session-1",
    intention: "Write the report",
    trailId: "trail-1",
    attemptId: "attempt-1",
    soundId: "forest",
    plannedMin: 25,
    state: "running",
    startedAt: START_TIME,
    endedAt: null,
    pausedAt: null,
    pausedTotalMs: 0,
    focusedSec: 0,
    creditedDistanceSec: 0,
    shielded: false,
    intentionDone: false,
    localDate: START_TIME.slice(0, 10),
    utcOffsetMin: 0,
    ...overrides,
  };
}
