import type { UnknownAction } from "@reduxjs/toolkit";
import { getRemainingDistanceSec } from "../../domain/progress/attemptProgress";
import { isDue, isInProgress } from "../../domain/session/timer";
import { applyAbandonment, applyCompletion } from "../../domain/session/transitions";
import { sessionEnded } from "../sharedActions";
import type { AppThunk } from "../storeTypes";
import {
  selectActiveProgress,
  selectActiveSession,
  selectSessionInProgress,
} from "./activeSessionSelectors";
import {
  breakStarted,
  recapDismissed,
  sessionExtended,
  sessionPaused,
  sessionResumed,
} from "./activeSessionSlice";

export const BREAK_MIN = 5;

/** Completes the session if its time has run out. Runs at launch, on foreground and at the deadline. */
export function reconcileSession(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    const progress = selectActiveProgress(getState());
    if (!session || !progress || !isDue(session, clock.getNowMs())) return;
    const completedSession = applyCompletion(session, getRemainingDistanceSec(progress));
    dispatch(sessionEnded({ session: completedSession, attempt: progress.attempt }));
  };
}

/**
 * Repeats the ending of the active session at launch. The slices are written separately, so a
 * termination can leave the ending in only some of them.
 */
export function repairSessionEnding(): AppThunk {
  return (dispatch, getState) => {
    const { session, attempt } = getState().activeSession;
    if (!session || !attempt) return;
    const latestSession =
      getState().history.sessions.find(({ id }) => id === session.id) ?? session;
    if (!isInProgress(latestSession)) dispatch(sessionEnded({ session: latestSession, attempt }));
  };
}

/** Dispatches the user's command, unless the session is due: then completion wins. */
function dispatchUnlessDue(createAction: (nowMs: number) => UnknownAction): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    dispatch(reconcileSession());
    if (selectSessionInProgress(getState())) dispatch(createAction(nowMs));
  };
}

export function pauseSession(): AppThunk {
  return dispatchUnlessDue(nowMs => sessionPaused({ nowMs }));
}

export function resumeSession(): AppThunk {
  return dispatchUnlessDue(nowMs => sessionResumed({ nowMs }));
}

export function extendSession(): AppThunk {
  return dispatchUnlessDue(() => sessionExtended());
}

export function abandonSession(): AppThunk {
  return (dispatch, getState) => {
    const { session, attempt } = getState().activeSession;
    if (!session || !attempt) return;
    dispatch(
      dispatchUnlessDue(nowMs =>
        sessionEnded({ session: applyAbandonment(session, nowMs), attempt }),
      ),
    );
  };
}

export function startBreak(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const endsAt = new Date(clock.getNowMs() + BREAK_MIN * 60_000).toISOString();
    dispatch(breakStarted({ endsAt }));
  };
}

/** Releases the ended session once it is saved in history. After a failed write, Recap stays. */
export function dismissRecap(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { saveState }) => {
    const session = selectActiveSession(getState());
    if (!session || isInProgress(session) || !(await saveState())) return;
    // A session that replaced this one during the write may not be saved yet.
    if (selectActiveSession(getState())?.id === session.id) dispatch(recapDismissed());
  };
}
