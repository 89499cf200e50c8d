import { createAction } from "@reduxjs/toolkit";
import type { TrailAttempt } from "../types/history";
import type { Session } from "../types/session";

// Events that more than one slice handles.

/** A session was completed or abandoned. Dispatching it again for the same id changes nothing. */
export const sessionEnded = createAction<{ session: Session; attempt: TrailAttempt }>(
  "session/ended",
);

export const intentionMarked = createAction<{ sessionId: string; isDone: boolean }>(
  "session/intentionMarked",
);

export const progressReset = createAction("progress/reset");
