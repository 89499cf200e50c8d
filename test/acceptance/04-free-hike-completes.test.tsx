import { screen } from "@testing-library/react-native";
import { advanceTime, launchApp, press } from "../support/launchApp";
import { readStoredSlice } from "../support/readStoredSlice";
import { MINUTE_MS } from "../support/testServices";

async function completeFreeHike() {
  const services = await launchApp({ scenario: "free-user" });
  await press("Start");
  await advanceTime(services, 25 * MINUTE_MS);
  return services;
}

it("shows 25 min, 1.04 mi and 20.8% on Recap", async () => {
  await completeFreeHike();

  expect(screen.getByLabelText("Focused, 25 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Earned, 1.04 mi")).toBeOnTheScreen();
  expect(screen.getByLabelText("Of the trail, 20.8 %")).toBeOnTheScreen();
});

it("stores freeHikeUsed", async () => {
  const services = await completeFreeHike();

  expect(readStoredSlice(services, "entitlement").freeHikeUsed).toBe(true);
});
