import { screen } from "@testing-library/react-native";
import { advanceTime, applyChange, launchApp, press } from "../../test/support/launchApp";
import { MINUTE_MS, START_MS } from "../../test/support/testServices";

async function startHike(options) {
  const services = await launchApp(options);
  await press("Start");
  return services;
}

it("counts down each second", async () => {
  const services = await startHike();

  await advanceTime(services, 1000);

  expect(screen.getByRole("timer")).toHaveTextContent("24:59");
});

it("catches up on foreground when no tick was delivered", async () => {
  const { system, clock } = await startHike();
  await applyChange(() => system.changeActivity("background"));
  clock.setNowMs(START_MS + 20 * MINUTE_MS);

  await applyChange(() => system.changeActivity("active"));

  expect(screen.getByRole("timer")).toHaveTextContent("05:00");
  expect(screen.getByText("80 %")).toBeOnTheScreen();
  expect(screen.getByText("0.83 mi")).toBeOnTheScreen();
});

it("keeps the timer's spoken label within a minute", async () => {
  const services = await startHike();

  await advanceTime(services, 59_000);

  expect(screen.getByRole("timer", { name: "25 minutes left" })).toBeOnTheScreen();
});

it("continues from the paused time on resume", async () => {
  const services = await startHike();
  await advanceTime(services, 5 * MINUTE_MS);
  await press("Pause");
  await advanceTime(services, 60 * MINUTE_MS);

  await press("Resume");

  expect(screen.getByRole("timer")).toHaveTextContent("20:00");
});

it("adds 5 minutes", async () => {
  await startHike();

  await press("Add 5 minutes");

  expect(screen.getByRole("timer")).toHaveTextContent("30:00");
});

it("offers no extension at 180 minutes", async () => {
  await launchApp({ scenario: "longest-texts-session" });

  expect(screen.getByRole("timer")).toHaveTextContent("3:00:00");
  expect(screen.queryByRole("button", { name: /^Add / })).toBeNull();
});

it("shows the time to the next mile marker", async () => {
  const services = await startHike();

  await advanceTime(services, 10 * MINUTE_MS);

  expect(screen.getByText("Mile 1 in 14 min")).toBeOnTheScreen();
});

it("warms the light as the session goes on", async () => {
  const services = await startHike();

  await advanceTime(services, 20 * MINUTE_MS);

  expect(screen.getByTestId("warm-light")).toHaveStyle({ opacity: 0.8 });
});

it("runs on after arrival, with the miles capped", async () => {
  const services = await startHike({ scenario: "trail-almost-finished" });

  await advanceTime(services, 20 * MINUTE_MS);

  expect(screen.getByText("You’ve arrived")).toBeOnTheScreen();
  expect(screen.getByText("0.50 mi")).toBeOnTheScreen();
});

it("labels the route of an unmapped trail as schematic", async () => {
  await launchApp({ scenario: "session-schematic-route" });

  expect(screen.getByRole("img", { name: /^Schematic route/ })).toBeOnTheScreen();
});

it("states the miles that ending early gives up", async () => {
  const services = await startHike();
  await advanceTime(services, 12 * MINUTE_MS);

  await press("End early");

  expect(screen.getByText(/^The 0\.50 miles you’ve walked/)).toBeOnTheScreen();
});

it("completes the hike if time runs out under the confirmation", async () => {
  const services = await startHike();
  await press("End early");

  await advanceTime(services, 25 * MINUTE_MS);

  expect(screen.getByText("Hike complete")).toBeOnTheScreen();
  expect(screen.queryByText("End this hike early?")).toBeNull();
});

it.each([
  /apps couldn’t be shielded/,
  /Lock Screen timer isn’t available/,
  /alert for the end couldn’t be set/,
])("reports a failed service with %s", async message => {
  await launchApp({ scenario: "session-services-failed" });

  expect(screen.getByText(message)).toBeOnTheScreen();
});
