import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import {
  applyChange,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
} from "../../test/support/launchApp";

async function openShieldStep(scenario = "fresh-install") {
  const services = await launchApp({ scenario });
  await press("Continue");
  await press("Continue");
  await press("Continue");
  return services;
}

function fireScrollEvent(eventName, pageIndex) {
  const [pager] = screen.UNSAFE_getAllByType(ScrollView);
  const contentOffset = { x: pageIndex * Dimensions.get("window").width, y: 0 };
  return applyChange(() => fireEvent(pager, eventName, { nativeEvent: { contentOffset } }));
}

const getHeading = name => screen.getByRole("heading", { name });

it("shows three cards, one at a time, each with the not-for-navigation notice", async () => {
  await launchApp({ scenario: "fresh-install" });

  for (const title of ["Turn focus into miles", "Follow real trails", "See how far you go"]) {
    expect(screen.getByRole("heading")).toHaveTextContent(title);
    expect(screen.getByText(/^Simulated hikes. Not for navigation/)).toBeOnTheScreen();
    await press("Continue");
  }
});

it("has the full disclaimer on the third card", async () => {
  await launchApp({ scenario: "fresh-install" });

  await press("Continue");
  await press("Continue");

  expect(screen.getByText(/real trail conditions may differ/)).toBeOnTheScreen();
});

it("follows a swipe back to the previous card", async () => {
  await launchApp({ scenario: "fresh-install" });
  await press("Continue");
  await press("Continue");

  await fireScrollEvent("scrollBeginDrag", 2);
  await fireScrollEvent("scroll", 1);

  expect(getHeading("Follow real trails")).toBeOnTheScreen();
});

it("counts a Continue that is tapped before the previous scroll has ended", async () => {
  await launchApp({ scenario: "fresh-install" });
  await press("Continue");
  await press("Continue");

  await fireScrollEvent("scroll", 1);

  expect(getHeading("See how far you go")).toBeOnTheScreen();
});

it.each([true, false])("slides only without Reduce Motion (%s)", async isReduceMotionEnabled => {
  await launchApp({
    scenario: "fresh-install",
    seed: ({ system }) => system.setState({ isReduceMotionEnabled }),
  });

  await press("Continue");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ animated: !isReduceMotionEnabled }),
  );
});

it("opens Home on Not now, without the system prompt", async () => {
  const { shield } = await openShieldStep();

  await press("Not now");

  expect(screen.getByText("Choose a trail to begin")).toBeOnTheScreen();
  expect(shield.state.authorization).toBe("notDetermined");
});

it("is not shown again after a relaunch", async () => {
  const services = await openShieldStep();
  await press("Not now");

  await terminateApp(services);
  await relaunchApp(services);

  expect(screen.getByText("Choose a trail to begin")).toBeOnTheScreen();
});

it("is shown again if the app was terminated before its end", async () => {
  const services = await openShieldStep();

  await terminateApp(services);
  await relaunchApp(services);

  expect(getHeading("Turn focus into miles")).toBeOnTheScreen();
});

it("turns shielding on once apps are chosen", async () => {
  await openShieldStep();

  await press("Choose apps");
  expect(screen.getByText("6 apps will be shielded while you hike.")).toBeOnTheScreen();

  await press("Continue");
  await press("Settings");
  expect(screen.getByRole("switch", { name: "Shield distracting apps" })).toBeChecked();
});

it("leaves shielding off if the picker closes with no apps", async () => {
  await openShieldStep("onboarding-no-apps-chosen");

  await press("Choose apps");
  expect(screen.getByText("Choose the apps to shield while you hike.")).toBeOnTheScreen();

  await press("Not now");
  await press("Settings");
  expect(screen.getByRole("switch", { name: "Shield distracting apps" })).not.toBeChecked();
});

it.each([
  ["onboarding-prompt-denied", /Hikes work without it/, "Continue"],
  ["onboarding-prompt-fails", /Screen Time couldn.t be set up/, "Not now"],
])("explains the outcome of %s and leads to Home", async (scenario, message, buttonName) => {
  await openShieldStep(scenario);

  await press("Choose apps");
  expect(screen.getByText(message)).toBeOnTheScreen();

  await press(buttonName);
  expect(screen.getByText("Choose a trail to begin")).toBeOnTheScreen();
});
