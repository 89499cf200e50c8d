import { readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "@playwright/test";

const STRIP_SCREENSHOTS = [
  "dark/home.png",
  "dark/parks.png",
  "dark/session-running.png",
  "dark/recap.png",
  "light/journey.png",
];

/** Sets screenshots of `outputDirectory` side by side in `strip.png`, the README's picture. */
export async function captureStrip(page: Page, outputDirectory: string): Promise<void> {
  const images = STRIP_SCREENSHOTS.map(fileName => {
    const data = readFileSync(path.join(outputDirectory, fileName), "base64");
    return `<img src="data:image/png;base64,${data}" style="width: 393px; border-radius: 44px">`;
  });
  await page.setContent(
    `<main style="display: flex; gap: 20px; width: max-content; padding: 20px; background: #3a4345">${images.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: path.join(outputDirectory, "strip.png") });
}
