import { createContext, useContext, useSyncExternalStore } from "react";
import type { Unsubscribe } from "../types/unsubscribe";
import { useServices } from "./useServices";

/** Subscribes to the tick that `ClockTickProvider` emits each second. */
export const ClockTickContext = createContext<(onTick: () => void) => Unsubscribe>(() => () => {});

/** Returns `getValue(nowMs)`, sampled at each tick. The caller renders only when it changes. */
export function useClockValue<Value extends number | string | boolean>(
  getValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(useContext(ClockTickContext), () => getValue(clock.getNowMs()));
}
