import { screen } from "@testing-library/react-native";
import { advanceTime, launchApp, press } from "../support/launchApp";
import { MINUTE_MS } from "../support/testServices";

beforeEach(async () => {
  const services = await launchApp({ scenario: "free-user" });
  await press("Start");
  await advanceTime(services, 12 * MINUTE_MS);
  await press("End early");
  await press("End hike");
});

it("earns 0 miles", () => {
  expect(screen.getByLabelText("Earned, 0.00 mi")).toBeOnTheScreen();
});

it("leaves the trail's progress unchanged", async () => {
  await press("Done");

  expect(screen.getByText("0.0%")).toBeOnTheScreen();
});

it("lists the session as ended early in history", async () => {
  await press("Done");
  await press(/^Journey: /);
  await press("History", "radio");

  expect(await screen.findByText(/Ended early/)).toBeOnTheScreen();
});

it("leaves the free hike available", async () => {
  await press("Hike again");

  expect(screen.getByRole("timer")).toHaveTextContent("25:00");
});
