import { DAY_MS } from "../../src/domain/calendar/localDate";
import { createRunningSession } from "../../src/domain/session/transitions";
import type { Clock } from "../../src/services/clock/Clock";
import type { History, TrailAttempt } from "../../src/types/history";
import type { Session } from "../../src/types/session";
import type { TrailSnapshot } from "../../src/types/trail";
import { HistoryBuilder } from "./HistoryBuilder";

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

export function getSampleAttemptId(trailId: string, passNumber: number): string {
  return `${trailId}/${passNumber}`;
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
  const builder = new HistoryBuilder(getSampleAttemptId);
  hikes.forEach((hike, index) => {
    const { trail, daysAgo = 1, plannedMin = 25, abandonedAtMin, intentionDone = false } = hike;
    // Hikes of one day end an hour apart, the last of them now.
    const laterCount = hikes
      .slice(index + 1, index + 24)
      .filter(laterHike => laterHike.daysAgo === hike.daysAgo).length;
    const startMs = clock.getNowMs() - daysAgo * DAY_MS - (laterCount * 60 + plannedMin) * 60_000;
    const attempt = builder.getOrAddAttempt(trail, startMs);
    const session = createSampleSession(clock, `sample-${index}`, attempt, startMs, hike);
    builder.addSession({ ...session, intentionDone }, abandonedAtMin);
  });
  return builder.history;
}
