import { getFocusedSec } from "../domain/session/timer";
import type { Session } from "../types/session";
import { useClockValue } from "./useClockValue";

/** Returns `getValue` of the live focused time. The caller renders only when that value changes. */
export function useSessionValue<Value extends number | string | boolean>(
  session: Session,
  getValue: (focusedSec: number) => Value,
): Value {
  return useClockValue(nowMs => getValue(getFocusedSec(session, nowMs)));
}
