import { AccessibilityInfo, Appearance, AppState, Linking } from "react-native";
import BootSplash from "react-native-bootsplash";
import type { AppActivity, System } from "./System";

/** The state is `unknown` or missing for a moment at launch. */
function parseActivity(appState: string | null | undefined): AppActivity {
  return appState === "active" || appState === "background" ? appState : "inactive";
}

export function createDeviceSystem(): System {
  return {
    getActivity: () => parseActivity(AppState.currentState),
    subscribeToActivity(listener) {
      const subscription = AppState.addEventListener("change", appState =>
        listener(parseActivity(appState)),
      );
      return () => subscription.remove();
    },
    isReduceMotionEnabled: () => AccessibilityInfo.isReduceMotionEnabled(),
    subscribeToReduceMotion(listener) {
      const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", listener);
      return () => subscription.remove();
    },
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
