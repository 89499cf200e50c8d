import { trigger } from "react-native-haptic-feedback";
import { createDeviceHaptics } from "./createDeviceHaptics";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

it.each([
  ["selection", "selection"],
  ["impact", "impactMedium"],
  ["success", "notificationSuccess"],
  ["warning", "notificationWarning"],
])("plays %s as %s", (kind, expected) => {
  createDeviceHaptics().play(kind);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
