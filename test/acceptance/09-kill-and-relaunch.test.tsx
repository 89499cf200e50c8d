import { screen } from "@testing-library/react-native";
import { seedState } from "../../dev/scenarios/seedState";
import { advanceTime, launchApp, press, relaunchApp, terminateApp } from "../support/launchApp";
import { MINUTE_MS, START_MS } from "../support/testServices";

/** Starts a 10-minute session, terminates the app at minute 3 and relaunches it. */
async function relaunchAtMinute(relaunchMin: number) {
  const services = await launchApp({
    seed: services => seedState(services, { lastSetup: { plannedMin: 10 } }),
  });
  await press("Start");
  await advanceTime(services, 3 * MINUTE_MS);
  await terminateApp(services);
  services.clock.setNowMs(START_MS + relaunchMin * MINUTE_MS);
  await relaunchApp(services);
}

it("completes the session with 10 minutes credited at minute 12", async () => {
  await relaunchAtMinute(12);

  expect(screen.getByText("Hike complete")).toBeOnTheScreen();
  expect(screen.getByLabelText("Focused, 10 min")).toBeOnTheScreen();
});

it("restores the running session at minute 6", async () => {
  await relaunchAtMinute(6);

  expect(screen.getByRole("timer")).toHaveTextContent("04:00");
});
