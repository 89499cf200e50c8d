import type { Page } from "@playwright/test";
import { press, scrollToEnd } from "../../browser/previewActions";
import { swipeLeft } from "../../browser/swipeLeft";
import type { ScreenshotState } from "../ScreenshotState";

type Step = (page: Page) => Promise<unknown>;

function createState(name: string, scenario: string, ...steps: Step[]): ScreenshotState {
  return {
    name,
    scenario,
    async prepare(page) {
      for (const step of steps) await step(page);
    },
  };
}

function createPressStep(name: string | RegExp, role?: Parameters<typeof press>[2]): Step {
  return page => press(page, name, role);
}

const openJourney = createPressStep(/^Journey:/);
const openTrails = [openJourney, createPressStep("Trails", "radio")];
const openHistory = [openJourney, createPressStep("History", "radio")];
const openStamps = [openJourney, createPressStep(/^Park stamps/)];
const openSettings = createPressStep("Settings");
const chooseBackup = createPressStep(/^Import journey/);
const importBackup = [openSettings, chooseBackup, createPressStep("Import")];
const exportJourney = [openSettings, createPressStep(/^Export journey/)];

function swipeFirstRow(page: Page): Promise<void> {
  return swipeLeft(page.getByLabel(/ [AP]M, /).first());
}

/** Leaves the picker unanswered. Without a listener, the browser cancels it at once. */
function openFileChooser(page: Page): Promise<unknown> {
  return Promise.all([page.waitForEvent("filechooser"), chooseBackup(page)]);
}

async function centerBackupSection(page: Page): Promise<void> {
  await page
    .getByRole("button", { name: /^Export journey/ })
    .evaluate(element => element.scrollIntoView({ block: "center" }));
}

const REFUSAL_SCENARIOS = [
  "backup-truncated",
  "backup-foreign",
  "backup-newer-version",
  "backup-damaged",
  "backup-too-large",
];

export const journeyStates: ScreenshotState[] = [
  createState("journey", "regular-hiker", openJourney),
  createState("journey-calendar", "regular-hiker", openJourney, scrollToEnd),
  createState("journey-empty", "subscriber", openJourney),
  createState("journey-all-milestones", "journey-1000-hikes", openJourney),
  createState(
    "journey-previous-month",
    "journey-1000-hikes",
    openJourney,
    createPressStep("Previous month"),
    scrollToEnd,
  ),
  createState("journey-trails", "regular-hiker", ...openTrails),
  createState("journey-trails-repeated", "journey-100-hikes", ...openTrails),
  createState("journey-trails-empty", "no-trail", ...openTrails),
  createState(
    "journey-trails-restart",
    "regular-hiker",
    ...openTrails,
    createPressStep("Restart Four Mile Trail"),
  ),
  createState("journey-history", "regular-hiker", ...openHistory),
  createState("journey-history-empty", "subscriber", ...openHistory),
  createState("journey-history-swiped", "journey-100-hikes", ...openHistory, swipeFirstRow),
  createState(
    "journey-history-delete",
    "journey-first-finish",
    ...openHistory,
    swipeFirstRow,
    createPressStep("Delete"),
  ),
  createState("stamps", "regular-hiker", ...openStamps),
  createState("stamps-no-catalog", "stamps-no-catalog", ...openStamps),
  createState("stamps-empty-offline", "catalog-empty-offline", ...openStamps),
  createState("backup", "regular-hiker", openSettings, centerBackupSection),
  createState("backup-empty", "subscriber", openSettings, centerBackupSection),
  createState("backup-exported", "regular-hiker", ...exportJourney, centerBackupSection),
  createState("backup-export-failed", "backup-export-fails", ...exportJourney, centerBackupSection),
  createState("backup-working", "subscriber", openSettings, openFileChooser, centerBackupSection),
  createState("backup-import-preview", "backup-to-import", openSettings, chooseBackup),
  createState("backup-imported", "backup-to-import", ...importBackup, centerBackupSection),
  createState(
    "backup-nothing-new",
    "backup-to-import",
    ...importBackup,
    page => page.getByText(/^Import complete/).waitFor(),
    chooseBackup,
    centerBackupSection,
  ),
  createState("backup-unsaved", "backup-import-unsaved", ...importBackup, centerBackupSection),
  ...REFUSAL_SCENARIOS.map(scenario =>
    createState(scenario, scenario, openSettings, chooseBackup, centerBackupSection),
  ),
];
