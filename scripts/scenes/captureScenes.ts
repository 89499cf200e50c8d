import path from "node:path";
import type { Page } from "@playwright/test";
import { getIllustratedParkIds } from "../../src/assets/scenes/getScene";
import { formatSceneSvg } from "./formatSvg";

const SCENE_WIDTH = 393;
const SCENE_HEIGHT = 360;

/** Writes `<outputDirectory>/<parkId>.png` for every park. Replaces the content of `page`. */
export async function captureScenes(page: Page, outputDirectory: string): Promise<void> {
  for (const parkId of getIllustratedParkIds()) {
    await page.setContent(
      `<meta name="viewport" content="width=device-width">
      <body style="margin: 0">${formatSceneSvg(parkId, SCENE_WIDTH, SCENE_HEIGHT)}</body>`,
    );
    await page.locator("svg").screenshot({ path: path.join(outputDirectory, `${parkId}.png`) });
  }
}
