import { screen } from "@testing-library/react-native";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedState } from "../../dev/scenarios/seedState";
import { seedHikes } from "../../dev/scenarios/seedUsers";
import { deleteHike, openJourney, requestDeletion } from "../support/journeyActions";
import { advanceTime, launchApp, press } from "../support/launchApp";
import { MINUTE_MS } from "../support/testServices";

const SESSION_ROW_LABEL = /^Stretch, .*0\.21 mi/;

/** Launches with 0.90 lifetime miles and a 5-minute setup. */
function launchBelowMilestone() {
  return launchApp({
    seed(services) {
      const trail = { ...getFiveMileTrail(), id: "short", lengthMiles: 0.9 };
      seedHikes(services, [{ trail, intention: "Read" }]);
      seedState(services, { lastSetup: { plannedMin: 5, intention: "Stretch" } });
    },
  });
}

async function completeSession(services) {
  await press("Start");
  await advanceTime(services, 5 * MINUTE_MS);
  await press("Done");
}

function expectLockedMilestone() {
  expect(screen.getByLabelText("Lifetime, 0.90 mi")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^1 mile, .*, locked$/ })).toBeOnTheScreen();
}

it("shows the 1 mile milestone as locked at 0.90 miles", async () => {
  await launchBelowMilestone();

  await openJourney("Overview");

  expectLockedMilestone();
});

it("unlocks it with a session of 0.21 miles", async () => {
  const services = await launchBelowMilestone();
  await openJourney("Overview");
  await press("Home");

  await completeSession(services);
  await openJourney("Overview");

  expect(screen.getByRole("img", { name: /^1 mile, .*, unlocked$/ })).toBeOnTheScreen();
});

it("warns that deleting that session relocks it", async () => {
  await completeSession(await launchBelowMilestone());
  await openJourney("History");

  await requestDeletion(SESSION_ROW_LABEL);

  expect(screen.getByText("The 1-mile milestone locks again")).toBeOnTheScreen();
});

it("relocks it when that session is deleted", async () => {
  await completeSession(await launchBelowMilestone());
  await openJourney("Overview");

  await deleteHike(SESSION_ROW_LABEL);
  await openJourney("Overview");

  expectLockedMilestone();
});
