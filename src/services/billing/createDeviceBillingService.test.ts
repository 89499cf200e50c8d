import { createFakeNativeModules } from "../../../test/support/createFakeNativeModules";
import { createDeviceBillingService } from "./createDeviceBillingService";

const MONTHLY = {
  productId: "focustimertrails.monthly",
  displayPrice: "$2.99",
  isFamilyShareable: true,
  period: { unit: "month", unitCount: 1 },
  freeTrial: { unit: "week", unitCount: 1 },
  isEligibleForIntroOffer: true,
};
const YEARLY = {
  ...MONTHLY,
  productId: "focustimertrails.yearly",
  displayPrice: "$19.99",
  period: { unit: "year", unitCount: 1 },
};
const EXPIRES_AT = "2027-06-01T00:00:00.000Z";
const NATIVE_ENTITLEMENT = { productId: YEARLY.productId, expiresAtMs: Date.parse(EXPIRES_AT) };
const ACTIVE = { active: true, productId: YEARLY.productId, expiresAt: EXPIRES_AT };

let native;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
  native = createFakeNativeModules().NativeBilling;
  billing = createDeviceBillingService(native);
});

describe("getPlans", () => {
  it("maps a product to a plan", async () => {
    native.getProducts.mockResolvedValue([MONTHLY]);

    expect(await billing.getPlans()).toEqual([
      {
        productId: MONTHLY.productId,
        period: "month",
        displayPrice: "$2.99",
        freeTrial: { unit: "week", unitCount: 1 },
        isFamilyShareable: true,
      },
    ]);
  });

  it("lists the yearly plan first in any store order", async () => {
    native.getProducts.mockResolvedValue([MONTHLY, YEARLY]);

    expect(await billing.getPlans()).toMatchObject([{ period: "year" }, { period: "month" }]);
  });

  it.each([
    ["the user is not eligible", { isEligibleForIntroOffer: false }],
    ["an eligible user has no offer", { freeTrial: undefined }],
  ])("has no freeTrial if %s", async (_description, fields) => {
    native.getProducts.mockResolvedValue([{ ...MONTHLY, ...fields }]);

    expect(await billing.getPlans()).toMatchObject([{ freeTrial: null }]);
  });

  it("omits a product that renews every 3 months", async () => {
    native.getProducts.mockResolvedValue([{ ...MONTHLY, period: { unit: "month", unitCount: 3 } }]);

    expect(await billing.getPlans()).toEqual([]);
  });
});

describe("getEntitlement", () => {
  it("returns the entitlement that expires last", async () => {
    const earlier = { productId: MONTHLY.productId, expiresAtMs: 1 };
    native.getEntitlements.mockResolvedValue([earlier, NATIVE_ENTITLEMENT]);

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  it("is active after its expiry date while the store still lists it", async () => {
    jest.setSystemTime(Date.parse(EXPIRES_AT) + 1);
    native.getEntitlements.mockResolvedValue([NATIVE_ENTITLEMENT]);

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  it("is inactive if a reachable store lists none", async () => {
    expect(await billing.getEntitlement()).toEqual({
      active: false,
      productId: null,
      expiresAt: null,
    });
  });

  it("rejects if an unreachable store lists none", async () => {
    native.getProducts.mockRejectedValue(new Error("offline"));

    await expect(billing.getEntitlement()).rejects.toThrow("offline");
  });

  it("rejects if the store does not respond", async () => {
    native.getEntitlements.mockReturnValue(new Promise(() => {}));

    const entitlement = billing.getEntitlement();
    jest.advanceTimersByTime(15_000);

    await expect(entitlement).rejects.toThrow("getEntitlements timed out after 15000 ms");
  });
});

describe("purchase", () => {
  it.each(["purchased", "pending", "cancelled"])("returns the result %s", async result => {
    native.purchase.mockResolvedValue(result);

    expect(await billing.purchase(YEARLY.productId)).toBe(result);
    expect(native.purchase).toHaveBeenCalledWith(YEARLY.productId);
  });

  it("returns failed if StoreKit throws", async () => {
    native.purchase.mockRejectedValue(new Error("offline"));

    expect(await billing.purchase(YEARLY.productId)).toBe("failed");
  });
});

describe("restore", () => {
  it("returns the entitlement after synchronizing", async () => {
    native.syncTransactions.mockImplementation(async () => {
      native.getEntitlements.mockResolvedValue([NATIVE_ENTITLEMENT]);
      return true;
    });

    expect(await billing.restore()).toEqual(ACTIVE);
  });

  it("returns cancelled if the user closes the prompt", async () => {
    native.syncTransactions.mockResolvedValue(false);

    expect(await billing.restore()).toBe("cancelled");
  });

  it("rejects if StoreKit reports a cancellation while the store is unreachable", async () => {
    native.syncTransactions.mockResolvedValue(false);
    native.getProducts.mockRejectedValue(new Error("networkError"));

    await expect(billing.restore()).rejects.toThrow("networkError");
  });
});

describe("subscribe", () => {
  it("starts the native events", () => {
    expect(native.startEvents).toHaveBeenCalledTimes(1);
  });

  it("reports the entitlement after a transaction update", async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    native.getEntitlements.mockResolvedValue([NATIVE_ENTITLEMENT]);

    native.onTransactionUpdate.emit();
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it("reports nothing while the entitlement is unknown", async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    native.getProducts.mockRejectedValue(new Error("offline"));

    native.onTransactionUpdate.emit();
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });
});

it("opens the system's subscription sheet", async () => {
  await billing.manageSubscription();

  expect(native.showManageSubscriptions).toHaveBeenCalledTimes(1);
});
