import { createSelector } from "@reduxjs/toolkit";
import { createEmptyProgress } from "../../domain/progress/attemptProgress";
import { createRecap } from "../../domain/progress/recap";
import { isInProgress } from "../../domain/session/timer";
import type { Session } from "../../types/session";
import { selectHistorySummary } from "../history/historySelectors";
import type { RootState } from "../storeTypes";

/** Returns the session that is in progress or shown on Recap. */
export function selectActiveSession(state: RootState): Session | null {
  return state.activeSession.session;
}

export function selectSessionInProgress(state: RootState): Session | null {
  const session = selectActiveSession(state);
  return session && isInProgress(session) ? session : null;
}

/** Returns the progress of the active session's attempt. It includes that session once it ends. */
export const selectActiveProgress = createSelector(
  [(state: RootState) => state.activeSession.attempt, selectHistorySummary],
  (attempt, summary) =>
    attempt && (summary.progressByAttemptId.get(attempt.id) ?? createEmptyProgress(attempt)),
);

export const selectHikeInProgress = createSelector(
  [selectSessionInProgress, selectActiveProgress],
  (session, progress) => session && progress && { session, progress },
);

export const selectRecap = createSelector(
  [selectActiveSession, selectActiveProgress, selectHistorySummary],
  (session, progress, summary) =>
    session && progress && !isInProgress(session) ? createRecap(session, progress, summary) : null,
);
