import type { StoreEntitlement } from "../../types/billing";
import type { AppThunk } from "../storeTypes";
import { entitlementReceived } from "./entitlementSlice";

const STORE_TIMEOUT_MS = 3000;
/** Longer than any entitlement request that was in flight during a purchase. */
const STALE_REPLY_WINDOW_MS = 60_000;

/** Ignores an inactive `entitlement` shortly after a verified purchase, which it must predate. */
export function cacheEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const { verifiedAtMs } = getState().purchase;
    const isPurchaseRecent = verifiedAtMs !== null && nowMs - verifiedAtMs < STALE_REPLY_WINDOW_MS;
    if (isPurchaseRecent && !entitlement.active) return;
    dispatch(entitlementReceived({ ...entitlement, checkedAt: new Date(nowMs).toISOString() }));
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const wasActive = getState().entitlement.active;
    // A rejection means that the entitlement is unknown, and the cached one then stands.
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (!entitlement) return;
    // A transaction update, such as an approved Ask to Buy request, can overtake the reply.
    const isStale = !entitlement.active && !wasActive && getState().entitlement.active;
    if (!isStale) dispatch(cacheEntitlement(entitlement));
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
