import { screen } from "@testing-library/react-native";
import { launchApp, press } from "../support/launchApp";

async function openSetup() {
  const services = await launchApp({ scenario: "shield-denied" });
  await press("Change setup");
  return services;
}

it("disables the shielding toggle, with a hint", async () => {
  await openSetup();

  const toggle = screen.getByRole("switch", { name: "Shield distracting apps" });
  expect(toggle).toHaveProp("disabled", true);
  expect(screen.getByText(/Allow it in Settings/)).toBeOnTheScreen();
});

it("opens the Settings app from the hint", async () => {
  const { system } = await openSetup();

  await press("Open Settings");

  expect(system.state.openedUrl).toBe("app-settings:");
});

it("still starts a session, with no shield", async () => {
  const { shield } = await openSetup();

  await press("Start");

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  expect(shield.isShielding()).toBe(false);
});
