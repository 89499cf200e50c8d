import { screen } from "@testing-library/react-native";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedState } from "../../dev/scenarios/seedState";
import { seedHikes } from "../../dev/scenarios/seedUsers";
import { openJourney, requestDeletion } from "../support/journeyActions";
import { advanceTime, launchApp, press } from "../support/launchApp";
import { MINUTE_MS } from "../support/testServices";

it("unlocks the 1 mile milestone, and relocks it when that session is deleted", async () => {
  const services = await launchApp({
    seed(fakes) {
      const trail = getFiveMileTrail();
      seedHikes(fakes, [{ trail: { ...trail, id: "short", lengthMiles: 0.9 }, intention: "Read" }]);
      seedState(fakes, { lastSetup: { plannedMin: 5, intention: "Stretch" } });
    },
  });
  await openJourney("Overview");
  expect(screen.getByLabelText("Lifetime, 0.90 mi")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^1 mile, .*, locked$/ })).toBeOnTheScreen();

  await press("Home");
  await press("Start");
  await advanceTime(services, 5 * MINUTE_MS);
  await press("Done");
  await openJourney("Overview");
  expect(screen.getByRole("img", { name: /^1 mile, .*, unlocked$/ })).toBeOnTheScreen();

  await openJourney("History");
  await requestDeletion(/^Stretch, .*0\.21 mi/);
  expect(screen.getByText("The 1-mile milestone locks again")).toBeOnTheScreen();
  await press("Delete hike");
  await openJourney("Overview");
  expect(screen.getByLabelText("Lifetime, 0.90 mi")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^1 mile, .*, locked$/ })).toBeOnTheScreen();
});
