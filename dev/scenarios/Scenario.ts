import type { FakeServices } from "../fakes/createFakeServices";
import type { NpsServerSwitches } from "../npsServer/switches";

/** A starting point for the preview and for tests. */
export interface Scenario {
  /** Fills the storage and sets the switches of fresh fakes. */
  seed(services: FakeServices): void;
  npsSwitches?: Partial<NpsServerSwitches>;
}
