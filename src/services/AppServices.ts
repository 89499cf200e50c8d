import type { BillingService } from "./billing/BillingService";
import type { Clock } from "./clock/Clock";
import type { Connectivity } from "./connectivity/Connectivity";
import type { Files } from "./files/Files";
import type { Haptics } from "./haptics/Haptics";
import type { KeepAwake } from "./keepAwake/KeepAwake";
import type { LiveActivity } from "./liveActivity/LiveActivity";
import type { Notifier } from "./notifier/Notifier";
import type { NpsClient } from "./nps/NpsClient";
import type { Shield } from "./shield/Shield";
import type { SoundPlayer } from "./sound/SoundPlayer";
import type { KeyValueStorage } from "./storage/KeyValueStorage";
import type { System } from "./system/System";

/** Everything outside the JavaScript runtime. Each entry point passes its own set to `AppRoot`. */
export interface AppServices {
  billing: BillingService;
  clock: Clock;
  connectivity: Connectivity;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  liveActivity: LiveActivity;
  notifier: Notifier;
  nps: NpsClient;
  shield: Shield;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  system: System;
}
