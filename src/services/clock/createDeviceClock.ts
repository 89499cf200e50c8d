import BackgroundTimer from "react-native-background-timer";
import type { CancelTimer, Clock } from "./Clock";

function startTimer(callback: () => void, delayMs: number): CancelTimer {
  const timeoutId = BackgroundTimer.setTimeout(callback, delayMs);
  return () => BackgroundTimer.clearTimeout(timeoutId);
}

export function createDeviceClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    // Subtraction from 0 returns 0 in UTC, where negation would return -0.
    getUtcOffsetMin: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
    startTimer,
  };
}
