import { DAY_MS } from "../../src/domain/calendar/localDate";
import { getLengthSec } from "../../src/domain/progress/distance";
import {
  applyAbandonment,
  applyCompletion,
  createRunningSession,
} from "../../src/domain/session/transitions";
import type { Clock } from "../../src/services/clock/Clock";
import type { History, TrailAttempt } from "../../src/types/history";
import type { Session } from "../../src/types/session";
import type { TrailSnapshot } from "../../src/types/trail";

export const SAMPLE_INTENTION = "Draft the thesis intro";

export interface SampleHike {
  trail: TrailSnapshot;
  plannedMin?: number;
  daysAgo?: number;
  intention?: string;
  intentionDone?: boolean;
  /** Ends the session early after this many minutes. */
  abandonedAtMin?: number;
}

export function createSampleAttempt(trail: TrailSnapshot, passNumber: number, nowMs: number) {
  const startedAt = new Date(nowMs).toISOString();
  return { id: `${trail.id}/${passNumber}`, trail, passNumber, startedAt } satisfies TrailAttempt;
}

/** Returns a session that started at `startMs` and is still running. */
export function createSampleSession(
  clock: Clock,
  id: string,
  attempt: TrailAttempt,
  startMs: number,
  { plannedMin = 25, intention = SAMPLE_INTENTION }: Partial<SampleHike>,
): Session {
  const utcOffsetMin = clock.getUtcOffsetMin(startMs);
  const soundId = "alpine-creek";
  return createRunningSession({
    id,
    intention,
    soundId,
    plannedMin,
    attempt,
    utcOffsetMin,
    nowMs: startMs,
  });
}

/** Walks `hikes`, oldest first, by the app's rules. A hike on a finished trail restarts it. */
export function createSampleHistory(clock: Clock, hikes: SampleHike[]): History {
  const history: History = { attempts: [], sessions: [] };
  const passesByTrailId = new Map<string, { attempt: TrailAttempt; remainingSec: number }>();
  hikes.forEach((hike, index) => {
    const { trail, daysAgo = 1, plannedMin = 25, abandonedAtMin, intentionDone = false } = hike;
    // Hikes of one day end an hour apart, the last of them now.
    const laterCount = hikes
      .slice(index + 1, index + 24)
      .filter(h => h.daysAgo === hike.daysAgo).length;
    const startMs = clock.getNowMs() - daysAgo * DAY_MS - (laterCount * 60 + plannedMin) * 60_000;
    let pass = passesByTrailId.get(trail.id);
    if (!pass || pass.remainingSec === 0) {
      const attempt = createSampleAttempt(trail, (pass?.attempt.passNumber ?? 0) + 1, startMs);
      pass = { attempt, remainingSec: getLengthSec(trail) };
      passesByTrailId.set(trail.id, pass);
      history.attempts.push(attempt);
    }
    const running = createSampleSession(clock, `sample-${index}`, pass.attempt, startMs, hike);
    const session =
      abandonedAtMin === undefined
        ? applyCompletion(running, pass.remainingSec)
        : applyAbandonment(running, startMs + abandonedAtMin * 60_000);
    pass.remainingSec -= session.creditedDistanceSec;
    history.sessions.push({ ...session, intentionDone });
  });
  return history;
}
