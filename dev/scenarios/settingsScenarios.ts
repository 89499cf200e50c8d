import { DAY_MS } from "../../src/domain/calendar/localDate";
import type { FakeServices } from "../fakes/createFakeServices";
import { YEARLY_PRODUCT_ID } from "../fakes/FakeBillingService";
import { getFiveMileTrail } from "./sampleTrails";
import type { Scenario } from "./Scenario";
import { seedState } from "./seedState";
import { seedFreeUser, seedHikes, seedShield, seedSubscriber } from "./seedUsers";

type BillingSwitches = Partial<FakeServices["billing"]["state"]>;
type ShieldSwitches = Partial<FakeServices["shield"]["state"]>;

/** A free user who has completed the free hike, so that Start opens the paywall. */
function seedFreeHikeUsed(services: FakeServices): void {
  seedFreeUser(services);
  seedHikes(services, [{ trail: getFiveMileTrail(), plannedMin: 25 }]);
  seedState(services, { entitlement: { freeHikeUsed: true } });
}

function createScenario(
  seedUser: Scenario["seed"],
  switches: { billing?: BillingSwitches; shield?: ShieldSwitches },
): Scenario {
  return {
    seed(services) {
      seedUser(services);
      services.billing.setState(switches.billing ?? {});
      services.shield.setState(switches.shield ?? {});
    },
  };
}

function createOnboardingScenario(shield: ShieldSwitches): Scenario {
  return createScenario(() => {}, { shield });
}

function createPaywallScenario(billing: BillingSwitches): Scenario {
  return createScenario(seedFreeHikeUsed, { billing });
}

function seedShieldedSubscriber(services: FakeServices): void {
  seedSubscriber(services);
  seedShield(services);
}

/** A subscriber who had turned shielding on. */
function createShieldScenario(shield: ShieldSwitches): Scenario {
  return createScenario(seedShieldedSubscriber, { shield });
}

export const settingsScenarios = {
  "onboarding-prompt-denied": createOnboardingScenario({ promptResult: "denied" }),
  "onboarding-prompt-fails": createOnboardingScenario({ failsToAuthorize: true }),
  "onboarding-no-apps-chosen": createOnboardingScenario({ pickerApplicationCount: 0 }),
  "free-hike-used": { seed: seedFreeHikeUsed },
  "store-slow": createPaywallScenario({ delayMs: 8000 }),
  "store-offline": createPaywallScenario({ isOffline: true }),
  "store-without-plans": createPaywallScenario({ hasPlans: false }),
  "trial-not-eligible": createPaywallScenario({ isEligibleForTrial: false }),
  "purchase-pending": createPaywallScenario({ purchaseResult: "pending" }),
  "purchase-cancelled": createPaywallScenario({ purchaseResult: "cancelled" }),
  "purchase-fails": createPaywallScenario({ purchaseResult: "failed" }),
  "subscription-restorable": {
    seed(services) {
      seedFreeHikeUsed(services);
      const expiresAt = new Date(services.clock.getNowMs() + 100 * DAY_MS).toISOString();
      const restorableEntitlement = { active: true, productId: YEARLY_PRODUCT_ID, expiresAt };
      services.billing.setState({ restorableEntitlement, isEligibleForTrial: false });
    },
  },
  "subscription-lapsed": {
    seed(services) {
      seedFreeHikeUsed(services);
      seedState(services, { entitlement: { wasSubscribed: true } });
      services.billing.setState({ isEligibleForTrial: false });
    },
  },
  "shield-ready": createShieldScenario({}),
  "shield-checking": createShieldScenario({ authorization: "checking" }),
  "shield-revoked": createShieldScenario({ authorization: "denied", applicationCount: 0 }),
  "shield-no-apps": createShieldScenario({ applicationCount: 0 }),
  "shield-too-many-apps": createShieldScenario({ applicationCount: 51 }),
  "shield-picker-fails": createShieldScenario({ failsToPresentPicker: true }),
  "shield-denied": createScenario(seedSubscriber, { shield: { authorization: "denied" } }),
  "notifications-denied": {
    seed(services) {
      seedFreeHikeUsed(services);
      services.notifier.setState({ permission: "denied" });
    },
  },
} satisfies Record<string, Scenario>;
