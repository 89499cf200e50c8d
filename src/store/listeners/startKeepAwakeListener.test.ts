import { seedState } from "../../../dev/scenarios/seedState";
import { startTestSession } from "../../../test/support/openTestStore";
import { MINUTE_MS } from "../../../test/support/testServices";

const enableKeepAwake = services => seedState(services, { settings: { keepAwake: true } });

it("lets the screen lock by default", async () => {
  const { services } = await startTestSession();

  expect(services.keepAwake.state.isEnabled).toBe(false);
});

it("keeps the screen awake during a session when the setting is on", async () => {
  const { services } = await startTestSession({ seed: enableKeepAwake });

  expect(services.keepAwake.state.isEnabled).toBe(true);
});

it("lets the screen lock again when the session ends", async () => {
  const { services } = await startTestSession({ seed: enableKeepAwake });

  services.clock.advance(25 * MINUTE_MS);

  expect(services.keepAwake.state.isEnabled).toBe(false);
});
