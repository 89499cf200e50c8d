import { screen } from "@testing-library/react-native";
import { seedState } from "../../dev/scenarios/seedState";
import {
  launchApp,
  press,
  relaunchApp,
  terminateApp,
  typeText,
} from "../../test/support/launchApp";

async function openSetup(options) {
  const services = await launchApp(options);
  await press("Change setup");
  return services;
}

it("starts a session with a custom duration", async () => {
  await openSetup();
  await press("Custom", "radio");
  await typeText("Custom minutes", "180");

  await press("Start");

  expect(screen.getByRole("timer")).toHaveTextContent("3:00:00");
});

it("refuses a custom duration above 180 minutes", async () => {
  await openSetup();
  await press("Custom", "radio");
  await typeText("Custom minutes", "181");

  await press("Start");

  expect(screen.getByRole("alert")).toHaveTextContent(/from 5 to 180/);
  expect(screen.queryByRole("timer")).toBeNull();
});

it("keeps an intention that is too long, and flags it", async () => {
  await openSetup();

  await typeText("Intention", "a".repeat(81));

  expect(screen.getByLabelText("Intention")).toHaveDisplayValue("a".repeat(81));
  expect(screen.getByRole("alert")).toHaveTextContent("Shorten this to 80 characters.");
});

it("flags a missing trail", async () => {
  await launchApp({
    scenario: "no-trail",
    seed: services => seedState(services, { lastSetup: { intention: "Read" } }),
  });
  await press("Plan a hike");

  await press("Start");

  expect(screen.getByRole("alert")).toHaveTextContent("Pick a trail to walk.");
});

it("remembers the setup after a relaunch", async () => {
  const services = await openSetup();
  await typeText("Intention", "Read chapter 9");
  await press("45 minutes", "radio");
  await terminateApp(services);

  await relaunchApp(services);

  expect(screen.getByText("Read chapter 9")).toBeOnTheScreen();
  expect(screen.getByText("45 min")).toBeOnTheScreen();
});

it("fills in a recent intention", async () => {
  await openSetup({ scenario: "regular-hiker" });

  await press("Inbox zero");

  expect(screen.getByLabelText("Intention")).toHaveDisplayValue("Inbox zero");
});

it("shows the miles that a duration walks", async () => {
  await openSetup();

  await press("60 minutes", "radio");

  expect(screen.getByText("walks 2.50 mi")).toBeOnTheScreen();
});

it("says that the trail ends before the session does", async () => {
  await openSetup({ scenario: "trail-almost-finished" });

  expect(screen.getByText(/^The trail ends after 12 min/)).toBeOnTheScreen();
});

it("offers the duration that just finishes the trail", async () => {
  await openSetup({ scenario: "trail-almost-finished" });

  await press("Finish it in 12 min");

  expect(screen.getByLabelText("Custom minutes")).toHaveDisplayValue("12");
});

it("tells a free user that one hike is free", async () => {
  await openSetup({ scenario: "free-user" });

  expect(screen.getByText(/^Your first hike is free/)).toBeOnTheScreen();
});
