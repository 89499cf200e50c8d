import { fireEvent, screen, within } from "@testing-library/react-native";
import { version } from "../../package.json";
import {
  applyChange,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
  typeText,
} from "../../test/support/launchApp";
import { readStoredSlice } from "../../test/support/readStoredSlice";

async function openSettings(scenario = "subscriber", seed = undefined) {
  const services = await launchApp({ scenario, seed });
  await press("Settings");
  return services;
}

const getRow = name => screen.getByRole("button", { name });
const getChoice = (groupLabel, name) =>
  within(screen.getByLabelText(groupLabel)).getByRole("radio", { name });

it.each([
  ["Appearance", "Light"],
  ["Reduce Motion", "On"],
])("keeps %s set to %s after a relaunch", async (groupLabel, optionName) => {
  const services = await openSettings();
  expect(getChoice(groupLabel, "System")).toBeChecked();

  await applyChange(() => fireEvent.press(getChoice(groupLabel, optionName)));
  await terminateApp(services);
  await relaunchApp(services);
  await press("Settings");

  expect(getChoice(groupLabel, optionName)).toBeChecked();
});

it("keeps the screen awake during a session once that is turned on", async () => {
  const { keepAwake } = await openSettings();
  const toggle = screen.getByRole("switch", { name: "Keep screen awake" });

  await applyChange(() => fireEvent(toggle, "valueChange", true));
  expect(keepAwake.state.isEnabled).toBe(false);

  await press("Back");
  await press("Start");
  expect(keepAwake.state.isEnabled).toBe(true);
});

it("sets up shielding without a subscription", async () => {
  await openSettings("free-hike-used");

  await press("Choose apps");

  expect(screen.getByText("6 apps")).toBeOnTheScreen();
  expect(getRow("Manage apps")).toBeOnTheScreen();
});

it("shows the volume, the version and the disclaimer", async () => {
  await openSettings();

  expect(screen.getByLabelText("Volume")).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
  expect(screen.getByText(/not for navigation.*not affiliated/)).toBeOnTheScreen();
});

it("names the backup and the only two request targets on the privacy page", async () => {
  await openSettings();

  await press("Privacy");

  expect(screen.getByText(/part of your own iPhone backup/)).toBeOnTheScreen();
  expect(screen.getByText(/only requests.*National Park Service.*App Store/)).toBeOnTheScreen();
});

it("shows a library's notice and license in the credits", async () => {
  await openSettings();
  await press("Credits and licenses");

  await press(/^MIT License/);

  expect(screen.getByText("Copyright (c) 2017 Zack Story")).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

describe("notifications", () => {
  it("shows the system prompt if it was never shown", async () => {
    await openSettings();

    await press(/^Notifications, Tap/);

    expect(getRow(/^Notifications, On/)).toBeOnTheScreen();
  });

  it("reports a prompt that fails", async () => {
    const { notifier } = await openSettings();
    jest.spyOn(notifier, "requestPermission").mockRejectedValue(new Error("request failed"));

    await press(/^Notifications, Tap/);

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn.t be turned on/);
  });

  it("opens the Settings app if denied, and follows the change made there", async () => {
    const { notifier, system } = await openSettings("notifications-denied");

    await press(/^Notifications, Off/);
    expect(system.state.openedUrl).toBe("app-settings:");

    notifier.setState({ permission: "granted" });
    await applyChange(() => system.changeActivity("active"));
    expect(getRow(/^Notifications, On/)).toBeOnTheScreen();
  });
});

describe("the subscription", () => {
  it.each([
    ["subscriber", /^Current period ends Nov \d, 2027$/],
    ["free-user", /Your first hike is free/],
    ["free-hike-used", /Your free hike is used/],
    ["subscription-lapsed", /Your subscription has ended/],
  ])("shows the status of %s", async (scenario, status) => {
    await openSettings(scenario);

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it("shows no past date during a grace period", async () => {
    const entitlement = { active: true, productId: "a", expiresAt: "2027-01-01T00:00:00.000Z" };
    await openSettings("subscriber", ({ billing }) => billing.setState({ entitlement }));

    expect(getRow("Subscribed, Unlimited hikes")).toBeOnTheScreen();
  });

  it("is restored without starting a hike", async () => {
    await openSettings("subscription-restorable");

    await press("Restore purchases");

    expect(screen.getByText("Your subscription is restored.")).toBeOnTheScreen();
    expect(getRow(/^Subscribed/)).toBeOnTheScreen();
  });

  it("is managed in the system's sheet", async () => {
    const { billing } = await openSettings();

    await press("Manage subscription");

    expect(billing.state.manageSheetCount).toBe(1);
  });

  it("reports a sheet that fails to open", async () => {
    await openSettings("store-offline");

    await press("Manage subscription");

    expect(screen.getByText(/subscriptions couldn.t be opened/)).toBeOnTheScreen();
  });
});

describe("Reset all progress", () => {
  async function typeConfirmation(text) {
    await press("Reset all progress");
    await typeText("Type RESET to confirm", text);
  }

  it.each([
    ["", false],
    ["RESE", false],
    ["RESETS", false],
    ["RESET", true],
    ["reSet ", true],
  ])("with the text %j has its button enabled: %s", async (text, isEnabled) => {
    await openSettings();

    await typeConfirmation(text);

    expect(
      screen.getByRole("button", { name: "Reset progress", disabled: !isEnabled }),
    ).toBeOnTheScreen();
  });

  it("clears history, the intention and the trail, and keeps the rest", async () => {
    const services = await openSettings("regular-hiker");
    const readKeptSlices = () =>
      ["settings", "entitlement", "catalog"].map(name => readStoredSlice(services, name));
    const expectedSlices = readKeptSlices();

    await typeConfirmation("reset");
    expect(screen.getByText(/This erases 15 hikes.*subscription.*stay/)).toBeOnTheScreen();
    await press("Reset progress");

    expect(screen.getByText("Your progress was reset.")).toBeOnTheScreen();
    expect(readStoredSlice(services, "history")).toMatchObject({ sessions: [], attempts: [] });
    expect(readStoredSlice(services, "lastSetup")).toMatchObject({ intention: "", trail: null });
    expect(readKeptSlices()).toEqual(expectedSlices);
  });

  it("keeps freeHikeUsed", async () => {
    await openSettings("free-hike-used");

    await typeConfirmation("RESET");
    await press("Reset progress");

    expect(getRow(/Your free hike is used/)).toBeOnTheScreen();
  });

  it("erases nothing on Cancel, and requires the word again", async () => {
    const services = await openSettings("free-hike-used");

    await typeConfirmation("RESET");
    await press("Cancel");
    await press("Reset all progress");

    expect(readStoredSlice(services, "history").sessions).toHaveLength(1);
    expect(getRow("Reset progress")).toBeDisabled();
  });
});
