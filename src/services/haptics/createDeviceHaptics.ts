import { trigger } from "react-native-haptic-feedback";
import type { Haptics } from "./Haptics";

const FEEDBACK_TYPES = {
  selection: "selection",
  impact: "impactMedium",
  success: "notificationSuccess",
  warning: "notificationWarning",
} as const;

export function createDeviceHaptics(): Haptics {
  return { play: kind => trigger(FEEDBACK_TYPES[kind]) };
}
