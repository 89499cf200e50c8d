import { createFakeServices, type FakeServices } from "../../dev/fakes/createFakeServices";
import { FakeClock } from "../../dev/fakes/FakeClock";
import { createLocalNpsClient } from "../../dev/npsServer/createLocalNpsClient";
import { getScenario } from "../../dev/scenarios/scenarios";

export const MINUTE_MS = 60_000;
export const START_TIME = "2027-01-11T10:00:00.000Z";
export const START_MS = Date.parse(START_TIME);

export type TestServices = FakeServices<FakeClock>;

export interface TestOptions {
  /** A name from dev/scenarios. The default is "subscriber". */
  scenario?: string;
  /** Runs after the scenario, before the launch. */
  seed?: (services: TestServices) => void;
  /** The address of a server from `startNpsServer`. Without one, the device is offline. */
  npsServerUrl?: string;
  startTime?: string;
  timeZone?: string;
}

export function createTestServices(options: TestOptions = {}): TestServices {
  const { scenario = "subscriber", startTime = START_TIME, timeZone, npsServerUrl } = options;
  const clock = new FakeClock(Date.parse(startTime), timeZone);
  const nps = createLocalNpsClient(npsServerUrl ?? "unreachable:");
  const services = createFakeServices(clock, nps);
  if (npsServerUrl === undefined) services.connectivity.setState({ isOnline: false });
  getScenario(scenario).seed(services);
  options.seed?.(services);
  return services;
}

/** The most fields that a stored slice has. redux-persist stages one changed field per timer tick. */
const MAX_SLICE_FIELD_COUNT = 8;

/** Lets pending promises settle and pending writes reach the storage. */
export async function flushAsyncWork(): Promise<void> {
  for (let tickIndex = 0; tickIndex <= MAX_SLICE_FIELD_COUNT; tickIndex++) {
    await new Promise(resolve => setTimeout(resolve, 0));
  }
}
