import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { getTimingConfig, IGNORE_SYSTEM_SETTING } from "../../theme/animations";

/**
 * Returns a value whose fractional part runs from 0 to 1 every `periodMs`, on the UI thread. While
 * `isRunning` is false it keeps its value, so the loop resumes without a jump.
 */
export function useLoopPhase(periodMs: number, isRunning: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const cycle = withTiming(phase.get() + 1, getTimingConfig(periodMs, Easing.linear));
    phase.set(withRepeat(cycle, -1, false, undefined, IGNORE_SYSTEM_SETTING));
    return () => cancelAnimation(phase);
  }, [isRunning, periodMs, phase]);
  return phase;
}
