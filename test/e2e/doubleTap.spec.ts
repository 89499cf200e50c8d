import { expect, test, type Page } from "@playwright/test";
import { openScenario, press } from "../../scripts/browser/previewActions";

async function pressTwice(page: Page, name: string) {
  await press(page, name);
  // The second tap lands at the same position, on whatever is there by then.
  await page.mouse.down();
  await page.mouse.up();
}

test("a double tap on Back closes one screen", async ({ page }) => {
  await openScenario(page, "subscriber");
  await press(page, "Settings");
  await press(page, "Privacy");

  await pressTwice(page, "Back");

  await expect(page.getByText("We collect nothing")).toHaveCount(0);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a double tap on Start does not reach Pause", async ({ page }) => {
  await openScenario(page, "subscriber");
  await press(page, "Change setup");

  await pressTwice(page, "Start");

  await expect(page.getByRole("timer")).not.toHaveText("25:00");
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
});
