import type { AppServices } from "../../services/AppServices";
import type { PurchaseResult } from "../../types/billing";
import { cacheEntitlement, refreshEntitlement } from "../entitlement/entitlementThunks";
import type { AppStore } from "../storeTypes";
import { grantEntitlement } from "./grantEntitlement";

export type BillingOutcome =
  PurchaseResult | "restored" | "nothingToRestore" | "restoreFailed" | "manageFailed";

export async function purchasePlan(
  store: AppStore,
  { billing, clock }: AppServices,
  productId: string,
): Promise<BillingOutcome> {
  const result = await billing.purchase(productId);
  if (result === "purchased") {
    grantEntitlement(store, clock, { active: true, productId, expiresAt: null });
    // Only `expiresAt` is missing, so nothing waits for this request.
    void store.dispatch(refreshEntitlement());
  }
  return result;
}

/** Resolves null if the user cancelled the Apple Account prompt. */
export async function restorePurchases(
  store: AppStore,
  { billing, clock }: AppServices,
): Promise<BillingOutcome | null> {
  const entitlement = await billing.restore().catch(() => null);
  if (entitlement === null) return "restoreFailed";
  if (entitlement === "cancelled") return null;
  if (!entitlement.active) {
    store.dispatch(cacheEntitlement(entitlement));
    return "nothingToRestore";
  }
  grantEntitlement(store, clock, entitlement);
  return "restored";
}

/** Opens the system's subscription sheet, and resolves null once it has closed. */
export async function manageSubscription(
  store: AppStore,
  { billing }: AppServices,
): Promise<BillingOutcome | null> {
  try {
    await billing.manageSubscription();
  } catch {
    return "manageFailed";
  }
  void store.dispatch(refreshEntitlement());
  return null;
}
