import { getScheduledEndMs } from "../../domain/session/timer";
import type { AppServices } from "../../services/AppServices";
import type { CancelTimer } from "../../services/clock/Clock";
import type { Unsubscribe } from "../../types/unsubscribe";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import { reconcileSession } from "../activeSession/sessionThunks";
import type { AppStore, RootState } from "../storeTypes";
import { observeSelector } from "./observeSelector";

/** Timers measure elapsed time, so one long timer would miss a change of the wall clock. */
const CHECK_INTERVAL_MS = 1000;

function selectDeadlineMs(state: RootState): number | null {
  const session = selectActiveSession(state);
  return session?.state === "running" ? getScheduledEndMs(session) : null;
}

/** Completes the running session when the wall clock reaches its end. */
export function startDeadlineListener(store: AppStore, { clock }: AppServices): Unsubscribe {
  let cancelTimer: CancelTimer | undefined;

  function checkDeadline(deadlineMs: number | null): void {
    cancelTimer?.();
    if (deadlineMs === null) return;
    const remainingMs = deadlineMs - clock.getNowMs();
    if (remainingMs <= 0) return store.dispatch(reconcileSession());
    const delayMs = Math.min(remainingMs, CHECK_INTERVAL_MS);
    cancelTimer = clock.startTimer(() => checkDeadline(deadlineMs), delayMs);
  }

  const unsubscribe = observeSelector(store, selectDeadlineMs, checkDeadline);
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
