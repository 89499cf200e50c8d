import { createEmitter } from "../../helpers/createEmitter";
import type { Plan, StoreEntitlement } from "../../types/billing";
import { applyTimeout } from "../applyTimeout";
import type { NativeProduct, Spec } from "../specs/NativeBilling";
import type { BillingService } from "./BillingService";
import { PRODUCT_IDS } from "./productIds";

const STORE_TIMEOUT_MS = 15_000;

/** Returns null for a renewal period that the paywall cannot describe. */
function createPlan(product: NativeProduct): Plan | null {
  const { unit, unitCount } = product.period;
  if (unitCount !== 1 || (unit !== "month" && unit !== "year")) return null;
  return {
    productId: product.productId,
    period: unit,
    displayPrice: product.displayPrice,
    freeTrial: product.isEligibleForIntroOffer ? (product.freeTrial ?? null) : null,
    isFamilyShareable: product.isFamilyShareable,
  };
}

export function createDeviceBillingService(native: Spec): BillingService {
  const entitlementChanges = createEmitter<StoreEntitlement>();

  async function getPlans(): Promise<Plan[]> {
    const products = await applyTimeout(
      native.getProducts(PRODUCT_IDS),
      STORE_TIMEOUT_MS,
      "getProducts",
    );
    return products
      .flatMap(product => createPlan(product) ?? [])
      .sort((a, b) => PRODUCT_IDS.indexOf(a.productId) - PRODUCT_IDS.indexOf(b.productId));
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const entitlements = await applyTimeout(
      native.getEntitlements(),
      STORE_TIMEOUT_MS,
      "getEntitlements",
    );
    // A user can hold two: their own subscription and a family member's.
    const [latest] = entitlements.sort((a, b) => (b.expiresAtMs ?? 0) - (a.expiresAtMs ?? 0));
    if (!latest) {
      // StoreKit can also list nothing while offline. This request rejects in that case.
      await getPlans();
      return { active: false, productId: null, expiresAt: null };
    }
    const { productId, expiresAtMs } = latest;
    const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
    return { active: true, productId, expiresAt };
  }

  native.onTransactionUpdate(() => {
    getEntitlement().then(entitlementChanges.emit, console.warn);
  });
  native.startEvents();

  return {
    getPlans,
    getEntitlement,
    async purchase(productId) {
      try {
        return await native.purchase(productId);
      } catch (error) {
        console.warn(`The purchase of productId ${productId} failed`, error);
        return "failed";
      }
    },
    async restore() {
      if (await native.syncTransactions()) return getEntitlement();
      // StoreKit also reports a cancellation while offline. This request rejects in that case.
      await getPlans();
      return "cancelled";
    },
    manageSubscription: () => native.showManageSubscriptions(),
    subscribe: entitlementChanges.subscribe,
  };
}
