import { screen } from "@testing-library/react-native";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedHikes } from "../../dev/scenarios/seedUsers";
import { deleteHike, openJourney } from "../../test/support/journeyActions";
import { advanceTime, launchApp, press } from "../../test/support/launchApp";
import { MINUTE_MS } from "../../test/support/testServices";

async function launchTrails(scenario) {
  await launchApp({ scenario });
  await openJourney("Trails");
}

it("lists unfinished trails first, then finished ones, each latest first", async () => {
  await launchTrails("regular-hiker");

  const labels = screen.getAllByLabelText(/ of .* mi, /).map(card => card.props["aria-label"]);

  expect(labels.slice(0, 4)).toEqual([
    "Four Mile Trail, Yosemite, 4.58 of 9.60 mi, 47.7%",
    "Bright Angel Trail, Grand Canyon, 2.92 of 7.80 mi, 37.4%",
    "South Kaibab Trail, Grand Canyon, 6.40 of 6.40 mi, 100%, Finished Jan 2",
    "Delicate Arch Trail, Arches, 3.00 of 3.00 mi, 100%, Finished Dec 23, 2026",
  ]);
});

it("counts the finishes of earlier attempts", async () => {
  await launchTrails("journey-100-hikes");

  expect(screen.getByLabelText(/^Valley View Loop, .*Finished 5 times/)).toBeOnTheScreen();
});

it("continues a trail on Home", async () => {
  await launchTrails("regular-hiker");

  await press("Continue Bright Angel Trail");

  expect(screen.getByRole("heading", { name: "Bright Angel Trail" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

it("keeps the progress if a restart is cancelled", async () => {
  await launchTrails("regular-hiker");

  await press("Restart Four Mile Trail");
  await press("Cancel");

  expect(screen.getByLabelText(/^Four Mile Trail, .*4\.58 of/)).toBeOnTheScreen();
});

it("restarts at 0 and keeps the finish", async () => {
  await launchTrails("journey-first-finish");

  await press("Restart Valley View Loop");
  await press("Restart trail");

  expect(screen.getByLabelText(/0\.00 of 5\.00 mi, 0\.0%, Finished Jan 11$/)).toBeOnTheScreen();
});

it("subtracts a deleted session from its own attempt only", async () => {
  const trail = getFiveMileTrail();
  const services = await launchApp({
    seed: fakes =>
      seedHikes(fakes, [
        { trail, daysAgo: 2, plannedMin: 25, intention: "First attempt" },
        { trail, daysAgo: 1, plannedMin: 95 },
      ]),
  });
  await openJourney("Trails");
  await press("Restart Valley View Loop");
  await press("Restart trail");
  await press("Continue Valley View Loop");
  for (let hikeIndex = 0; hikeIndex < 2; hikeIndex++) {
    await press("Start");
    await advanceTime(services, 25 * MINUTE_MS);
    await press("Done");
  }

  await deleteHike(/^First attempt, .*1\.04 mi/);

  await openJourney("Trails");
  expect(
    screen.getByLabelText(/^Valley View Loop, .*2\.08 of 5\.00 mi, 41\.7%$/),
  ).toBeOnTheScreen();
  await openJourney("Overview");
  expect(screen.getByLabelText("Lifetime, 6.04 mi")).toBeOnTheScreen();
});

it("leads from an empty list to Parks", async () => {
  await launchTrails("no-trail");

  await press("Find a trail");

  expect(screen.getByRole("heading", { name: "Parks" })).toBeOnTheScreen();
});
