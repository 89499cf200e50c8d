import path from "node:path";
import { parseArgs } from "node:util";
import { chromium, type Browser } from "@playwright/test";
import { getChromiumLaunchOptions } from "../browser/getChromiumLaunchOptions";
import { openScenario } from "../browser/previewActions";
import { spawnPreview } from "../browser/spawnPreview";
import { captureScenes } from "../scenes/captureScenes";
import { captureStrip } from "./captureStrip";
import { emulateScreenSize, emulateTextScale } from "./emulateDevice";
import type { ScreenshotState } from "./ScreenshotState";
import { catalogStates } from "./states/catalogStates";
import { journeyStates } from "./states/journeyStates";
import { sessionStates } from "./states/sessionStates";
import { settingsStates } from "./states/settingsStates";
import { soundStates } from "./states/soundStates";
import { storageStates } from "./states/storageStates";

const STATES = [
  ...sessionStates,
  ...catalogStates,
  ...soundStates,
  ...journeyStates,
  ...settingsStates,
  ...storageStates,
];
const THEMES = ["dark", "light"] as const;
/** Longer than the transitions and the reward animations. */
const SETTLE_MS = 1400;
const THEME_SWITCH_MS = 400;

const { values: options } = parseArgs({
  options: {
    /** A regular expression for the names of the states to capture. It leaves the scenes out. */
    only: { type: "string" },
    theme: { type: "string" },
    size: { type: "string", default: "393x852" },
    "text-scale": { type: "string", default: "1" },
    output: { type: "string", default: "screenshots" },
  },
});

async function captureState(browser: Browser, baseURL: string, state: ScreenshotState) {
  const themes = THEMES.filter(theme => (options.theme ?? theme) === theme);
  const page = await browser.newPage({ baseURL, deviceScaleFactor: 2, colorScheme: themes[0] });
  const pageErrors: Error[] = [];
  page.on("pageerror", error => pageErrors.push(error));
  try {
    await emulateScreenSize(page, options.size);
    await openScenario(page, state.scenario);
    if (options["text-scale"] !== "1") await emulateTextScale(page, Number(options["text-scale"]));
    await page.getByRole("button").first().waitFor();
    await state.prepare?.(page);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS - THEME_SWITCH_MS);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(THEME_SWITCH_MS);
      await page.screenshot({ path: path.join(options.output, theme, `${state.name}.png`) });
    }
  } finally {
    await page.close();
    pageErrors.forEach(error => reportFailure(state.name, error));
  }
}

function reportFailure(stateName: string, error: unknown): void {
  console.error(`${stateName}: ${String(error)}`);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const states = STATES.filter(({ name }) => new RegExp(options.only ?? "").test(name));
  if (states.length === 0) throw new Error(`--only "${options.only}" matches no state`);
  const preview = await spawnPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  // One state at a time, since the switches of the local NPS server are shared.
  for (const state of states) {
    await captureState(browser, preview.url, state).catch(error =>
      reportFailure(state.name, error),
    );
  }
  if (options.only === undefined) {
    await captureScenes(await browser.newPage(), path.join(options.output, "scenes"));
    if (options.theme === undefined) await captureStrip(await browser.newPage(), options.output);
  }
  await browser.close();
  preview.stop();
  console.log(`Captured ${states.length} states in ${options.output}`);
}

void captureScreenshots();
