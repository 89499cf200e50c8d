import { useStore } from "react-redux";
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from "../store/purchase/billingActions";
import type { AppStore } from "../store/storeTypes";
import { useExclusiveTask } from "./useExclusiveTask";
import { useServices } from "./useServices";

const useAppStore = useStore.withTypes<AppStore>();

export type Billing = ReturnType<typeof useBilling>;

/** The App Store actions of the paywall and Settings. One runs at a time. */
export function useBilling() {
  const store = useAppStore();
  const services = useServices();
  const { runTask, ...taskState } = useExclusiveTask<
    "purchase" | "restore" | "manage",
    BillingOutcome
  >();
  return {
    ...taskState,
    purchase: (productId: string) =>
      runTask("purchase", () => purchasePlan(store, services, productId)),
    restore: () => runTask("restore", () => restorePurchases(store, services)),
    manage: () => runTask("manage", () => manageSubscription(store, services)),
  };
}
