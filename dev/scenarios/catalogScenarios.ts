import { DAY_MS } from "../../src/domain/calendar/localDate";
import type { FakeServices } from "../fakes/createFakeServices";
import { createSampleCatalog } from "./createSampleCatalog";
import type { Scenario } from "./Scenario";
import { seedState } from "./seedState";
import { seedSubscriber } from "./seedUsers";

/** A subscriber with a cache of the park list and Yosemite that is `ageDays` old. */
function seedCache(services: FakeServices, ageDays: number): void {
  seedSubscriber(services);
  const cachedAtMs = services.clock.getNowMs() - ageDays * DAY_MS;
  seedState(services, { catalog: createSampleCatalog(cachedAtMs, ["yose"]) });
}

export const catalogScenarios = {
  "catalog-cached": { seed: services => seedCache(services, 3) },
  "catalog-empty-offline": {
    seed(services) {
      seedSubscriber(services);
      services.connectivity.setState({ isOnline: false });
    },
  },
  "catalog-empty-slow": { seed: seedSubscriber, npsSwitches: { delayMs: 8000 } },
  "catalog-empty-busy": { seed: seedSubscriber, npsSwitches: { errorStatus: 429 } },
  "catalog-expired-offline": {
    seed(services) {
      seedCache(services, 45);
      services.connectivity.setState({ isOnline: false });
    },
  },
  "catalog-trails-slow": {
    seed: services => seedCache(services, 3),
    npsSwitches: { delayMs: 8000 },
  },
  "catalog-trails-unreachable": {
    seed: services => seedCache(services, 3),
    npsSwitches: { errorStatus: 503 },
  },
  "catalog-map-unreachable": {
    seed: services => seedCache(services, 3),
    npsSwitches: { errorStatus: 503, faultyEndpoint: "map" },
  },
} satisfies Record<string, Scenario>;
