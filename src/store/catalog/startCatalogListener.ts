import type { AppServices } from "../../services/AppServices";
import type { Unsubscribe } from "../../types/unsubscribe";
import type { AppStore } from "../storeTypes";
import type { CatalogRequest } from "./catalogRequestsSlice";
import { refreshParks, refreshTrails } from "./catalogThunks";

/** A rate limit or a refused key does not depend on the connection, so only the user retries it. */
function isRetryable({ failure }: CatalogRequest): boolean {
  return failure === "offline" || failure === "unavailable";
}

/** Repeats the failed catalog requests when the connection returns. */
export function startCatalogListener(store: AppStore, services: AppServices): Unsubscribe {
  return services.connectivity.subscribe(isOnline => {
    if (!isOnline) return;
    const { parks, trailsByParkId } = store.getState().catalogRequests;
    if (isRetryable(parks)) void store.dispatch(refreshParks());
    for (const [parkId, request] of Object.entries(trailsByParkId)) {
      if (isRetryable(request)) void store.dispatch(refreshTrails(parkId));
    }
  });
}
