import { createAttempt } from "../../domain/progress/createAttempt";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import { createId } from "../createId";
import { progressReset } from "../sharedActions";
import type { AppThunk } from "../storeTypes";
import { selectHistorySummary } from "./historySelectors";
import { trailRestarted } from "./historySlice";

/** Begins a new attempt at 0. Earlier finishes and lifetime miles stay. */
export function restartTrail(trailId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const progress = selectHistorySummary(getState()).progressByTrailId.get(trailId);
    if (!progress || progress.distanceSec === 0) return;
    const attempt = createAttempt({
      id: createId(),
      trail: progress.attempt.trail,
      previousAttempt: progress.attempt,
      nowMs: clock.getNowMs(),
    });
    dispatch(trailRestarted(attempt));
  };
}

/** Clears history and the last intention and trail. Has no effect while there is a session. */
export function resetProgress(): AppThunk {
  return (dispatch, getState) => {
    if (!selectActiveSession(getState())) dispatch(progressReset());
  };
}
