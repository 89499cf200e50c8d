import type { Page } from "@playwright/test";
import { press, scrollToEnd } from "../../browser/previewActions";
import type { ScreenshotState } from "../ScreenshotState";

/** A button's name, or any other action on the page. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

function createState(name: string, scenario: string, ...steps: Step[]): ScreenshotState {
  return {
    name,
    scenario,
    async prepare(page) {
      for (const step of steps) await (typeof step === "function" ? step(page) : press(page, step));
    },
  };
}

function createScrollStep(heading: string): Step {
  return page =>
    page
      .getByRole("heading", { name: heading, exact: true })
      .evaluate(element => element.scrollIntoView());
}

const INTRO_STEPS = ["Continue", "Continue", "Continue"];
const TRIAL_STEPS = ["Start", "Start free trial"];
const SHIELD_SCENARIOS = ["ready", "checking", "denied", "revoked", "no-apps", "too-many-apps"];

async function delayStore(page: Page): Promise<void> {
  await page.getByRole("radio", { name: /^Yearly/ }).waitFor();
  await page.evaluate(() => window.devEnvironment.services.billing.setState({ delayMs: 60_000 }));
}

export const settingsStates: ScreenshotState[] = [
  createState("onboarding-1", "fresh-install"),
  createState("onboarding-2", "fresh-install", "Continue"),
  createState("onboarding-3", "fresh-install", "Continue", "Continue"),
  createState("onboarding-shield", "fresh-install", ...INTRO_STEPS),
  createState("onboarding-shield-approved", "fresh-install", ...INTRO_STEPS, "Choose apps"),
  ...["prompt-denied", "prompt-fails", "no-apps-chosen"].map(outcome =>
    createState(`onboarding-${outcome}`, `onboarding-${outcome}`, ...INTRO_STEPS, "Choose apps"),
  ),

  createState("paywall", "free-hike-used", "Start"),
  createState("paywall-loading", "store-slow", "Settings", /^See plans/),
  createState("paywall-offline", "store-offline", "Start"),
  createState("paywall-without-plans", "store-without-plans", "Start"),
  createState("paywall-without-trial", "trial-not-eligible", "Start"),
  createState("paywall-purchasing", "free-hike-used", "Start", delayStore, "Start free trial"),
  createState("paywall-pending", "purchase-pending", ...TRIAL_STEPS),
  createState("paywall-cancelled", "purchase-cancelled", ...TRIAL_STEPS),
  createState("paywall-failed", "purchase-fails", ...TRIAL_STEPS),
  createState("paywall-nothing-to-restore", "free-hike-used", "Start", "Restore"),
  createState("paywall-subscribed", "subscriber", "Settings", /^Subscribed/),
  createState("paywall-lapsed", "subscription-lapsed", "Start"),

  createState("shield-not-asked", "subscriber", "Change setup", scrollToEnd),
  ...SHIELD_SCENARIOS.map(status =>
    createState(`shield-${status}`, `shield-${status}`, "Change setup", scrollToEnd),
  ),
  createState(
    "shield-picker-fails",
    "shield-picker-fails",
    "Change setup",
    "Manage apps",
    scrollToEnd,
  ),

  createState("settings", "regular-hiker", "Settings"),
  createState("settings-display", "regular-hiker", "Settings", createScrollStep("Display")),
  createState("settings-about", "regular-hiker", "Settings", createScrollStep("About")),
  createState("settings-notifications-denied", "notifications-denied", "Settings"),
  createState(
    "settings-restored",
    "subscription-restorable",
    "Settings",
    "Restore purchases",
    createScrollStep("Subscription"),
  ),
  createState("settings-reset", "regular-hiker", "Settings", "Reset all progress"),
  createState("privacy", "subscriber", "Settings", "Privacy"),
  createState("credits", "subscriber", "Settings", "Credits and licenses"),
  createState(
    "credits-license",
    "subscriber",
    "Settings",
    "Credits and licenses",
    /^ISC/,
    scrollToEnd,
  ),
];
