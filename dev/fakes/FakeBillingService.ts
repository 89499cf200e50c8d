import { DAY_MS } from "../../src/domain/calendar/localDate";
import { createEmitter } from "../../src/helpers/createEmitter";
import type { BillingService } from "../../src/services/billing/BillingService";
import type { Clock } from "../../src/services/clock/Clock";
import type { Plan, PurchaseResult, StoreEntitlement } from "../../src/types/billing";
import { ObservableFake } from "./ObservableFake";

const PERIOD_DAYS = { month: 30, year: 365 };

export const YEARLY_PRODUCT_ID = "focustimertrails.yearly";
export const MONTHLY_PRODUCT_ID = "focustimertrails.monthly";

export const NO_ENTITLEMENT: StoreEntitlement = { active: false, productId: null, expiresAt: null };

interface FakeBillingState {
  /** What the store reports on this device. */
  entitlement: StoreEntitlement;
  /** A subscription of the Apple Account that only Restore finds, as after some reinstalls. */
  restorableEntitlement: StoreEntitlement | null;
  purchaseResult: PurchaseResult;
  pendingProductId: string | null;
  cancelsRestore: boolean;
  isEligibleForTrial: boolean;
  isFamilyShareable: boolean;
  hasPlans: boolean;
  isOffline: boolean;
  delayMs: number;
  manageSheetCount: number;
}

export class FakeBillingService extends ObservableFake<FakeBillingState> implements BillingService {
  private readonly updates = createEmitter<StoreEntitlement>();
  readonly subscribe = this.updates.subscribe;

  constructor(private readonly clock: Clock) {
    super({
      entitlement: NO_ENTITLEMENT,
      restorableEntitlement: null,
      purchaseResult: "purchased",
      pendingProductId: null,
      cancelsRestore: false,
      isEligibleForTrial: true,
      isFamilyShareable: true,
      hasPlans: true,
      isOffline: false,
      delayMs: 0,
      manageSheetCount: 0,
    });
  }

  async getPlans(): Promise<Plan[]> {
    await this.waitForStore();
    if (!this.state.hasPlans) return [];
    const terms: Pick<Plan, "freeTrial" | "isFamilyShareable"> = {
      freeTrial: this.state.isEligibleForTrial ? { unit: "week", unitCount: 1 } : null,
      isFamilyShareable: this.state.isFamilyShareable,
    };
    return [
      { productId: YEARLY_PRODUCT_ID, period: "year", displayPrice: "$19.99", ...terms },
      { productId: MONTHLY_PRODUCT_ID, period: "month", displayPrice: "$2.99", ...terms },
    ];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.waitForDelay();
    const result = this.state.isOffline ? "failed" : this.state.purchaseResult;
    if (result === "pending") this.setState({ pendingProductId: productId });
    if (result === "purchased") this.grantSubscription(productId);
    return result;
  }

  async restore(): Promise<StoreEntitlement | "cancelled"> {
    await this.waitForStore();
    if (this.state.cancelsRestore) return "cancelled";
    this.setState({ entitlement: this.state.restorableEntitlement ?? this.state.entitlement });
    return this.state.entitlement;
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.waitForStore();
    return this.state.entitlement;
  }

  async manageSubscription(): Promise<void> {
    await this.waitForStore();
    this.setState({ manageSheetCount: this.state.manageSheetCount + 1 });
  }

  /** Simulates an approved Ask to Buy request, or a purchase on another device. */
  approvePurchase(): void {
    this.grantSubscription(this.state.pendingProductId ?? YEARLY_PRODUCT_ID);
    this.updates.emit(this.state.entitlement);
  }

  /** Simulates an expiry or a refund. */
  expireSubscription(): void {
    this.setState({ entitlement: NO_ENTITLEMENT, isEligibleForTrial: false });
    this.updates.emit(NO_ENTITLEMENT);
  }

  private grantSubscription(productId: string): void {
    const periodDays = PERIOD_DAYS[productId === YEARLY_PRODUCT_ID ? "year" : "month"];
    const expiresAt = new Date(this.clock.getNowMs() + periodDays * DAY_MS).toISOString();
    this.setState({
      entitlement: { active: true, productId, expiresAt },
      pendingProductId: null,
      isEligibleForTrial: false,
    });
  }

  private async waitForDelay(): Promise<void> {
    if (this.state.delayMs === 0) return;
    await new Promise<void>(resolve => this.clock.startTimer(resolve, this.state.delayMs));
  }

  private async waitForStore(): Promise<void> {
    await this.waitForDelay();
    if (this.state.isOffline) throw new Error("FakeBillingService: isOffline is true");
  }
}
