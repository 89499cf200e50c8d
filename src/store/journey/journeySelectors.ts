import { createSelector } from "@reduxjs/toolkit";
import { listStampEntries } from "../../domain/journey/stampCollection";
import { listWalkedTrails } from "../../domain/journey/walkedTrails";
import { selectParks } from "../catalog/catalogSelectors";
import { selectHistory, selectHistorySummary } from "../history/historySelectors";
import type { RootState } from "../storeTypes";

/** Returns the local date of the oldest session, or undefined if there is no session. */
export function selectFirstDate(state: RootState): string | undefined {
  return selectHistory(state).sessions[0]?.localDate;
}

export const selectWalkedTrails = createSelector([selectHistorySummary], listWalkedTrails);

export const selectStampEntries = createSelector(
  [selectHistorySummary, selectParks],
  listStampEntries,
);
