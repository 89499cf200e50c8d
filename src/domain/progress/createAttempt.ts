import type { TrailAttempt } from "../../types/history";
import type { TrailSnapshot } from "../../types/trail";

interface AttemptStart {
  id: string;
  trail: TrailSnapshot;
  previousAttempt: TrailAttempt | undefined;
  nowMs: number;
}

export function createAttempt({ id, trail, previousAttempt, nowMs }: AttemptStart): TrailAttempt {
  return {
    id,
    trail,
    passNumber: (previousAttempt?.passNumber ?? 0) + 1,
    startedAt: new Date(nowMs).toISOString(),
  };
}
