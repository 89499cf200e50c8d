import { expect, test } from "@playwright/test";
import { openScenario, press, scrollToEnd } from "../../scripts/browser/previewActions";
import { swipeLeft } from "../../scripts/browser/swipeLeft";

const getRows = page => page.getByLabel(/ [AP]M, /);
const getDeleteButton = page => page.getByRole("button", { name: "Delete", exact: true });

/** Returns how many rows are displaced to the left of the page. */
function countOpenRows(page) {
  return getRows(page).evaluateAll(
    rows => rows.filter(row => row.getBoundingClientRect().left < 0).length,
  );
}

async function openHistory(page, scenarioName) {
  await openScenario(page, scenarioName);
  await press(page, /^Journey:/);
  await press(page, "History", "radio");
}

test("a swipe deletes a hike after the confirmation", async ({ page }) => {
  await openHistory(page, "journey-first-finish");

  await swipeLeft(page.getByLabel(/^Proofread it/));
  await getDeleteButton(page).click();
  await expect(page.getByText("Your Yosemite stamp is removed")).toBeVisible();
  await press(page, "Delete hike");

  await expect(getRows(page)).toHaveCount(1);
  await expect.poll(() => countOpenRows(page)).toBe(0);
  await press(page, "Overview", "radio");
  await expect(page.getByLabel("Lifetime, 3.75 mi").last()).toBeVisible();
});

test("declining the confirmation closes the row and keeps the hike", async ({ page }) => {
  await openHistory(page, "journey-first-finish");

  await swipeLeft(page.getByLabel(/^Proofread it/));
  await getDeleteButton(page).click();
  await press(page, "Keep it");

  await expect.poll(() => countOpenRows(page)).toBe(0);
  await expect(getRows(page)).toHaveCount(2);
});

test("swiping a second row closes the first", async ({ page }) => {
  await openHistory(page, "journey-first-finish");

  await swipeLeft(page.getByLabel(/^Proofread it/));
  await expect.poll(() => countOpenRows(page)).toBe(1);
  await swipeLeft(page.getByLabel(/^Write the methods/));

  await expect.poll(async () => (await page.getByLabel(/^Proofread it/).boundingBox()).x).toBe(17);
  expect(await countOpenRows(page)).toBe(1);
});

test("a recycled row is closed", async ({ page }) => {
  await openHistory(page, "journey-100-hikes");
  await swipeLeft(getRows(page).first());
  await expect.poll(() => countOpenRows(page)).toBe(1);

  await scrollToEnd(page);

  await expect(page.getByRole("heading", { name: "Today" })).toBeHidden();
  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test("scrolling reaches the oldest of 1,000 hikes with few rows mounted", async ({ page }) => {
  await openHistory(page, "journey-1000-hikes");
  const sinceText = await page.getByText(/^Since /).textContent();
  const [, month, day] = sinceText.match(/^Since (\w{3})\w* (\d+)/);

  await expect(async () => {
    await scrollToEnd(page);
    const oldestHeading = page.getByRole("heading", { name: new RegExp(`, ${month} ${day}\\b`) });
    await expect(oldestHeading).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  expect(await getRows(page).count()).toBeLessThan(50);
});
