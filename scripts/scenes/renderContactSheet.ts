import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { getIllustratedParkIds } from "../../src/assets/scenes/getScene";
import { getChromiumLaunchOptions } from "../browser/getChromiumLaunchOptions";
import { formatSceneSvg, formatThumbnailSvg } from "./formatSvg";

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: "string", default: "screenshots/contact-sheet.png" },
    columns: { type: "string", default: "3" },
    thumbnails: { type: "boolean", default: false },
  },
});

function formatCell(parkId: string): string {
  const scene = options.thumbnails ? "" : formatSceneSvg(parkId, 500, 345);
  return `<div>${scene}<div style="display: flex; gap: 6px; align-items: end">
    ${formatThumbnailSvg(parkId, 140, 112)}
    <div>${parkId}<br>${formatThumbnailSvg(parkId, 44, 44)}</div>
  </div></div>`;
}

async function renderContactSheet(): Promise<void> {
  const parkIds = positionals.length > 0 ? positionals : getIllustratedParkIds();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.setContent(`<main style="display: inline-grid; gap: 8px; padding: 8px;
      grid-template-columns: repeat(${options.columns}, max-content);
      background: #070C0D; color: white; font: 14px sans-serif">
      ${parkIds.map(formatCell).join("")}</main>`);
    await page.locator("main").screenshot({ path: options.output });
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${parkIds.length} scenes to ${options.output}`);
}

void renderContactSheet();
