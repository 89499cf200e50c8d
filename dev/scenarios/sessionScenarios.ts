import type { FakeServices } from "../fakes/createFakeServices";
import { createSampleCatalog } from "./createSampleCatalog";
import { getFiveMileTrail, getSampleTrail } from "./sampleTrails";
import type { Scenario } from "./Scenario";
import { seedState } from "./seedState";
import {
  seedFreeUser,
  seedHikes,
  seedRegularHiker,
  seedSession,
  seedSubscriber,
} from "./seedUsers";

const LONGEST_INTENTION =
  "Finish the quarterly report, proofread it twice and send it to the entire group.";

/** The regular hiker, 10:30 into a session. */
function seedRunningSession(services: FakeServices, isPaused = false): void {
  seedRegularHiker(services);
  seedSession(services, {
    trail: getSampleTrail("yose", "Four Mile Trail"),
    elapsedSec: 630,
    isPaused,
  });
}

/** A 25-minute session on a trail that ends after 19.2 minutes. */
function seedShortTrailSession(services: FakeServices, elapsedSec: number): void {
  seedSubscriber(services);
  seedState(services, { catalog: createSampleCatalog(services.clock.getNowMs(), ["grca"]) });
  seedSession(services, { trail: getSampleTrail("grca", "Cape Royal Trail"), elapsedSec });
}

function getLongNameTrail() {
  const trail = getSampleTrail("wrst", "Bonanza Mine Trail");
  return { ...trail, name: "Bonanza Mine and Kennicott Glacier Overlook Loop Trail" };
}

export const sessionScenarios = {
  "fresh-install": { seed() {} },
  "no-trail": { seed: services => seedState(services, { settings: { onboarded: true } }) },
  "free-user": { seed: seedFreeUser },
  subscriber: { seed: seedSubscriber },
  "regular-hiker": { seed: seedRegularHiker },
  "trail-almost-finished": {
    seed(services) {
      seedSubscriber(services);
      seedHikes(services, [{ trail: getFiveMileTrail(), plannedMin: 108 }]);
    },
  },
  "trail-finished": {
    seed(services) {
      seedRegularHiker(services);
      seedState(services, { lastSetup: { trail: getSampleTrail("arch", "Delicate Arch Trail") } });
    },
  },
  "session-running": { seed: services => seedRunningSession(services) },
  "session-paused": { seed: services => seedRunningSession(services, true) },
  "session-arrived": { seed: services => seedShortTrailSession(services, 1320) },
  "session-schematic-route": {
    seed(services) {
      seedSubscriber(services);
      seedSession(services, { trail: getSampleTrail("sequ", "Congress Trail"), elapsedSec: 1100 });
    },
  },
  "session-services-failed": {
    seed(services) {
      seedRunningSession(services);
      services.shield.setState({ failsToApply: true });
      services.liveActivity.setState({ failsToShow: true });
      services.notifier.setState({ failsToSchedule: true });
    },
  },
  recap: {
    seed(services) {
      seedSubscriber(services);
      const trail = getSampleTrail("arch", "Devils Garden Loop");
      seedHikes(services, [{ trail, plannedMin: 100 }]);
      seedSession(services, { trail, elapsedSec: 1500 });
    },
  },
  "recap-trail-finished": { seed: services => seedShortTrailSession(services, 1500) },
  "longest-texts": {
    seed(services) {
      seedRegularHiker(services);
      const trail = getLongNameTrail();
      seedState(services, { lastSetup: { trail, intention: LONGEST_INTENTION, plannedMin: 180 } });
    },
  },
  "longest-texts-session": {
    seed(services) {
      seedRegularHiker(services);
      const hike = { trail: getLongNameTrail(), intention: LONGEST_INTENTION, plannedMin: 180 };
      seedSession(services, { ...hike, elapsedSec: 0, isPaused: true });
    },
  },
} satisfies Record<string, Scenario>;
