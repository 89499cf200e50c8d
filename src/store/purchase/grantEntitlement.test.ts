import { openTestStore } from "../../../test/support/openTestStore";
import { refreshEntitlement } from "../entitlement/entitlementThunks";
import { grantEntitlement } from "./grantEntitlement";

it.each([
  [59_999, true],
  [60_000, false],
])("after %i ms, an inactive reply leaves active %s", async (elapsedMs, expectedActive) => {
  const { store, services, terminate } = await openTestStore({ scenario: "free-hike-used" });
  grantEntitlement(store, services.clock, { active: true, productId: "a", expiresAt: null });

  services.clock.advance(elapsedMs);
  await store.dispatch(refreshEntitlement());

  expect(store.getState().entitlement.active).toBe(expectedActive);
  await terminate();
});
