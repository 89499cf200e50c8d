import { compareHistories, type HistoryDifference } from "../../domain/journey/compareHistories";
import { selectHistory } from "../history/historySelectors";
import { historySlice, sessionDeleted } from "../history/historySlice";
import type { AppThunk } from "../storeTypes";

/** Returns what deleting the session would remove. Changes no state. */
export function previewDeletion(sessionId: string, todayDate: string): AppThunk<HistoryDifference> {
  return (_dispatch, getState) => {
    const history = selectHistory(getState());
    const remainingHistory = historySlice.reducer(history, sessionDeleted({ sessionId }));
    return compareHistories(remainingHistory, history, todayDate);
  };
}
