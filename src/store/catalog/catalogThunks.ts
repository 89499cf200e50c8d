import { canReplaceCache, isCacheExpired } from "../../domain/catalog/cachePolicy";
import { getCatalogFailure } from "../../services/nps/NpsError";
import type { CatalogFailure } from "../../types/catalog";
import type { AppThunk } from "../storeTypes";
import {
  parksRequested,
  parksRequestSettled,
  trailsRequested,
  trailsRequestSettled,
} from "./catalogRequestsSlice";
import {
  selectCachedTrails,
  selectPark,
  selectParkList,
  selectParksRequest,
  selectTrailsRequest,
} from "./catalogSelectors";
import { parksFetched, trailsFetched } from "./catalogSlice";

/** Runs `request` unless the device is offline, and resolves with its failure or null. */
function runRequest(
  request: () => Promise<CatalogFailure | null>,
): AppThunk<Promise<CatalogFailure | null>> {
  return async (_dispatch, _getState, { connectivity }) => {
    if (!(await connectivity.isOnline())) return "offline";
    const failure = await request().catch(getCatalogFailure);
    return failure === "unavailable" && !(await connectivity.isOnline()) ? "offline" : failure;
  };
}

/** Fetches the park list regardless of the cache age. A failure keeps the cache. */
export function refreshParks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, nps }) => {
    if (selectParksRequest(getState()).isPending) return;
    dispatch(parksRequested());
    const failure = await dispatch(
      runRequest(async () => {
        const parks = await nps.fetchParks();
        dispatch(parksFetched({ parks, cachedAt: new Date(clock.getNowMs()).toISOString() }));
        return null;
      }),
    );
    dispatch(parksRequestSettled({ failure }));
  };
}

/** Fetches the trails of `parkId` regardless of the cache age. A failure keeps the cache. */
export function refreshTrails(parkId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, nps }) => {
    const park = selectPark(getState(), parkId);
    if (park === undefined || selectTrailsRequest(getState(), parkId).isPending) return;
    dispatch(trailsRequested({ parkId }));
    const failure = await dispatch(
      runRequest(async () => {
        const { failure: sourceFailure, ...fetched } = await nps.fetchTrails(park);
        if (!canReplaceCache(selectCachedTrails(getState(), parkId), fetched)) {
          return sourceFailure ?? "unavailable";
        }
        const cachedAt = new Date(clock.getNowMs()).toISOString();
        dispatch(trailsFetched({ ...fetched, parkId, cachedAt }));
        return sourceFailure;
      }),
    );
    dispatch(trailsRequestSettled({ parkId, failure }));
  };
}

/** Fetches the park list if it is missing or expired. */
export function loadParks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const parkList = selectParkList(getState());
    if (parkList && !isCacheExpired(parkList.cachedAt, clock.getNowMs())) return;
    await dispatch(refreshParks());
  };
}

/** Fetches the trails of `parkId` if they are missing, incomplete or expired. */
export function loadTrails(parkId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const cached = selectCachedTrails(getState(), parkId);
    if (cached?.isComplete && !isCacheExpired(cached.cachedAt, clock.getNowMs())) return;
    await dispatch(refreshTrails(parkId));
  };
}
