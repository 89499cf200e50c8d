import { getLocalDate } from "../domain/calendar/localDate";
import { useClockValue } from "./useClockValue";
import { useServices } from "./useServices";

/** Returns the device's calendar day as YYYY-MM-DD. It changes at midnight. */
export function useTodayDate(): string {
  const { clock } = useServices();
  return useClockValue(nowMs => getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs)));
}
