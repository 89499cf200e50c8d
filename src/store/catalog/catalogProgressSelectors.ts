import { createSelector } from "@reduxjs/toolkit";
import { listTrails } from "../../domain/catalog/trailListing";
import { isUnderway } from "../../domain/progress/attemptProgress";
import { selectHistorySummary } from "../history/historySelectors";
import { selectCachedTrails, selectPark } from "./catalogSelectors";

/** The ids of the parks that have a trail in progress. */
export const selectUnderwayParkIds = createSelector(
  [selectHistorySummary],
  ({ progressByTrailId }) =>
    new Set(
      [...progressByTrailId.values()].filter(isUnderway).map(({ attempt }) => attempt.trail.parkId),
    ),
);

export const selectTrailListings = createSelector(
  [selectPark, selectCachedTrails, selectHistorySummary],
  (park, cachedTrails, { progressByTrailId }) =>
    park ? listTrails(park, cachedTrails?.trails ?? [], progressByTrailId) : [],
);
