import { useClockValue } from "../../hooks/useClockValue";

/** A string inside a text that follows the clock. On a tick, only this component renders. */
export function LiveText({ getText }: { getText: (nowMs: number) => string }) {
  return useClockValue(getText);
}
