import type { StoreEntitlement } from "../../types/billing";
import type { AppThunk } from "../storeTypes";
import { entitlementReceived } from "./entitlementSlice";

const STORE_TIMEOUT_MS = 3000;

export function cacheEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const checkedAt = new Date(clock.getNowMs()).toISOString();
    dispatch(entitlementReceived({ ...entitlement, checkedAt }));
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    // A rejection means that the entitlement is unknown, and the cached one then stands.
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) dispatch(cacheEntitlement(entitlement));
  };
}

/**
 * Resolves true if the free hike is unused or a subscription is active. It waits at most
 * STORE_TIMEOUT_MS for the store. `expiresAt` is ignored, since a grace period outlasts it.
 */
export function checkCanStart(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    if (!getState().entitlement.freeHikeUsed) return true;
    await new Promise<void>(resolve => {
      const cancelTimeout = clock.startTimer(resolve, STORE_TIMEOUT_MS);
      void dispatch(refreshEntitlement()).then(cancelTimeout).then(resolve);
    });
    return getState().entitlement.active;
  };
}
