import { screen } from "@testing-library/react-native";
import { advanceTime, applyChange, launchApp } from "../../test/support/launchApp";

it.each([
  ["inactive", "14:25"],
  ["background", "14:30"],
])("5 s after the app becomes %s at 14:30, renders %s", async (activity, expectedText) => {
  const services = await launchApp({ scenario: "session-running" });
  await applyChange(() => services.system.changeActivity(activity));

  await advanceTime(services, 5000);

  expect(screen.getByRole("timer")).toHaveTextContent(expectedText);
});
