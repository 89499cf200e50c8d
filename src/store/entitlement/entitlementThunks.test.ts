import { NO_ENTITLEMENT } from "../../../dev/fakes/FakeBillingService";
import { openTestStore } from "../../../test/support/openTestStore";
import { refreshEntitlement } from "./entitlementThunks";

it("ignores an inactive reply to a request that predates an approved purchase", async () => {
  const { store, services } = await openTestStore({ scenario: "free-hike-used" });
  jest.spyOn(services.billing, "getEntitlement").mockResolvedValueOnce(NO_ENTITLEMENT);
  const refresh = store.dispatch(refreshEntitlement());

  services.billing.approvePurchase();
  await refresh;

  expect(store.getState().entitlement.active).toBe(true);
});

it("caches an inactive reply for a subscription that was active at the request", async () => {
  const { store, services } = await openTestStore({ scenario: "subscriber" });
  services.billing.setState({ entitlement: NO_ENTITLEMENT });

  await store.dispatch(refreshEntitlement());

  expect(store.getState().entitlement.active).toBe(false);
});
