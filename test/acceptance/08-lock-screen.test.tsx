import { advanceTime, applyChange, launchApp, press } from "../support/launchApp";
import { MINUTE_MS, START_MS } from "../support/testServices";

async function focusForFiveMinutes() {
  const services = await launchApp();
  await press("Start");
  await advanceTime(services, 5 * MINUTE_MS);
  return services;
}

it("gives the Live Activity the percentage and the end when the phone locks", async () => {
  const { system, liveActivity } = await focusForFiveMinutes();

  await applyChange(() => system.changeActivity("inactive"));
  await applyChange(() => system.changeActivity("background"));

  expect(liveActivity.state.content).toMatchObject({
    trailName: "Valley View Loop",
    percentDone: 20,
    endsAtMs: START_MS + 25 * MINUTE_MS,
  });
});

it("freezes the Live Activity's countdown after a pause", async () => {
  const services = await focusForFiveMinutes();
  await press("Pause");
  await advanceTime(services, 5 * MINUTE_MS);

  await applyChange(() => services.system.changeActivity("inactive"));

  expect(services.liveActivity.state.content).toMatchObject({ focusedSec: 300, endsAtMs: null });
});
