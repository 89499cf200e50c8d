import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from "../../domain/entitlement/subscriptionStatus";
import type { RootState } from "../storeTypes";

export function selectSubscriptionStatus(state: RootState): SubscriptionStatus {
  return getSubscriptionStatus(state.entitlement);
}
