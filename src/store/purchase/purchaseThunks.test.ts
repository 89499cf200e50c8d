import { openTestStore } from "../../../test/support/openTestStore";
import { flushAsyncWork } from "../../../test/support/testServices";
import { cacheEntitlement } from "../entitlement/entitlementThunks";
import { purchasePlan } from "./purchaseThunks";

it.each([
  [59_999, true],
  [60_000, false],
])("%i ms after a purchase, an inactive reply leaves active %s", async (elapsedMs, expected) => {
  const { store, services, terminate } = await openTestStore({ scenario: "free-hike-used" });
  const [plan] = await services.billing.getPlans();
  await store.dispatch(purchasePlan(plan.productId));
  await flushAsyncWork();

  services.clock.advance(elapsedMs);
  store.dispatch(cacheEntitlement({ active: false, productId: null, expiresAt: null }));

  expect(store.getState().entitlement.active).toBe(expected);
  await terminate();
});
