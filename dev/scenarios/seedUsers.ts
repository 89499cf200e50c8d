import { DAY_MS } from "../../src/domain/calendar/localDate";
import { createAttempt } from "../../src/domain/progress/createAttempt";
import { applyPause } from "../../src/domain/session/transitions";
import type { TrailSnapshot } from "../../src/types/trail";
import type { FakeServices } from "../fakes/createFakeServices";
import { YEARLY_PRODUCT_ID } from "../fakes/FakeBillingService";
import { createSampleCatalog } from "./createSampleCatalog";
import {
  createSampleHistory,
  createSampleSession,
  getSampleAttemptId,
  SAMPLE_INTENTION,
  type SampleHike,
} from "./sampleHistory";
import { getFiveMileTrail, getSampleTrail } from "./sampleTrails";
import { seedState } from "./seedState";

/** Onboarded, with a 25-minute setup on a 5.0-mile trail at 0 miles. */
export function seedFreeUser(services: FakeServices): void {
  seedState(services, {
    settings: { onboarded: true },
    lastSetup: { intention: SAMPLE_INTENTION, trail: getFiveMileTrail(), soundId: "alpine-creek" },
  });
}

/** As `seedFreeUser`, with the free hike used and an active yearly plan. */
export function seedSubscriber(services: FakeServices): void {
  seedFreeUser(services);
  const expiresAt = new Date(services.clock.getNowMs() + 300 * DAY_MS).toISOString();
  const entitlement = { active: true, productId: YEARLY_PRODUCT_ID, expiresAt };
  services.billing.setState({ entitlement, isEligibleForTrial: false });
  seedState(services, { entitlement: { ...entitlement, freeHikeUsed: true, wasSubscribed: true } });
}

/** Turns shielding on, with six apps chosen. */
export function seedShield(services: FakeServices): void {
  services.shield.setState({ authorization: "approved", applicationCount: 6 });
  seedState(services, { lastSetup: { shieldOn: true }, settings: { shieldWasApproved: true } });
}

export function seedHikes(services: FakeServices, hikes: SampleHike[]): void {
  seedState(services, { history: createSampleHistory(services.clock, hikes) });
}

/** A subscriber with a month of hikes, three stamps, a streak and two trails underway. */
export function seedRegularHiker(services: FakeServices): void {
  seedSubscriber(services);
  seedShield(services);
  services.notifier.setState({ permission: "granted" });
  const oceanPath = getSampleTrail("acad", "Ocean Path");
  const delicateArch = getSampleTrail("arch", "Delicate Arch Trail");
  const southKaibab = getSampleTrail("grca", "South Kaibab Trail");
  const brightAngel = getSampleTrail("grca", "Bright Angel Trail");
  const fourMile = getSampleTrail("yose", "Four Mile Trail");
  seedHikes(services, [
    { trail: oceanPath, daysAgo: 27, plannedMin: 45, intention: "Outline the literature review" },
    { trail: oceanPath, daysAgo: 26, plannedMin: 25, intention: "Inbox zero" },
    { trail: oceanPath, daysAgo: 25, plannedMin: 45, intention: "Read chapter 2" },
    { trail: delicateArch, daysAgo: 20, plannedMin: 60, intention: "Clean the survey data" },
    { trail: delicateArch, daysAgo: 19, plannedMin: 15, intention: "Plan the week" },
    { trail: southKaibab, daysAgo: 13, plannedMin: 90, intention: "Write the methods section" },
    { trail: southKaibab, daysAgo: 12, plannedMin: 25, intention: "Read chapter 3" },
    { trail: southKaibab, daysAgo: 9, plannedMin: 45, intention: "Redraw the figures" },
    { trail: brightAngel, daysAgo: 5, plannedMin: 25, intention: "Practice Spanish" },
    { trail: brightAngel, daysAgo: 4, plannedMin: 45, intention: "Review the slides" },
    {
      trail: fourMile,
      daysAgo: 3,
      plannedMin: 15,
      intention: "Pay the bills",
      intentionDone: true,
    },
    { trail: fourMile, daysAgo: 2, plannedMin: 45, intention: "Read chapter 4" },
    { trail: fourMile, daysAgo: 1, abandonedAtMin: 9, intention: "Inbox zero" },
    { trail: fourMile, daysAgo: 1, plannedMin: 25, intention: "Inbox zero" },
    { trail: fourMile, daysAgo: 0, plannedMin: 25 },
  ]);
  seedState(services, {
    lastSetup: { trail: fourMile },
    catalog: createSampleCatalog(services.clock.getNowMs(), ["acad", "arch", "grca", "yose"]),
  });
}

interface SessionSeed extends Partial<SampleHike> {
  trail: TrailSnapshot;
  elapsedSec: number;
  isPaused?: boolean;
}

/** Seeds a session on the first pass of `trail`. One that is overdue completes at launch. */
export function seedSession(services: FakeServices, seed: SessionSeed): void {
  const { clock } = services;
  const { trail, elapsedSec, isPaused } = seed;
  const startMs = clock.getNowMs() - elapsedSec * 1000;
  const id = getSampleAttemptId(trail.id, 1);
  const attempt = createAttempt({ id, trail, previousAttempt: undefined, nowMs: startMs });
  const running = createSampleSession(clock, "sample-active", attempt, startMs, seed);
  const session = isPaused ? applyPause(running, clock.getNowMs()) : running;
  seedState(services, {
    activeSession: { session, attempt },
    lastSetup: { trail, intention: session.intention, plannedMin: session.plannedMin },
  });
}
