import { screen } from "@testing-library/react-native";
import { deleteHike, openJourney, requestDeletion } from "../../test/support/journeyActions";
import {
  advanceTime,
  launchApp,
  press,
  relaunchApp,
  terminateApp,
} from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

async function launchHistory(scenario) {
  const services = await launchApp({ scenario });
  await openJourney("History");
  return services;
}

it("groups hikes by day, newest first", async () => {
  await launchHistory("regular-hiker");

  const [, ...dayHeadings] = screen.getAllByRole("heading");

  expect(dayHeadings.slice(0, 3).map(heading => heading.props.children)).toEqual([
    "Today",
    "Yesterday",
    "Saturday, Jan 9",
  ]);
});

it.each([
  "Draft the thesis intro, 9:35 AM, Four Mile Trail, 25 min, 1.04 mi",
  "Inbox zero, 8:35 AM, Four Mile Trail, 9 min, Ended early",
  "Pay the bills, 9:45 AM, Four Mile Trail, 15 min, 0.63 mi, I finished it",
])("lists “%s”", async label => {
  await launchHistory("regular-hiker");

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it("keeps a hike's local day and time after a change of time zone", async () => {
  const services = await launchApp({
    timeZone: "America/Los_Angeles",
    startTime: "2027-01-11T23:50:00-08:00",
  });
  await press("Start");
  services.clock.timeZone = "Asia/Tokyo";
  await advanceTime(services, 25 * MINUTE_MS);
  await press("Done");

  await openJourney("History");

  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  expect(screen.getByLabelText(/, 11:50 PM, /)).toBeOnTheScreen();
});

it("renders at most one page of a long history", async () => {
  await launchHistory("journey-1000-hikes");

  expect(screen.getAllByLabelText(/ [AP]M, /).length).toBeLessThanOrEqual(100);
});

it("names everything that a deletion changes", async () => {
  await launchHistory("journey-first-finish");

  await requestDeletion(/^Proofread it/);

  for (const change of [
    "Your totals lose 1.25 mi and 30 min",
    "Valley View Loop goes back to 3.75 mi",
    "A finish of Valley View Loop is removed",
    "The 5-mile milestone locks again",
    "Your Yosemite stamp is removed",
    "Your current streak drops from 2 days to 1",
    "Your longest streak drops from 2 days to 1",
  ]) {
    expect(screen.getByText(change)).toBeOnTheScreen();
  }
});

it("names nothing that stays", async () => {
  await launchHistory("regular-hiker");

  await requestDeletion(/^Inbox zero, .*Four Mile Trail, 25 min/);

  expect(screen.getByText("Four Mile Trail goes back to 3.54 mi")).toBeOnTheScreen();
  expect(screen.queryByText(/is removed|locks again/)).toBeNull();
});

it("says that deleting a hike that ended early changes no totals", async () => {
  await launchHistory("regular-hiker");

  await requestDeletion(/Ended early/);

  expect(screen.getByText("Your miles, totals and streak stay the same")).toBeOnTheScreen();
});

it("keeps the hike if the confirmation is declined", async () => {
  await launchHistory("journey-first-finish");
  await requestDeletion(/^Proofread it/);

  await press("Keep it");

  expect(screen.getByLabelText(/^Proofread it/)).toBeOnTheScreen();
});

it("takes the stamp back for good", async () => {
  const services = await launchApp({ scenario: "journey-first-finish" });
  await deleteHike(/^Proofread it/);

  await terminateApp(services);
  await relaunchApp(services);
  await openJourney("Overview");

  expect(screen.getByRole("button", { name: "Park stamps, None yet" })).toBeOnTheScreen();
});

it("shows the empty state after the last deletion", async () => {
  await launchApp({ scenario: "journey-first-finish" });

  await deleteHike(/^Proofread it/);
  await deleteHike(/^Write the methods/);

  expect(screen.getByText("No hikes yet")).toBeOnTheScreen();
});
