import type { PurchaseResult, StoreEntitlement } from "../../types/billing";
import { cacheEntitlement, refreshEntitlement } from "../entitlement/entitlementThunks";
import type { AppThunk } from "../storeTypes";
import { purchaseVerified } from "./purchaseSlice";

export type BillingOutcome =
  PurchaseResult | "restored" | "nothingToRestore" | "restoreFailed" | "manageFailed";

function grantEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(purchaseVerified({ nowMs: clock.getNowMs() }));
    dispatch(cacheEntitlement(entitlement));
  };
}

export function purchasePlan(productId: string): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(productId);
    if (result === "purchased") {
      dispatch(grantEntitlement({ active: true, productId, expiresAt: null }));
      // Only `expiresAt` is missing, so nothing waits for this request.
      void dispatch(refreshEntitlement());
    }
    return result;
  };
}

/** Resolves null if the user cancelled the Apple Account prompt. */
export function restorePurchases(): AppThunk<Promise<BillingOutcome | null>> {
  return async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore().catch(() => null);
    if (entitlement === null) return "restoreFailed";
    if (entitlement === "cancelled") return null;
    if (!entitlement.active) {
      dispatch(cacheEntitlement(entitlement));
      return "nothingToRestore";
    }
    dispatch(grantEntitlement(entitlement));
    return "restored";
  };
}

/** Opens the system's subscription sheet, and resolves null once it has closed. */
export function manageSubscription(): AppThunk<Promise<BillingOutcome | null>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      await billing.manageSubscription();
    } catch {
      return "manageFailed";
    }
    void dispatch(refreshEntitlement());
    return null;
  };
}
