import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from "../store/purchase/purchaseThunks";
import { useAppDispatch } from "./useAppStore";
import { useExclusiveTask } from "./useExclusiveTask";

export type Billing = ReturnType<typeof useBilling>;

/** The App Store actions of the paywall and Settings. One runs at a time. */
export function useBilling() {
  const dispatch = useAppDispatch();
  const { runTask, ...taskState } = useExclusiveTask<
    "purchase" | "restore" | "manage",
    BillingOutcome
  >();
  return {
    ...taskState,
    purchase: (productId: string) => runTask("purchase", () => dispatch(purchasePlan(productId))),
    restore: () => runTask("restore", () => dispatch(restorePurchases())),
    manage: () => runTask("manage", () => dispatch(manageSubscription())),
  };
}
