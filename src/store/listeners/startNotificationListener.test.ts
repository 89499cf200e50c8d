import { openTestStore, startTestSession } from "../../../test/support/openTestStore";
import { flushAsyncWork, MINUTE_MS, START_MS } from "../../../test/support/testServices";
import {
  abandonSession,
  extendSession,
  pauseSession,
  resumeSession,
  startBreak,
} from "../activeSession/sessionThunks";

/** Returns each notification as its id and its minutes after the start. */
async function getSchedule({ notifier }) {
  await flushAsyncWork();
  return notifier.state.notifications.map(({ id, fireAtMs }) => [
    id,
    (fireAtMs - START_MS) / MINUTE_MS,
  ]);
}

it("does not ask for permission before the first Start", async () => {
  const { services } = await openTestStore();

  expect(services.notifier.state.permission).toBe("notDetermined");
});

it("schedules the end once the first Start has obtained permission", async () => {
  const { services } = await startTestSession();

  expect(await getSchedule(services)).toEqual([["session-end", 25]]);
});

it("runs the session with no notification after a refusal", async () => {
  const { store, services } = await startTestSession({
    seed: ({ notifier }) => notifier.setState({ promptResult: "denied" }),
  });

  expect(await getSchedule(services)).toEqual([]);
  expect(store.getState().activeSession.session.state).toBe("running");
});

it("replaces the end with a reminder 10 minutes after a pause", async () => {
  const { store, services } = await startTestSession();
  services.clock.advance(5 * MINUTE_MS);

  store.dispatch(pauseSession());

  expect(await getSchedule(services)).toEqual([["pause-reminder", 15]]);
});

it("replaces the reminder with the later end on resume", async () => {
  const { store, services } = await startTestSession();
  store.dispatch(pauseSession());
  services.clock.advance(3 * MINUTE_MS);

  store.dispatch(resumeSession());

  expect(await getSchedule(services)).toEqual([["session-end", 28]]);
});

it("moves the end when the session is extended", async () => {
  const { store, services } = await startTestSession();

  store.dispatch(extendSession());

  expect(await getSchedule(services)).toEqual([["session-end", 30]]);
});

it("cancels the end when the session is abandoned", async () => {
  const { store, services } = await startTestSession();

  store.dispatch(abandonSession());

  expect(await getSchedule(services)).toEqual([]);
});

it("keeps the end notification when the session completes in the background", async () => {
  const { services } = await startTestSession();
  services.system.changeActivity("background");

  services.clock.advance(25 * MINUTE_MS);

  expect(await getSchedule(services)).toEqual([["session-end", 25]]);
});

it("schedules the end of a break", async () => {
  const { store, services } = await startTestSession();
  services.clock.advance(25 * MINUTE_MS);

  store.dispatch(startBreak());

  expect(await getSchedule(services)).toEqual([["break-end", 30]]);
});
