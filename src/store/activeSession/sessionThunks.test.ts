import { getFiveMileTrail } from "../../../dev/scenarios/sampleTrails";
import { seedHikes } from "../../../dev/scenarios/seedUsers";
import {
  openTestStore,
  reopenTestStore,
  startTestSession,
} from "../../../test/support/openTestStore";
import { flushAsyncWork, MINUTE_MS, START_MS } from "../../../test/support/testServices";
import { getFocusedSec } from "../../domain/session/timer";
import { resetProgress } from "../history/historyThunks";
import { selectActiveProgress, selectActiveSession } from "./activeSessionSelectors";
import { abandonSession, pauseSession, reconcileSession, resumeSession } from "./sessionThunks";
import { startSession } from "./startSession";

it("completes a session that ran out while terminated at its scheduled end", async () => {
  const { store, services, terminate } = await startTestSession();
  services.clock.advance(5 * MINUTE_MS);
  store.dispatch(pauseSession());
  services.clock.advance(3 * MINUTE_MS);
  store.dispatch(resumeSession());
  services.clock.advance(2 * MINUTE_MS);
  await terminate();
  services.clock.advance(30 * MINUTE_MS);

  const relaunched = await reopenTestStore(services);

  expect(selectActiveSession(relaunched.store.getState())).toMatchObject({
    state: "completed",
    focusedSec: 1500,
    endedAt: "2027-01-11T10:28:00.000Z",
  });
});

it("credits once when the timer, a foreground and a reconciliation all arrive at zero", async () => {
  const { store, services } = await startTestSession();

  services.clock.advance(25 * MINUTE_MS);
  services.system.changeActivity("active");
  store.dispatch(reconcileSession());

  expect(store.getState().history.sessions).toMatchObject([{ creditedDistanceSec: 1500 }]);
});

it("starts one session and one Live Activity when Start is tapped twice", async () => {
  const { store, services } = await openTestStore();

  const results = await Promise.all([
    store.dispatch(startSession()),
    store.dispatch(startSession()),
  ]);
  await flushAsyncWork();

  expect(results).toEqual(["started", "ignored"]);
  expect(services.liveActivity.state.startCount).toBe(1);
});

describe("a change of time zone from New York to Tokyo at minute 5", () => {
  async function travelAtMinuteFive() {
    const context = await startTestSession({
      startTime: "2027-01-11T20:00:00-05:00",
      timeZone: "America/New_York",
    });
    context.services.clock.advance(5 * MINUTE_MS);
    context.services.clock.timeZone = "Asia/Tokyo";
    return context;
  }

  it("leaves the focused time unchanged", async () => {
    const { store, services } = await travelAtMinuteFive();

    expect(getFocusedSec(selectActiveSession(store.getState()), services.clock.getNowMs())).toBe(
      300,
    );
  });

  it("keeps the local day and offset of the start in history", async () => {
    const { store, services } = await travelAtMinuteFive();

    services.clock.advance(20 * MINUTE_MS);

    expect(store.getState().history.sessions).toMatchObject([
      { localDate: "2027-01-11", utcOffsetMin: -300 },
    ]);
  });
});

it("counts a session that crosses midnight on its start day", async () => {
  const { store, services } = await startTestSession({
    startTime: "2027-01-11T23:50:00-08:00",
    timeZone: "America/Los_Angeles",
  });

  services.clock.advance(25 * MINUTE_MS);

  expect(store.getState().history.sessions).toMatchObject([{ localDate: "2027-01-11" }]);
});

it("lasts 1,500 s across the start of daylight saving", async () => {
  const { store, services } = await startTestSession({
    startTime: "2027-03-14T01:50:00-05:00",
    timeZone: "America/New_York",
  });

  services.clock.advance(25 * MINUTE_MS);

  expect(store.getState().history.sessions).toMatchObject([
    { focusedSec: 1500, endedAt: new Date("2027-03-14T03:15:00-04:00").toISOString() },
  ]);
});

it.each([
  ["End early", abandonSession],
  ["Pause", pauseSession],
])("completes a session that is overdue when %s arrives", async (_name, createThunk) => {
  const { store, services } = await startTestSession();
  services.clock.setNowMs(START_MS + 25 * MINUTE_MS);

  store.dispatch(createThunk());

  expect(store.getState().history.sessions).toMatchObject([{ state: "completed" }]);
});

it("begins a new attempt when it starts on a finished trail", async () => {
  const { store } = await startTestSession({
    seed: services => seedHikes(services, [{ trail: getFiveMileTrail(), plannedMin: 120 }]),
  });

  expect(selectActiveProgress(store.getState())).toMatchObject({
    distanceSec: 0,
    attempt: { passNumber: 2 },
  });
});

it("refuses a reset during a session", async () => {
  const { store } = await startTestSession({ scenario: "trail-almost-finished" });

  store.dispatch(resetProgress());

  expect(store.getState().history.sessions).toHaveLength(1);
});

it("writes nothing while a session runs", async () => {
  const { services } = await startTestSession();
  const writeCount = services.storage.writes.length;

  services.clock.advance(24 * MINUTE_MS);
  await flushAsyncWork();

  expect(services.storage.writes).toHaveLength(writeCount);
});
