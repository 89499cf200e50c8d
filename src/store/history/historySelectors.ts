import { createSelector } from "@reduxjs/toolkit";
import { getStreaks } from "../../domain/progress/streaks";
import { summarizeHistory } from "../../domain/progress/summarizeHistory";
import { getRecentIntentions } from "../../domain/session/recentIntentions";
import type { History } from "../../types/history";
import type { RootState } from "../storeTypes";

/** Selects by field, since redux-persist copies the slice object at each `saveState`. */
export const selectHistory = createSelector(
  [(state: RootState) => state.history.attempts, (state: RootState) => state.history.sessions],
  (attempts, sessions): History => ({ attempts, sessions }),
);

/** Totals, progress by trail, stamps and minutes by day. */
export const selectHistorySummary = createSelector([selectHistory], summarizeHistory);

export const selectStreaks = createSelector(
  [selectHistorySummary, (_state: RootState, todayDate: string) => todayDate],
  (summary, todayDate) => getStreaks(summary.focusedSecByDate.keys(), todayDate),
);

export const selectRecentIntentions = createSelector([selectHistory], history =>
  getRecentIntentions(history.sessions),
);
