import type { Page } from "@playwright/test";
import { press, scrollToEnd } from "../../browser/previewActions";
import type { ScreenshotState } from "../ScreenshotState";

async function openPicker(page: Page): Promise<void> {
  await press(page, "Change setup");
  await press(page, /^Alpine creek, Volume/);
}

export const soundStates: ScreenshotState[] = [
  {
    name: "sound-picker",
    scenario: "subscriber",
    async prepare(page) {
      await openPicker(page);
      await press(page, "Forest", "radio");
      await press(page, "Preview Rain");
      await page.getByRole("progressbar").waitFor();
    },
  },
  {
    name: "sound-picker-end",
    scenario: "subscriber",
    async prepare(page) {
      await openPicker(page);
      await scrollToEnd(page);
    },
  },
  {
    name: "sound-picker-silent-mode",
    scenario: "subscriber",
    async prepare(page) {
      await openPicker(page);
      await page.evaluate(() =>
        window.devEnvironment.services.soundPlayer.setState({ isSilentMode: true }),
      );
      await press(page, "No sound", "radio");
      await press(page, "Preview Forest");
    },
  },
  {
    name: "sound-sheet",
    scenario: "session-running",
    prepare: page => press(page, "Sound, Alpine creek"),
  },
  {
    name: "sound-headphones-disconnected",
    scenario: "session-running",
    prepare: page =>
      page.evaluate(() =>
        window.devEnvironment.services.soundPlayer.emit({ type: "outputDisconnected" }),
      ),
  },
  { name: "sound-silent-mode", scenario: "session-silent-mode" },
  { name: "sound-failed", scenario: "session-sound-failed" },
];
