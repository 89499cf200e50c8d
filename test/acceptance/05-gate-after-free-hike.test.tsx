import { screen } from "@testing-library/react-native";
import { createSampleCatalog } from "../../dev/scenarios/createSampleCatalog";
import { seedState } from "../../dev/scenarios/seedState";
import { advanceTime, launchApp, press, typeText } from "../support/launchApp";
import { MINUTE_MS, START_MS } from "../support/testServices";

const getPaywallHeading = () => screen.getByRole("heading", { name: "Keep walking" });

it("opens the paywall on the Start after the free hike", async () => {
  const services = await launchApp({ scenario: "free-user" });
  await press("Start");
  await advanceTime(services, 25 * MINUTE_MS);
  await press("Done");

  await press("Start");

  expect(getPaywallHeading()).toBeOnTheScreen();
  expect(screen.getByText("You are 1.04 miles along Valley View Loop.")).toBeOnTheScreen();
});

it("keeps the setup when the paywall is closed", async () => {
  await launchApp({ scenario: "free-hike-used" });
  await press("Change setup");
  await typeText("Intention", "Read chapter 5");

  await press("Start");
  await press("Close");

  expect(screen.getByLabelText("Intention")).toHaveDisplayValue("Read chapter 5");
});

it("still lets the user browse parks and trails", async () => {
  await launchApp({
    scenario: "free-hike-used",
    seed: services => seedState(services, { catalog: createSampleCatalog(START_MS, ["acad"]) }),
  });
  await press("Start");
  await press("Close");

  await press("Parks");
  await press(/^Acadia/);

  expect(await screen.findByText("Ocean Path")).toBeOnTheScreen();
});

it("still lets the user preview sounds", async () => {
  const { soundPlayer } = await launchApp({ scenario: "free-hike-used" });
  await press("Change setup");
  await press(/^Alpine creek/);

  await press("Preview Rain");

  expect(soundPlayer.state.playingSoundId).toBe("rain");
});

it("opens the paywall from the cached entitlement after 3 s without a reply", async () => {
  const services = await launchApp({ scenario: "store-slow" });

  await press("Start");
  await advanceTime(services, 3000);

  expect(getPaywallHeading()).toBeOnTheScreen();
});
