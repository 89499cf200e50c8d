import { getFocusedSec } from "../../src/domain/session/timer";
import { selectHistorySummary } from "../../src/store/history/historySelectors";
import type { Session } from "../../src/types/session";
import * as rules from "./model";
import type { TestDevice } from "./TestDevice";

// `observeApp` and `observeModel` return the same shape, so that one comparison covers each
// invariant of the state: no session lost or credited twice, and totals equal to the model's sums.

function sortByStart<Item extends { startMs: number }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.startMs - right.startMs);
}

export function observeApp({ store, services }: TestDevice) {
  const { activeSession, history } = store.getState();
  const summary = selectHistorySummary(store.getState());
  const describeSession = (session: Session) => ({
    startMs: Date.parse(session.startedAt),
    state: session.state,
    plannedSec: session.plannedMin * 60,
    focusedSec: getFocusedSec(session, services.clock.getNowMs()),
    creditedSec: session.creditedDistanceSec,
  });
  return {
    active: activeSession.session && describeSession(activeSession.session),
    sessions: sortByStart(history.sessions.map(describeSession)),
    attempts: sortByStart(
      history.attempts.map(({ id, startedAt }) => ({
        startMs: Date.parse(startedAt),
        distanceSec: summary.progressByAttemptId.get(id)?.distanceSec,
        isFinished: Boolean(summary.progressByAttemptId.get(id)?.completedAt),
      })),
    ),
    currentAttempts: Object.fromEntries(
      [...summary.progressByTrailId].map(([id, { attempt }]) => [
        id,
        Date.parse(attempt.startedAt),
      ]),
    ),
    totals: [summary.completedCount, summary.focusedSec, summary.distanceSec],
  };
}

export function observeModel(model: rules.Model) {
  const { attempts, sessions, currentAttempts } = model.history;
  const completedSessions = sessions.filter(({ state }) => state === "completed");
  const describeSession = (session: (typeof sessions)[number]) => ({
    startMs: session.startMs,
    state: session.state,
    plannedSec: session.plannedSec,
    focusedSec: rules.getFocusedSec(session),
    creditedSec: session.creditedSec,
  });
  return {
    active: model.active && describeSession(model.active),
    sessions: sortByStart(sessions.map(describeSession)),
    attempts: sortByStart(
      attempts.map(({ startMs, trailId }) => {
        const distanceSec = rules.getAttemptDistanceSec(model, startMs);
        return {
          startMs,
          distanceSec,
          isFinished: distanceSec === rules.TRAIL_LENGTHS_SEC[trailId],
        };
      }),
    ),
    currentAttempts,
    totals: [
      completedSessions.length,
      completedSessions.reduce((sum, session) => sum + session.plannedSec, 0),
      completedSessions.reduce((sum, session) => sum + session.creditedSec, 0),
    ],
  };
}

/** The summary clamps a distance to its trail, so this sums the stored credits instead. */
export function expectAttemptsWithinLength({ store }: TestDevice): void {
  const { attempts, sessions } = store.getState().history;
  const invalidAttempts = attempts.filter(({ id, trail }) => {
    const distanceSec = sessions
      .filter(({ attemptId }) => attemptId === id)
      .reduce((sum, session) => sum + session.creditedDistanceSec, 0);
    return distanceSec < 0 || distanceSec > Math.round(trail.lengthMiles * 1440);
  });
  expect(invalidAttempts).toEqual([]);
}

export function expectServicesToMatch({ store, services }: TestDevice, model: rules.Model): void {
  const session = rules.getSessionInProgress(model);
  const sessionId = store.getState().activeSession.session?.id;
  const endMs = session?.state === "running" ? model.nowMs + rules.getRemainingMs(session) : null;
  const pausedAtSec = session?.state === "paused" && { focusedSec: rules.getFocusedSec(session) };

  expect({
    shield: services.shield.state.request,
    liveActivity: services.liveActivity.state.content,
  }).toMatchObject({
    shield: session && { sessionId, expiresAtMs: endMs },
    liveActivity: session && { sessionId, endsAtMs: endMs, ...pausedAtSec },
  });
  expectNotificationsToMatch(services.notifier.state.notifications, model, endMs);
}

/** A notification whose time was reached may be pending again after the clock is set back. */
function expectNotificationsToMatch(
  notifications: { id: string; fireAtMs: number }[],
  { active, reminderMs }: rules.Model,
  endMs: number | null,
): void {
  const state = active?.state;
  if (state === "running") {
    expect(notifications).toMatchObject([{ id: "session-end", fireAtMs: endMs }]);
  } else if (state === "paused" && reminderMs !== null) {
    expect(notifications).toMatchObject([{ id: "pause-reminder", fireAtMs: reminderMs }]);
  } else {
    const reachedId =
      (state === "paused" && "pause-reminder") || (state === "completed" && "session-end");
    expect(notifications.filter(({ id }) => id !== reachedId)).toEqual([]);
  }
}
