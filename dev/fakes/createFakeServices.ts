import type { AppServices } from "../../src/services/AppServices";
import type { Clock } from "../../src/services/clock/Clock";
import type { NpsClient } from "../../src/services/nps/NpsClient";
import { FakeBillingService } from "./FakeBillingService";
import { FakeConnectivity } from "./FakeConnectivity";
import { FakeFiles } from "./FakeFiles";
import { FakeHaptics } from "./FakeHaptics";
import { FakeKeepAwake } from "./FakeKeepAwake";
import { FakeLiveActivity } from "./FakeLiveActivity";
import { FakeNotifier } from "./FakeNotifier";
import { FakeShield } from "./FakeShield";
import { FakeSoundPlayer } from "./FakeSoundPlayer";
import { FakeStorage } from "./FakeStorage";
import { FakeSystem } from "./FakeSystem";

export function createFakeServices<FakeClock extends Clock>(clock: FakeClock, nps: NpsClient) {
  return {
    billing: new FakeBillingService(clock),
    clock,
    connectivity: new FakeConnectivity(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    liveActivity: new FakeLiveActivity(),
    notifier: new FakeNotifier(clock),
    nps,
    shield: new FakeShield(clock),
    soundPlayer: new FakeSoundPlayer(),
    storage: new FakeStorage(),
    system: new FakeSystem(),
  } satisfies AppServices;
}

export type FakeServices<FakeClock extends Clock = Clock> = ReturnType<
  typeof createFakeServices<FakeClock>
>;
