import { createAttempt } from "../../src/domain/progress/createAttempt";
import { getLengthSec } from "../../src/domain/progress/distance";
import { applyAbandonment, applyCompletion } from "../../src/domain/session/transitions";
import type { History, TrailAttempt } from "../../src/types/history";
import type { Session } from "../../src/types/session";
import type { TrailSnapshot } from "../../src/types/trail";

/** Builds a history by the app's rules, from sessions that are added oldest first. */
export class HistoryBuilder {
  readonly history: History = { attempts: [], sessions: [] };
  private readonly attemptsByTrailId = new Map<string, TrailAttempt>();
  private readonly remainingSecByTrailId = new Map<string, number>();

  constructor(private readonly createAttemptId: (trailId: string, passNumber: number) => string) {}

  /** Returns the distance that the current attempt has left, or 0 if the trail has none. */
  getRemainingSec(trailId: string): number {
    return this.remainingSecByTrailId.get(trailId) ?? 0;
  }

  /** Returns the unfinished attempt of `trail`, or adds one that starts at `nowMs`. */
  getOrAddAttempt(trail: TrailSnapshot, nowMs: number): TrailAttempt {
    const previousAttempt = this.attemptsByTrailId.get(trail.id);
    if (previousAttempt && this.getRemainingSec(trail.id) > 0) return previousAttempt;
    const id = this.createAttemptId(trail.id, (previousAttempt?.passNumber ?? 0) + 1);
    const attempt = createAttempt({ id, trail, previousAttempt, nowMs });
    this.attemptsByTrailId.set(trail.id, attempt);
    this.remainingSecByTrailId.set(trail.id, getLengthSec(trail));
    this.history.attempts.push(attempt);
    return attempt;
  }

  /** Adds `runningSession` as completed, or as abandoned after `abandonedAtMin` minutes. */
  addSession(runningSession: Session, abandonedAtMin?: number): void {
    const { trailId, startedAt } = runningSession;
    const remainingSec = this.getRemainingSec(trailId);
    const session =
      abandonedAtMin === undefined
        ? applyCompletion(runningSession, remainingSec)
        : applyAbandonment(runningSession, Date.parse(startedAt) + abandonedAtMin * 60_000);
    this.remainingSecByTrailId.set(trailId, remainingSec - session.creditedDistanceSec);
    this.history.sessions.push(session);
  }
}
