import { AccessibilityInfo, Appearance, AppState, Linking } from "react-native";
import BootSplash from "react-native-bootsplash";
import { createDeviceSystem } from "./createDeviceSystem";

jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }));

const system = createDeviceSystem();

it.each([
  ["active", "active"],
  ["inactive", "inactive"],
  ["background", "background"],
  ["unknown", "inactive"],
])("maps the app state %s to the activity %s", (appState, expected) => {
  AppState.currentState = appState;

  expect(system.getActivity()).toBe(expected);
});

it("reports an app state change", () => {
  const listener = jest.fn();
  system.subscribeToActivity(listener);

  AppState.addEventListener.mock.lastCall[1]("background");

  expect(listener).toHaveBeenCalledWith("background");
});

it.each([
  ["system", "auto"],
  ["light", "light"],
])("maps the appearance %s to the color scheme %s", (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it("removes the app state subscription", () => {
  const unsubscribe = system.subscribeToActivity(jest.fn());

  unsubscribe();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});

it("subscribes to the Reduce Motion setting", () => {
  const listener = jest.fn();

  system.subscribeToReduceMotion(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith("reduceMotionChanged", listener);
});

it("opens a URL", async () => {
  await system.openUrl("https://example.com/terms");

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/terms");
});

it("fades the launch screen out", async () => {
  await system.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
