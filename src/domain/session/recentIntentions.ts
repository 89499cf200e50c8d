import type { Session } from "../../types/session";

const RECENT_INTENTION_COUNT = 4;
const SEARCHED_SESSION_COUNT = 50;

/** Returns the latest distinct intentions, newest first, without those marked as finished. */
export function getRecentIntentions(sessions: Session[]): string[] {
  const latestSessionByIntention = new Map<string, Session>();
  for (const session of sessions.slice(-SEARCHED_SESSION_COUNT).reverse()) {
    const key = session.intention.toLowerCase();
    if (!latestSessionByIntention.has(key)) latestSessionByIntention.set(key, session);
  }
  return [...latestSessionByIntention.values()]
    .filter(session => !session.intentionDone)
    .slice(0, RECENT_INTENTION_COUNT)
    .map(session => session.intention);
}
