import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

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
    // The caller applies the app's Reduce Motion setting, which can override the system's.
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(phase.get() + 1, {
      duration: periodMs,
      easing: Easing.linear,
      reduceMotion,
    });
    phase.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(phase);
  }, [isRunning, periodMs, phase]);
  return phase;
}
