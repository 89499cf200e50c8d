import BackgroundTimer from "react-native-background-timer";
import type { CancelTimer, Clock } from "./Clock";

/**
 * The library uses `dispatch_after`, which can fire late by a tenth of its delay. A delay above
 * this value is therefore split into steps that each cover most of the remaining time.
 */
const MAX_SINGLE_STEP_MS = 1_000;
const STEP_FRACTION = 0.8;

function startTimer(callback: () => void, delayMs: number): CancelTimer {
  const dueAtMs = Date.now() + delayMs;
  let timeoutId = startStep(delayMs);

  function startStep(remainingMs: number) {
    if (remainingMs <= MAX_SINGLE_STEP_MS) {
      return BackgroundTimer.setTimeout(callback, Math.max(remainingMs, 0));
    }
    return BackgroundTimer.setTimeout(() => {
      timeoutId = startStep(dueAtMs - Date.now());
    }, remainingMs * STEP_FRACTION);
  }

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
