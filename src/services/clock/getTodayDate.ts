import { getLocalDate } from "../../domain/calendar/localDate";
import type { Clock } from "./Clock";

/** Returns the device's calendar day as YYYY-MM-DD. */
export function getTodayDate(clock: Clock): string {
  const nowMs = clock.getNowMs();
  return getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
}
