import { expect, test } from "@playwright/test";
import { openScenario, press, skipMinutes } from "../../scripts/browser/previewActions";
import { emulateScreenSize, emulateTextScale } from "../../scripts/screenshots/emulateDevice";

test("a newcomer completes a hike whose progress survives a reload", async ({ page }) => {
  const pageErrors = [];
  page.on("pageerror", error => pageErrors.push(error));
  await openScenario(page, "fresh-install");
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) await press(page, "Continue");
  await press(page, "Not now");

  await press(page, "Choose a trail");
  await page.getByPlaceholder("Search parks or states").fill("yosemite");
  await press(page, /^Yosemite/);
  await press(page, /^Valley View Loop/);
  await page.getByRole("textbox", { name: "Intention" }).fill("Write the first chapter");
  await press(page, "Start");
  await expect(page.getByRole("img", { name: /^Route map/ })).toBeVisible();

  await skipMinutes(page, 25);
  await expect(page.getByLabel("Earned, 1.04 mi")).toBeVisible();
  await press(page, "Done");
  await expect(page.getByRole("button", { name: "Start" })).toBeVisible();
  await page.reload();

  await expect(page.getByText("1.04 of 5.00 mi")).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test("a reload during a session loses no time", async ({ page }) => {
  const startMs = Date.parse("2027-01-11T10:00:00Z");
  await page.clock.setFixedTime(startMs);
  await openScenario(page, "subscriber");
  await press(page, "Start");
  await page.clock.setFixedTime(startMs + 61_000);
  await expect(page.getByRole("timer")).toHaveText("23:59");

  await page.clock.setFixedTime(startMs + 70_000);
  await page.reload();

  await expect(page.getByRole("timer")).toHaveText("23:50");
});

test("the longest countdown fits the smallest screen at the largest text size", async ({
  page,
}) => {
  await emulateScreenSize(page, "375x667");
  await openScenario(page, "longest-texts-session");
  await emulateTextScale(page, 3);
  const timer = page.getByRole("timer");

  await expect(timer).toHaveText("3:00:00");
  await expect(timer).toBeInViewport({ ratio: 1 });
  expect(await timer.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
});

test("the dev panel beside the preview skips time", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openScenario(page, "subscriber");
  await press(page, "Start");
  await page.getByRole("timer").waitFor();

  await press(page, "Skip 25 min");

  await expect(page.getByLabel("Focused, 25 min")).toBeVisible();
});
