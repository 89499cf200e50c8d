import type { Park } from "../../types/catalog";
import type { HistorySummary } from "../progress/summarizeHistory";

export interface StampEntry {
  parkId: string;
  parkName: string;
  /** The local date of the park's first finish, or null if the park is not stamped. */
  stampedDate: string | null;
}

/**
 * Returns the stamped parks, latest first, then the other visited parks, then the rest of `parks`.
 * Only that last group needs the catalog.
 */
export function listStampEntries(summary: HistorySummary, parks: Park[]): StampEntry[] {
  const entriesByParkId = new Map<string, StampEntry>();
  function addEntry(parkId: string, parkName: string): void {
    if (entriesByParkId.has(parkId)) return;
    const stampedDate = summary.stampsByParkId.get(parkId)?.completedDate ?? null;
    entriesByParkId.set(parkId, { parkId, parkName, stampedDate });
  }

  const stamps = [...summary.stampsByParkId.values()].reverse();
  for (const { attempt } of [...stamps, ...summary.progressByTrailId.values()]) {
    addEntry(attempt.trail.parkId, attempt.trail.parkName);
  }
  for (const park of parks) addEntry(park.id, park.name);
  return [...entriesByParkId.values()];
}
