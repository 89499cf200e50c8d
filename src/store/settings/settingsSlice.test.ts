import { seedShield } from "../../../dev/scenarios/seedUsers";
import { openTestStore } from "../../../test/support/openTestStore";
import { selectShieldAvailability } from "../device/deviceSelectors";

it("reports the loss of an approval with chosen apps as revoked", async () => {
  const { store, services } = await openTestStore({ seed: seedShield });

  services.shield.changeAuthorization("notDetermined");

  expect(selectShieldAvailability(store.getState())).toBe("revoked");
});

it("does not report an unconfirmed approval with no chosen apps as revoked", async () => {
  const { store, services } = await openTestStore();
  services.shield.changeAuthorization("approved");

  services.shield.changeAuthorization("notDetermined");

  expect(selectShieldAvailability(store.getState())).toBe("notAsked");
});
