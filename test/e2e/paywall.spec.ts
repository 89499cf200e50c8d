import { expect, test } from "@playwright/test";
import { openScenario, press, skipMinutes } from "../../scripts/browser/previewActions";

test("after the free hike, a purchase at the gate starts the next hike", async ({ page }) => {
  await openScenario(page, "free-user");
  await press(page, "Start");
  await expect(page.getByRole("timer")).toBeVisible();
  await skipMinutes(page, 25);
  await press(page, "Done");

  await press(page, "Start");
  await press(page, /^Monthly/, "radio");
  await expect(page.getByText("1 week free, then $2.99 a month until you cancel.")).toBeVisible();
  await press(page, "Start free trial");

  await expect(page.getByRole("timer")).toBeVisible();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Close" })).toBeHidden();
});
