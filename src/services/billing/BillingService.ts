import type { Plan, PurchaseResult, StoreEntitlement } from "../../types/billing";
import type { Unsubscribe } from "../../types/unsubscribe";

export interface BillingService {
  /** Rejects if the store is unreachable. Resolves with no plan if the store lists none. */
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Prompts for the Apple Account. Rejects if the store is unreachable. */
  restore(): Promise<StoreEntitlement | "cancelled">;
  /** Rejects if the entitlement is unknown, as it can be while offline. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the system's subscription sheet and resolves when it closes. */
  manageSubscription(): Promise<void>;
  /** Reports renewals, refunds, approved Ask to Buy requests and purchases on other devices. */
  subscribe(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}
