import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedState } from "../../dev/scenarios/seedState";
import { seedHikes } from "../../dev/scenarios/seedUsers";
import {
  advanceTime,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
} from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

it("credits 0.30 mi, 90 minutes and the finish for 90 minutes with 0.30 mi left", async () => {
  const trail = { ...getFiveMileTrail(), lengthMiles: 5.3 };
  const services = await launchApp({
    seed(services) {
      seedHikes(services, [{ trail, plannedMin: 120 }]);
      seedState(services, { lastSetup: { trail, plannedMin: 90 } });
    },
  });
  await press("Start");

  await advanceTime(services, 90 * MINUTE_MS);

  expect(screen.getByLabelText("Earned, 0.30 mi")).toBeOnTheScreen();
  expect(screen.getByLabelText("Focused, 90 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Trail finished: Valley View Loop")).toBeOnTheScreen();
});

it("presents only the milestones that this hike unlocked", async () => {
  await launchApp({ scenario: "recap" });

  expect(screen.getByLabelText(/-mile milestone/)).toHaveTextContent(/^5.*Into the woods$/);
});

it("plays a haptic for a completed hike", async () => {
  const { haptics } = await launchApp({ scenario: "recap" });

  expect(haptics.state.lastKind).toBe("success");
});

it("presents a new park stamp", async () => {
  await launchApp({ scenario: "recap-trail-finished" });

  expect(screen.getByLabelText("New park stamp: Grand Canyon")).toBeOnTheScreen();
});

it("presents no stamp for a park that already has one", async () => {
  const trail = { ...getFiveMileTrail(), parkId: "grca" };
  await launchApp({
    scenario: "recap-trail-finished",
    seed: services => seedHikes(services, [{ trail, plannedMin: 120 }]),
  });

  expect(screen.getByLabelText(/^Trail finished/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^New park stamp/)).toBeNull();
});

it("opens Home on a suggested trail with one tap", async () => {
  await launchApp({ scenario: "recap-trail-finished" });

  await press(/^Grandview Trail/);

  expect(screen.getByRole("heading", { name: "Grandview Trail" })).toBeOnTheScreen();
});

it("keeps the finished mark after a relaunch", async () => {
  const services = await launchApp({ scenario: "recap" });
  await press(/^I finished it/, "checkbox");
  await terminateApp(services);

  await relaunchApp(services);

  expect(screen.getByRole("checkbox", { name: /^I finished it/ })).toBeChecked();
});

it("starts the next hike with Hike again", async () => {
  await launchApp({ scenario: "recap" });

  await press("Hike again");

  expect(screen.getByRole("timer")).toHaveTextContent("25:00");
});

it("sends a free user's Hike again to the paywall", async () => {
  const services = await launchApp({ scenario: "free-user" });
  await press("Start");
  await advanceTime(services, 25 * MINUTE_MS);

  await press("Hike again");

  expect(screen.getByRole("heading", { name: "Keep walking" })).toBeOnTheScreen();
});

it("announces the end of the hike to VoiceOver", async () => {
  const services = await launchApp({ scenario: "session-running" });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await advanceTime(services, 25 * MINUTE_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Hike complete");
});

describe("a break", () => {
  it("counts down from 5 minutes", async () => {
    const services = await launchApp({ scenario: "recap" });
    await press("5 min break");

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByRole("timer")).toHaveTextContent("04:00");
  });

  it("earns nothing", async () => {
    const services = await launchApp({ scenario: "recap" });
    await press("5 min break");
    await advanceTime(services, 5 * MINUTE_MS);

    await press("Done");

    expect(screen.getByLabelText(/25 minutes today.* 5\.21 lifetime miles/)).toBeOnTheScreen();
  });

  it("is unshielded", async () => {
    const services = await launchApp({ scenario: "session-running" });
    await advanceTime(services, 15 * MINUTE_MS);

    await press("5 min break");

    expect(services.shield.state.request).toBeNull();
  });
});
