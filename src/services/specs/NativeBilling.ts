import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

type NativePeriod = {
  unit: "day" | "week" | "month" | "year";
  unitCount: number;
};

export type NativeProduct = {
  productId: string;
  displayPrice: string;
  isFamilyShareable: boolean;
  period: NativePeriod;
  /** Absent if the product has no free introductory offer. */
  freeTrial?: NativePeriod;
  /** Can be true for a product without an introductory offer. */
  isEligibleForIntroOffer: boolean;
};

type NativeEntitlement = {
  productId: string;
  expiresAtMs?: number;
};

export interface Spec extends TurboModule {
  /** Resolves with the subscriptions among `productIds`, in no particular order. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchase(productId: string): Promise<"purchased" | "pending" | "cancelled">;
  /** Resolves false if the user cancels the Apple Account prompt, and sometimes while offline. */
  syncTransactions(): Promise<boolean>;
  /** Resolves with the verified `Transaction.currentEntitlements`. */
  getEntitlements(): Promise<NativeEntitlement[]>;
  showManageSubscriptions(): Promise<void>;
  /** No event is emitted before this call. */
  startEvents(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeBilling");
