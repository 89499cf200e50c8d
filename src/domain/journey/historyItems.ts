import type { Session } from "../../types/session";
import { groupBy } from "../groupBy";

export type HistoryItem =
  | { type: "day"; key: string; date: string }
  | { type: "session"; key: string; session: Session; isFirstOfDay: boolean; isLastOfDay: boolean };

/**
 * Returns the latest `sessionCount` sessions under their day headings, newest first. Its cost
 * depends on `sessionCount` only.
 */
export function listHistoryItems(sessions: Session[], sessionCount: number): HistoryItem[] {
  const latestSessions = sessions.slice(-sessionCount).reverse();
  // After travel to the west, a later session can have an earlier date.
  return [...groupBy(latestSessions, session => session.localDate)]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? 1 : -1))
    .flatMap(([date, daySessions]): HistoryItem[] => [
      { type: "day", key: date, date },
      ...daySessions.map((session, index) => ({
        type: "session" as const,
        key: session.id,
        session,
        isFirstOfDay: index === 0,
        isLastOfDay: index === daySessions.length - 1,
      })),
    ]);
}
