import { screen } from "@testing-library/react-native";
import { seedState } from "../../dev/scenarios/seedState";
import { advanceTime, launchApp, press } from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

it("invites the user to choose a trail on first use", async () => {
  await launchApp({ scenario: "no-trail" });

  expect(screen.getByRole("heading", { name: "Choose a trail to begin" })).toBeOnTheScreen();
});

it("shows the last setup", async () => {
  await launchApp({ scenario: "regular-hiker" });

  for (const text of ["Four Mile Trail", "Draft the thesis intro", "Alpine creek", "6 apps"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("shows today, the streak and lifetime miles", async () => {
  await launchApp({ scenario: "regular-hiker" });

  expect(
    screen.getByLabelText("Journey: 25 minutes today, a streak of 6 days, 21.30 lifetime miles"),
  ).toBeOnTheScreen();
});

it("resets today's minutes at midnight", async () => {
  const services = await launchApp({
    scenario: "regular-hiker",
    startTime: "2027-01-11T23:59:00Z",
  });

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByLabelText(/^Journey: 0 minutes today, a streak of 6 days/)).toBeOnTheScreen();
});

it("opens Setup with the error when Start is tapped with no intention", async () => {
  await launchApp({ seed: services => seedState(services, { lastSetup: { intention: "" } }) });

  await press("Start");

  expect(screen.getByRole("alert")).toHaveTextContent("Write what you want to finish.");
});

describe("on a finished trail", () => {
  beforeEach(() => launchApp({ scenario: "trail-finished" }));

  it("offers the next trail in place of Start", () => {
    expect(screen.getByRole("button", { name: "Choose next trail" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  });

  it("still offers Change setup", () => {
    expect(screen.getByRole("button", { name: "Change setup" })).toBeOnTheScreen();
  });

  it("restarts the trail at 0 and keeps lifetime miles", async () => {
    await press("Hike it again");

    expect(screen.getByText("0.00 of 3.00 mi")).toBeOnTheScreen();
    expect(screen.getByLabelText(/21\.30 lifetime miles/)).toBeOnTheScreen();
  });

  it("chooses a suggested trail with one tap", async () => {
    await press(/^Bright Angel Trail/);

    expect(screen.getByRole("heading", { name: "Bright Angel Trail" })).toBeOnTheScreen();
  });
});
