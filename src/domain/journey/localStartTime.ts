import type { Session } from "../../types/session";

/** Returns the start of `session` as HH:MM at its own offset from UTC, whatever the device's is. */
export function getLocalStartTime({ startedAt, utcOffsetMin }: Session): string {
  return new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).toISOString().slice(-13, -8);
}

/** "9:05 AM" */
export function formatLocalStartTime(session: Session): string {
  const time = getLocalStartTime(session);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}
