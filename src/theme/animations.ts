import { Easing, ReduceMotion, type WithTimingConfig } from "react-native-reanimated";

/**
 * For the `reduceMotion` option of every animation. Reanimated's default follows the system setting
 * as it was at launch, whereas callers apply `useMotion`, which the user can override in Settings.
 */
export const IGNORE_SYSTEM_SETTING = ReduceMotion.Never;

export function getTimingConfig(
  durationMs: number,
  easing: WithTimingConfig["easing"] = Easing.inOut(Easing.quad),
): WithTimingConfig {
  return { duration: durationMs, easing, reduceMotion: IGNORE_SYSTEM_SETTING };
}
