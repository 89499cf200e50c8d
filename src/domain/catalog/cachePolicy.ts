import type { ParkTrails } from "../../types/catalog";
import { DAY_MS } from "../calendar/localDate";

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** A `cachedAt` far in the future, written under a wrong device clock, also counts as expired. */
export function isCacheExpired(cachedAt: string, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(cachedAt)) > MAX_CACHE_AGE_MS;
}

/** Returns false if storing `fetched` would lose cached data or present a failure as an empty park. */
export function canReplaceCache(cached: ParkTrails | undefined, fetched: ParkTrails): boolean {
  if (!fetched.isComplete && (fetched.trails.length === 0 || cached?.isComplete)) return false;
  if (cached === undefined || cached.trails.length === 0) return true;
  return (
    fetched.trails.length > 0 &&
    cached.populatedSources.every(source => fetched.populatedSources.includes(source))
  );
}
