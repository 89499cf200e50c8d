import { createHistory } from "../../../test/support/createHistory";
import { summarizeHistory } from "../progress/summarizeHistory";
import { findHistoryDamage } from "./historyDamage";
import { mergeHistory } from "./mergeHistory";
import { repairHistory } from "./repairHistory";

const INTACT_HISTORY = createHistory([{ daysAgo: 3 }, { daysAgo: 2, plannedMin: 90 }]);

/** Returns `history` as it is recovered after the loss of all attempts and some sessions. */
function recoverHistory(history, sessionCount = history.sessions.length) {
  return repairHistory({ attempts: [], sessions: history.sessions.slice(0, sessionCount) });
}

it("restores the trail of a lost attempt from a backup with no new session", () => {
  expect(mergeHistory(recoverHistory(INTACT_HISTORY), INTACT_HISTORY)).toEqual(INTACT_HISTORY);
});

it("restores the full distance of the sessions that were lost with their attempt", () => {
  expect(mergeHistory(recoverHistory(INTACT_HISTORY, 1), INTACT_HISTORY)).toEqual(INTACT_HISTORY);
});

it("moves the sessions of a backup's unknown trail to the trail that the phone knows", () => {
  const current = { ...INTACT_HISTORY, sessions: [] };

  expect(findHistoryDamage(mergeHistory(current, recoverHistory(INTACT_HISTORY)))).toBeNull();
});

it("keeps an attempt that was begun after the loss as the trail's current one", () => {
  const backup = createHistory([{ daysAgo: 3, plannedMin: 120 }, { daysAgo: 2 }]);
  const later = createHistory([{ daysAgo: 1 }], "later-");

  const merged = mergeHistory(mergeHistory(recoverHistory(backup), later), backup);

  const [attempt] = later.attempts;
  expect(summarizeHistory(merged).progressByTrailId.get(attempt.trail.id).attempt.id).toBe(
    attempt.id,
  );
});
