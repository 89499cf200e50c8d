import { getTodayDate } from "../services/clock/getTodayDate";
import { useClockValue } from "./useClockValue";
import { useServices } from "./useServices";

/** Returns the device's calendar day as YYYY-MM-DD. It changes at midnight. */
export function useTodayDate(): string {
  const { clock } = useServices();
  return useClockValue(() => getTodayDate(clock));
}
