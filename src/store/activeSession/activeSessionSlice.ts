import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { isInProgress } from "../../domain/session/timer";
import { applyExtension, applyPause, applyResume } from "../../domain/session/transitions";
import { trailAttemptSchema, type TrailAttempt } from "../../types/history";
import { instantSchema, sessionSchema, type Session } from "../../types/session";
import { intentionMarked, sessionEnded } from "../sharedActions";

export const activeSessionStateSchema = z.object({
  /** An ended session stays here until history is saved and Recap is dismissed. */
  session: z.nullable(sessionSchema),
  /** The session's attempt. A new one enters history only when the session ends. */
  attempt: z.nullable(trailAttemptSchema),
  breakEndsAt: z.nullable(instantSchema),
});
type ActiveSessionState = z.infer<typeof activeSessionStateSchema>;

const initialState: ActiveSessionState = { session: null, attempt: null, breakEndsAt: null };

export const activeSessionSlice = createSlice({
  name: "activeSession",
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<{ session: Session; attempt: TrailAttempt }>) {
      if (state.session && isInProgress(state.session)) return state;
      return { ...payload, breakEndsAt: null };
    },
    sessionPaused(state, { payload }: PayloadAction<{ nowMs: number }>) {
      if (state.session) state.session = applyPause(state.session, payload.nowMs);
    },
    sessionResumed(state, { payload }: PayloadAction<{ nowMs: number }>) {
      if (state.session) state.session = applyResume(state.session, payload.nowMs);
    },
    sessionExtended(state) {
      if (state.session && isInProgress(state.session)) {
        state.session = applyExtension(state.session);
      }
    },
    sessionShielded({ session }, { payload }: PayloadAction<{ sessionId: string }>) {
      if (session?.id === payload.sessionId && isInProgress(session)) session.shielded = true;
    },
    breakStarted(state, { payload }: PayloadAction<{ endsAt: string }>) {
      if (state.session?.state === "completed") state.breakEndsAt = payload.endsAt;
    },
    breakEnded(state) {
      state.breakEndsAt = null;
    },
    recapDismissed(state) {
      return state.session && isInProgress(state.session) ? state : initialState;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, (state, { payload }) => {
        state.session = payload.session;
      })
      .addCase(intentionMarked, ({ session }, { payload }) => {
        if (session?.id === payload.sessionId) session.intentionDone = payload.isDone;
      }),
});

export const {
  sessionStarted,
  sessionPaused,
  sessionResumed,
  sessionExtended,
  sessionShielded,
  breakStarted,
  breakEnded,
  recapDismissed,
} = activeSessionSlice.actions;
