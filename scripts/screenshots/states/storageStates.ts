import type { Page } from "@playwright/test";
import { press } from "../../browser/previewActions";
import type { ScreenshotState } from "../ScreenshotState";

async function relaunchWithSlowReads(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.devEnvironment.services.storage.setState({ readDelayMs: 60_000 });
    window.devEnvironment.relaunch();
  });
  await page.getByRole("heading", { name: "Opening your journey" }).waitFor();
}

/** Home reads the UTC offset while it renders. */
async function causeRenderError(page: Page): Promise<void> {
  await page.evaluate(
    "devEnvironment.services.clock.getUtcOffsetMin = () => { throw new Error('Simulated error'); }",
  );
  await page.getByRole("button", { name: "Try again" }).waitFor();
}

export const storageStates: ScreenshotState[] = [
  { name: "storage-slow", scenario: "subscriber", prepare: relaunchWithSlowReads },
  { name: "storage-unavailable", scenario: "storage-unavailable" },
  { name: "storage-newer-version", scenario: "storage-newer-version" },
  { name: "storage-corrupt", scenario: "storage-corrupt" },
  {
    name: "storage-corrupt-confirm",
    scenario: "storage-corrupt",
    prepare: page => press(page, "Continue"),
  },
  {
    name: "storage-corrupt-and-full",
    scenario: "storage-corrupt-and-full",
    async prepare(page) {
      await press(page, "Continue");
      await press(page, "Continue with what’s left");
    },
  },
  { name: "storage-full", scenario: "storage-full" },
  {
    name: "storage-full-retried",
    scenario: "storage-full",
    prepare: page => press(page, "Save again"),
  },
  { name: "render-error", scenario: "subscriber", prepare: causeRenderError },
];
