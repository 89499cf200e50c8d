import { screen } from "@testing-library/react-native";
import { NO_ENTITLEMENT } from "../../dev/fakes/FakeBillingService";
import { seedFreeUser } from "../../dev/scenarios/seedUsers";
import {
  advanceTime,
  applyChange,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
} from "../support/launchApp";
import { MINUTE_MS } from "../support/testServices";

const queryPauseButton = () => screen.queryByRole("button", { name: "Pause" });

it("starts a subscriber's session", async () => {
  await launchApp({ scenario: "subscriber" });

  await press("Start");

  expect(queryPauseButton()).toBeOnTheScreen();
});

it("grants access again on Restore after a reinstall", async () => {
  const services = await launchApp({ scenario: "subscriber" });
  const { billing, storage } = services;
  await terminateApp(services);
  storage.items.clear();
  billing.setState({
    entitlement: NO_ENTITLEMENT,
    restorableEntitlement: billing.state.entitlement,
  });
  seedFreeUser(services);
  await relaunchApp(services);
  await press("Start");
  await advanceTime(services, 25 * MINUTE_MS);
  await press("Hike again");

  await press("Restore");

  expect(queryPauseButton()).toBeOnTheScreen();
});

it("waits 3 s for a slow store, then starts from the cached entitlement", async () => {
  const services = await launchApp({ scenario: "subscriber" });
  services.billing.setState({ delayMs: 10_000 });

  await press("Start");
  await advanceTime(services, 2999);
  expect(queryPauseButton()).toBeNull();

  await advanceTime(services, 1);
  expect(queryPauseButton()).toBeOnTheScreen();
});

it("starts offline from a cached entitlement that is active past its expiresAt", async () => {
  const services = await launchApp({ scenario: "subscriber" });
  services.billing.setState({ isOffline: true });
  services.clock.setNowMs(Date.parse(services.billing.state.entitlement.expiresAt) + MINUTE_MS);

  await press("Start");

  expect(queryPauseButton()).toBeOnTheScreen();
});

it("lets a running session finish after a lapse, and gates the next one", async () => {
  const services = await launchApp({ scenario: "subscriber" });
  await press("Start");

  await applyChange(() => services.billing.expireSubscription());
  await advanceTime(services, 25 * MINUTE_MS);
  expect(screen.getByText("Hike complete")).toBeOnTheScreen();

  await press("Hike again");
  expect(screen.getByRole("heading", { name: "Welcome back" })).toBeOnTheScreen();
});
