import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { openScenario, press } from "../../scripts/browser/previewActions";

async function downloadFile(page, rowName) {
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, rowName)]);
  return readFile(await download.path());
}

async function uploadFile(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    press(page, /^Import journey/),
  ]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}

function readStoredHistory(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem("persist:history")));
}

async function openSettings(page, scenarioName) {
  await openScenario(page, scenarioName);
  await press(page, "Settings");
}

test("a downloaded backup restores the journey on a new install", async ({ page }) => {
  await openSettings(page, "regular-hiker");
  const expectedHistory = await readStoredHistory(page);
  const backup = await downloadFile(page, /^Export journey/);

  await openSettings(page, "free-user");
  await uploadFile(page, backup);
  await press(page, "Import");
  await expect(page.getByText("Import complete: 15 hikes added.")).toBeVisible();
  await page.reload();

  await expect(page.getByRole("button", { name: /21\.30 lifetime miles$/ })).toBeVisible();
  expect(await readStoredHistory(page)).toEqual(expectedHistory);
});

test("a backup saved again with a byte order mark and CRLF has nothing new", async ({ page }) => {
  await openSettings(page, "regular-hiker");
  const backup = await downloadFile(page, /^Export journey/);

  await uploadFile(page, Buffer.from(`\uFEFF${backup.toString().replaceAll("\n", "\r\n")}`));

  await expect(page.getByText(/^Nothing new/)).toBeVisible();
});

test("the CSV starts with a UTF-8 byte order mark and is refused as a backup", async ({ page }) => {
  await openSettings(page, "regular-hiker");
  const csv = await downloadFile(page, /^Export history/);

  await uploadFile(page, csv);

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  await expect(page.getByText(/isn’t a Focus Timer Trails backup/)).toBeVisible();
});
