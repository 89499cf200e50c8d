import { screen } from "@testing-library/react-native";
import { openJourney } from "../../test/support/journeyActions";
import { advanceTime, launchApp, press } from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

const HOUR_MS = 60 * MINUTE_MS;

async function launchOverview(scenario) {
  const services = await launchApp({ scenario });
  await openJourney("Overview");
  return services;
}

async function completeHikeAt(services, startTime) {
  services.clock.setNowMs(Date.parse(startTime));
  await press("Start");
  await advanceTime(services, 25 * MINUTE_MS);
  await press("Done");
}

it("totals completed hikes only", async () => {
  await launchOverview("regular-hiker");

  expect(screen.getByText("Since December 15, 2026")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lifetime, 21.30 mi")).toBeOnTheScreen();
  expect(screen.getByLabelText("Focused, 530 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hikes, 14")).toBeOnTheScreen();
  expect(screen.getByLabelText("Today, 25 min")).toBeOnTheScreen();
});

it("speaks the week chart", async () => {
  await launchOverview("regular-hiker");

  expect(screen.getByRole("img", { name: /^Focus in the last/ })).toHaveAccessibleName(
    "Focus in the last 7 days: Tuesday 0 minutes, Wednesday 25 minutes, Thursday 45 minutes, " +
      "Friday 15 minutes, Saturday 45 minutes, Sunday 25 minutes, Monday 25 minutes",
  );
});

it("pages the calendar between the first month and the current one", async () => {
  await launchOverview("regular-hiker");
  expect(screen.getByLabelText("January 2027. Hiked on 7 days: 2, 6 to 11")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();

  await press("Previous month");

  expect(
    screen.getByLabelText("December 2026. Hiked on 7 days: 15 to 17, 22 to 23, 29 to 30"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

it("labels the milestones and states the distance to the next", async () => {
  await launchOverview("regular-hiker");

  expect(screen.getAllByRole("img", { name: /, unlocked$/ })).toHaveLength(3);
  expect(screen.getByLabelText("26.2 miles, A marathon of focus, locked")).toBeOnTheScreen();
  expect(screen.getByText("4.90 mi to the next")).toBeOnTheScreen();
});

it("says when every milestone is unlocked", async () => {
  await launchOverview("journey-1000-hikes");

  expect(screen.getByText("All unlocked")).toBeOnTheScreen();
});

it("leads from an empty journey to Setup", async () => {
  await launchOverview("subscriber");

  await press("Plan a hike");

  expect(screen.getByLabelText("Intention")).toBeOnTheScreen();
});

describe("the streak", () => {
  it("breaks only after a whole day is missed", async () => {
    const services = await launchOverview("journey-first-finish");

    services.clock.setNowMs(Date.parse("2027-01-12T23:58:00Z"));
    await advanceTime(services, MINUTE_MS);
    expect(screen.getByLabelText("Current streak, 2 days")).toBeOnTheScreen();

    await advanceTime(services, 2 * MINUTE_MS);
    expect(screen.getByLabelText("Current streak, 0 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longest streak, 2 days")).toBeOnTheScreen();
  });

  it.each([
    ["a 23-hour day", "2027-03-13T23:55:00-05:00", 23.1],
    ["a 25-hour day", "2027-11-06T23:55:00-04:00", 25.1],
  ])("counts calendar days across %s", async (_name, firstStartTime, lastOffsetHours) => {
    const services = await launchApp({ timeZone: "America/New_York", startTime: firstStartTime });

    for (const offsetHours of [0, 12, lastOffsetHours]) {
      const startMs = Date.parse(firstStartTime) + offsetHours * HOUR_MS;
      await completeHikeAt(services, new Date(startMs).toISOString());
    }
    await openJourney("Overview");

    expect(screen.getByLabelText("Current streak, 3 days")).toBeOnTheScreen();
  });

  it("survives a flight from Tokyo back into the previous day", async () => {
    const services = await launchApp({ timeZone: "Asia/Tokyo" });
    await completeHikeAt(services, "2027-01-11T20:00:00+09:00");
    await completeHikeAt(services, "2027-01-12T06:00:00+09:00");

    services.clock.timeZone = "America/Los_Angeles";
    await advanceTime(services, 9 * HOUR_MS);
    await openJourney("Overview");

    expect(screen.getByLabelText("Current streak, 2 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Today, 25 min")).toBeOnTheScreen();
  });
});
