import { screen } from "@testing-library/react-native";
import { launchApp, press, typeText } from "../support/launchApp";
import { readStoredSlice } from "../support/readStoredSlice";

it("shows an inline error and starts no session when the intention is empty", async () => {
  const services = await launchApp({ scenario: "free-user" });
  await press("Change setup");
  await typeText("Intention", "");

  await press("Start");

  expect(screen.getByRole("alert")).toHaveTextContent("Write what you want to finish.");
  expect(screen.queryByRole("timer")).toBeNull();
  expect(readStoredSlice(services, "activeSession")).toBeUndefined();
});
