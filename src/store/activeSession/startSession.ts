import { isFinished } from "../../domain/progress/attemptProgress";
import { createAttempt } from "../../domain/progress/createAttempt";
import { getIntentionError } from "../../domain/session/setupRules";
import { createRunningSession } from "../../domain/session/transitions";
import { createId } from "../createId";
import { requestNotificationPermission } from "../device/deviceThunks";
import { checkCanStart } from "../entitlement/entitlementThunks";
import { selectSetupProgress } from "../lastSetup/lastSetupSelectors";
import { startRequested, startSettled } from "../status/statusSlice";
import type { AppThunk } from "../storeTypes";
import { selectActiveSession, selectSessionInProgress } from "./activeSessionSelectors";
import { sessionStarted } from "./activeSessionSlice";

export type StartResult = "started" | "invalidSetup" | "needsSubscription" | "unsaved" | "ignored";

/** Starts a session with the last setup. Every Start button goes through this gate. */
export function startSession(): AppThunk<Promise<StartResult>> {
  return async (dispatch, getState, { saveState }) => {
    const { status, lastSetup } = getState();
    if (status.isStarting || selectSessionInProgress(getState())) return "ignored";
    if (!lastSetup.trail || getIntentionError(lastSetup.intention)) return "invalidSetup";

    dispatch(startRequested());
    try {
      if (!(await dispatch(checkCanStart()))) return "needsSubscription";
      // The new session replaces the one on Recap, which must be in stored history first.
      if (selectActiveSession(getState()) && !(await saveState())) return "unsaved";
      return dispatch(beginSession());
    } finally {
      dispatch(startSettled());
    }
  };
}

/** Reads the setup again, since it can change while the store is asked for the entitlement. */
function beginSession(): AppThunk<StartResult> {
  return (dispatch, getState, { clock }) => {
    const { trail, intention, soundId, plannedMin } = getState().lastSetup;
    if (!trail || getIntentionError(intention)) return "invalidSetup";

    const nowMs = clock.getNowMs();
    const progress = selectSetupProgress(getState());
    const attempt =
      progress && !isFinished(progress)
        ? progress.attempt
        : createAttempt({ id: createId(), trail, previousAttempt: progress?.attempt, nowMs });
    const session = createRunningSession({
      id: createId(),
      intention: intention.trim(),
      soundId,
      plannedMin,
      attempt,
      nowMs,
      utcOffsetMin: clock.getUtcOffsetMin(nowMs),
    });
    dispatch(sessionStarted({ session, attempt }));
    void dispatch(requestNotificationPermission());
    return "started";
  };
}
