export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the calendar day, as YYYY-MM-DD, of `timeMs` at the given offset from UTC. */
export function getLocalDate(timeMs: number, utcOffsetMin: number): string {
  return new Date(timeMs + utcOffsetMin * 60_000).toISOString().slice(0, 10);
}

/** Returns the days from 1970-01-01 to `localDate`. Time zones and daylight saving play no part. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}
