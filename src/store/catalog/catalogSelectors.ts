import { createSelector } from "@reduxjs/toolkit";
import { createTrailSnapshot } from "../../domain/catalog/createTrailSnapshot";
import type { Park } from "../../types/catalog";
import type { TrailSnapshot } from "../../types/trail";
import type { RootState } from "../storeTypes";
import { type CatalogRequest, IDLE_REQUEST } from "./catalogRequestsSlice";

const NO_PARKS: Park[] = [];

export const selectParkList = (state: RootState) => state.catalog.parkList;

export const selectParks = (state: RootState): Park[] => selectParkList(state)?.parks ?? NO_PARKS;

export const selectPark = (state: RootState, parkId: string): Park | undefined =>
  selectParks(state).find(park => park.id === parkId);

export const selectCachedTrails = (state: RootState, parkId: string) =>
  state.catalog.trailsByParkId[parkId];

export const selectParksRequest = (state: RootState): CatalogRequest => state.catalogRequests.parks;

export const selectTrailsRequest = (state: RootState, parkId: string): CatalogRequest =>
  state.catalogRequests.trailsByParkId[parkId] ?? IDLE_REQUEST;

/** Returns the cached trails of `parkId`, or an empty array if the park is not cached. */
export const selectTrailSnapshots = createSelector(
  [selectPark, selectCachedTrails],
  (park, cachedTrails): TrailSnapshot[] =>
    park && cachedTrails ? cachedTrails.trails.map(trail => createTrailSnapshot(park, trail)) : [],
);
