import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "react-native";

/** Turns the status bar white while a screen with artwork behind it has the focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
