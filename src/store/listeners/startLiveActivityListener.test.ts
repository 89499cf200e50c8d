import { openTestStore, startTestSession } from "../../../test/support/openTestStore";
import { flushAsyncWork, MINUTE_MS, START_MS } from "../../../test/support/testServices";
import { extendSession, pauseSession, resumeSession } from "../activeSession/sessionThunks";

it("moves the end by the length of a pause", async () => {
  const { store, services } = await startTestSession();
  store.dispatch(pauseSession());
  services.clock.advance(3 * MINUTE_MS);

  store.dispatch(resumeSession());
  await flushAsyncWork();

  expect(services.liveActivity.state.content.endsAtMs).toBe(START_MS + 28 * MINUTE_MS);
});

it("follows an extension", async () => {
  const { store, services } = await startTestSession();

  store.dispatch(extendSession());
  await flushAsyncWork();

  expect(services.liveActivity.state.content).toMatchObject({
    plannedSec: 1800,
    endsAtMs: START_MS + 30 * MINUTE_MS,
  });
});

it("ends the activity at completion", async () => {
  const { services } = await startTestSession();

  services.clock.advance(25 * MINUTE_MS);
  await flushAsyncWork();

  expect(services.liveActivity.state.content).toBeNull();
});

it("ends a leftover activity at a launch with no session", async () => {
  const { services } = await openTestStore({
    seed: ({ liveActivity }) => liveActivity.setState({ content: { sessionId: "leftover" } }),
  });

  expect(services.liveActivity.state.content).toBeNull();
});

it.each([{ isEnabled: false }, { failsToShow: true }])(
  "completes the session when the Live Activity has %j",
  async switches => {
    const { store, services } = await startTestSession({
      seed: ({ liveActivity }) => liveActivity.setState(switches),
    });

    services.clock.advance(25 * MINUTE_MS);

    expect(store.getState().history.sessions).toMatchObject([{ state: "completed" }]);
  },
);
