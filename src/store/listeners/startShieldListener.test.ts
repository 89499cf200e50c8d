import { getFiveMileTrail } from "../../../dev/scenarios/sampleTrails";
import { seedState } from "../../../dev/scenarios/seedState";
import { seedSession, seedShield } from "../../../dev/scenarios/seedUsers";
import { openTestStore, startTestSession } from "../../../test/support/openTestStore";
import { flushAsyncWork, MINUTE_MS, START_MS } from "../../../test/support/testServices";
import { selectActiveSession } from "../activeSession/activeSessionSelectors";
import { abandonSession, extendSession, pauseSession } from "../activeSession/sessionThunks";

const LEFTOVER_REQUEST = { sessionId: "sample-active", intention: "Read", expiresAtMs: null };

it("records that the shield was applied", async () => {
  const { store } = await startTestSession({ seed: seedShield });

  expect(selectActiveSession(store.getState()).shielded).toBe(true);
});

it("runs unshielded when the shield cannot be applied", async () => {
  const { store } = await startTestSession({
    seed(services) {
      seedShield(services);
      services.shield.setState({ failsToApply: true });
    },
  });

  expect(selectActiveSession(store.getState())).toMatchObject({
    state: "running",
    shielded: false,
  });
});

it("shields from 23:30 until 01:30 with the app terminated", async () => {
  const { services, terminate } = await startTestSession({
    startTime: "2027-01-11T23:30:00Z",
    seed(services) {
      seedShield(services);
      seedState(services, { lastSetup: { plannedMin: 120 } });
    },
  });
  await terminate();

  services.clock.setNowMs(Date.parse("2027-01-12T00:01:00Z"));
  expect(services.shield.isShielding()).toBe(true);
  services.clock.setNowMs(Date.parse("2027-01-12T01:30:00Z"));
  expect(services.shield.isShielding()).toBe(false);
});

it("keeps the shield on, with no expiry, while paused", async () => {
  const { store, services } = await startTestSession({ seed: seedShield });

  store.dispatch(pauseSession());
  await flushAsyncWork();

  expect(services.shield.state.request).toMatchObject({ expiresAtMs: null });
});

it("moves the expiry when the session is extended", async () => {
  const { store, services } = await startTestSession({ seed: seedShield });

  store.dispatch(extendSession());
  await flushAsyncWork();

  expect(services.shield.state.request.expiresAtMs).toBe(START_MS + 30 * MINUTE_MS);
});

it("clears the shield when the session is abandoned", async () => {
  const { store, services } = await startTestSession({ seed: seedShield });

  store.dispatch(abandonSession());
  await flushAsyncWork();

  expect(services.shield.isShielding()).toBe(false);
});

it("clears a leftover shield at a launch with no session", async () => {
  const { services } = await openTestStore({
    seed: ({ shield }) => shield.setState({ authorization: "checking", request: LEFTOVER_REQUEST }),
  });

  expect(services.shield.isShielding()).toBe(false);
});

it("keeps the shield of a restored session while the authorization is being checked", async () => {
  const { services } = await openTestStore({
    seed(services) {
      seedShield(services);
      seedSession(services, { trail: getFiveMileTrail(), elapsedSec: 60, isPaused: true });
      services.shield.setState({ authorization: "checking", request: LEFTOVER_REQUEST });
    },
  });

  expect(services.shield.isShielding()).toBe(true);
});
