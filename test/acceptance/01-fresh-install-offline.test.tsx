import { screen } from "@testing-library/react-native";
import { launchApp, press } from "../support/launchApp";

async function openParksOnFreshInstall() {
  await launchApp({ scenario: "no-trail" });
  await press("Parks");
}

it("asks to connect once when Parks is opened offline with no cache", async () => {
  await openParksOnFreshInstall();

  expect(screen.getByText("Connect once to load parks")).toBeOnTheScreen();
});

it("still opens Home afterwards", async () => {
  await openParksOnFreshInstall();

  await press("Home");

  expect(screen.getByText("Choose a trail to begin")).toBeOnTheScreen();
});
