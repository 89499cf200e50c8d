import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { History, TrailAttempt } from "../../types/history";
import { intentionMarked, progressReset, sessionEnded } from "../sharedActions";

const initialState: History = { attempts: [], sessions: [] };

/** Searching a draft would create a proxy for each of up to thousands of sessions. */
function getPlainHistory(draft: History): History {
  return original(draft) ?? draft;
}

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    trailRestarted(state, { payload: attempt }: PayloadAction<TrailAttempt>) {
      state.attempts.push(attempt);
    },
    sessionDeleted(state, { payload }: PayloadAction<{ sessionId: string }>) {
      state.sessions = getPlainHistory(state).sessions.filter(({ id }) => id !== payload.sessionId);
    },
    /** The payload is the current history merged with a backup. */
    historyImported(_state, { payload: mergedHistory }: PayloadAction<History>) {
      return mergedHistory;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, (state, { payload: { session, attempt } }) => {
        const { attempts, sessions } = getPlainHistory(state);
        if (!attempts.some(({ id }) => id === attempt.id)) state.attempts.push(attempt);
        if (!sessions.some(({ id }) => id === session.id)) state.sessions.push(session);
      })
      .addCase(intentionMarked, (state, { payload }) => {
        const { sessions } = getPlainHistory(state);
        const session = state.sessions[sessions.findIndex(({ id }) => id === payload.sessionId)];
        if (session) session.intentionDone = payload.isDone;
      })
      .addCase(progressReset, () => initialState),
});

export const { trailRestarted, sessionDeleted, historyImported } = historySlice.actions;
