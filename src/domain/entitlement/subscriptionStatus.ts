export type SubscriptionStatus = "active" | "lapsed" | "freeHikeAvailable" | "freeHikeUsed";

interface EntitlementFlags {
  active: boolean;
  wasSubscribed: boolean;
  freeHikeUsed: boolean;
}

export function getSubscriptionStatus(entitlement: EntitlementFlags): SubscriptionStatus {
  if (entitlement.active) return "active";
  if (entitlement.wasSubscribed) return "lapsed";
  return entitlement.freeHikeUsed ? "freeHikeUsed" : "freeHikeAvailable";
}
