import { expect, test } from "@playwright/test";
import { openScenario, press } from "../../scripts/browser/previewActions";

/** An iPhone SE, and what the number pad and its toolbar leave of it. */
const SCREEN_SIZE = { width: 375, height: 667 };
const SIZE_ABOVE_KEYBOARD = { width: 375, height: 407 };

test("the custom duration and its error stay visible above the keyboard", async ({ page }) => {
  await page.setViewportSize(SCREEN_SIZE);
  await openScenario(page, "regular-hiker");
  await press(page, "Change setup");
  await press(page, "Custom", "radio");
  const field = page.getByRole("textbox", { name: "Custom minutes" });
  await field.fill("181");

  await page.setViewportSize(SIZE_ABOVE_KEYBOARD);

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
