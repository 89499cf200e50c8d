import type { Clock } from "../../services/clock/Clock";
import type { StoreEntitlement } from "../../types/billing";
import { cacheEntitlement } from "../entitlement/entitlementThunks";
import type { AppStore } from "../storeTypes";

/** Longer than the timeout of any entitlement request that was sent before the purchase. */
const STALE_REPLY_WINDOW_MS = 60_000;

/**
 * Caches the entitlement of a verified purchase or restore. For STALE_REPLY_WINDOW_MS it undoes
 * any "inactive" reply, which can only be older than the transaction.
 */
export function grantEntitlement(store: AppStore, clock: Clock, granted: StoreEntitlement): void {
  store.dispatch(cacheEntitlement(granted));
  const unsubscribe = store.subscribe(() => {
    if (!store.getState().entitlement.active) store.dispatch(cacheEntitlement(granted));
  });
  clock.startTimer(unsubscribe, STALE_REPLY_WINDOW_MS);
}
