import { useEffect, useState, type ReactNode } from "react";
import { getScheduledEndMs } from "../domain/session/timer";
import { createEmitter } from "../helpers/createEmitter";
import { useAppSelector } from "../hooks/useAppStore";
import { ClockTickContext } from "../hooks/useClockValue";
import { useServices } from "../hooks/useServices";
import type { CancelTimer } from "../services/clock/Clock";
import type { RootState } from "../store/storeTypes";

const TICK_MS = 1000;

/** Returns the end of the visible countdown. Ticks are aligned to it, so no second is skipped. */
function selectCountdownEndMs({ activeSession: { session, breakEndsAt } }: RootState): number {
  if (breakEndsAt !== null) return Date.parse(breakEndsAt);
  return session ? getScheduledEndMs(session) : 0;
}

/** Emits a tick each second unless the app is in the background. Ticks never enter the store. */
export function ClockTickProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  // An inactive app is still visible, for example under the notification prompt.
  const isVisible = useAppSelector(state => state.device.activity !== "background");
  const countdownEndMs = useAppSelector(selectCountdownEndMs);
  const [ticks] = useState(createEmitter<void>);

  useEffect(() => {
    if (!isVisible) return;
    let cancelTimer: CancelTimer;
    function emitTick(): void {
      const phaseMs = (((clock.getNowMs() - countdownEndMs) % TICK_MS) + TICK_MS) % TICK_MS;
      cancelTimer = clock.startTimer(emitTick, TICK_MS - phaseMs);
      ticks.emit();
    }
    emitTick();
    return () => cancelTimer();
  }, [clock, ticks, isVisible, countdownEndMs]);

  return <ClockTickContext value={ticks.subscribe}>{children}</ClockTickContext>;
}
