export type BillingPeriod = "month" | "year";

export interface FreeTrial {
  unit: "day" | "week" | "month" | "year";
  unitCount: number;
}

export interface Plan {
  productId: string;
  period: BillingPeriod;
  /** The renewal price, localized by the store: "$19.99". */
  displayPrice: string;
  /** Null if the product has no free introductory offer or the user is not eligible for it. */
  freeTrial: FreeTrial | null;
  isFamilyShareable: boolean;
}

export interface StoreEntitlement {
  active: boolean;
  productId: string | null;
  /** An ISO 8601 instant. It can be in the past while `active` is true, during a grace period. */
  expiresAt: string | null;
}

export type PurchaseResult = "purchased" | "pending" | "cancelled" | "failed";
