import axios from "axios";
import { createFakeServices, type FakeServices } from "./fakes/createFakeServices";
import { ObservableFake } from "./fakes/ObservableFake";
import { OffsetClock } from "./fakes/OffsetClock";
import { createLocalNpsClient } from "./npsServer/createLocalNpsClient";
import { DEFAULT_NPS_SWITCHES, type NpsServerSwitches } from "./npsServer/switches";
import { getScenario } from "./scenarios/scenarios";

export type DevServices = FakeServices<OffsetClock>;

/** The stand-ins of the dev entry, and the operations of the dev panel on them. */
export class DevEnvironment extends ObservableFake<{
  launchCount: number;
  npsSwitches: NpsServerSwitches;
}> {
  readonly services: DevServices;

  constructor(
    private readonly npsServerUrl: string,
    overrides: Partial<DevServices> = {},
  ) {
    super({ launchCount: 0, npsSwitches: DEFAULT_NPS_SWITCHES });
    const nps = createLocalNpsClient(npsServerUrl);
    this.services = { ...createFakeServices(new OffsetClock(), nps), ...overrides };
  }

  /** Returns each stand-in that has state, by service name. */
  getFakes(): [string, ObservableFake<object>][] {
    return Object.entries<unknown>(this.services).filter(
      (entry): entry is [string, ObservableFake<object>] => entry[1] instanceof ObservableFake,
    );
  }

  /** Mounts the app again from what is stored, as after a termination. */
  relaunch(): void {
    void this.services.soundPlayer.stop();
    this.setState({ launchCount: this.state.launchCount + 1 });
  }

  async loadScenario(name: string): Promise<void> {
    const scenario = getScenario(name);
    await this.changeNpsSwitches({ ...DEFAULT_NPS_SWITCHES, ...scenario.npsSwitches });
    this.getFakes().forEach(([, fake]) => fake.reset());
    this.services.storage.items.clear();
    scenario.seed(this.services);
    this.relaunch();
  }

  async changeNpsSwitches(changes: Partial<NpsServerSwitches>): Promise<void> {
    const { data } = await axios.put<NpsServerSwitches>(`${this.npsServerUrl}/switches`, changes);
    this.setState({ npsSwitches: data });
  }
}
