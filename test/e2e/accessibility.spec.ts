import { expect, test, type Page } from "@playwright/test";
import { openScenario, press } from "../../scripts/browser/previewActions";
import { size } from "../../src/theme/tokens";

/** A switch is the iOS system control, whose size is fixed, so only its name is checked. */
const CONTROL_ROLES = [
  "button",
  "radio",
  "checkbox",
  "tab",
  "textbox",
  "slider",
  "switch",
] as const;

/** Each walk starts at its scenario's first screen, and presses the named controls in order. */
const WALKS: Record<string, string[]> = {
  "fresh-install": ["Continue", "Continue", "Continue"],
  subscriber: ["Change setup", "Custom", "Valley View Loop", "Acadia", "Search trails"],
  "free-user": ["Change setup", "Alpine creek"],
  "free-hike-used": ["Start", "Close", "Settings", "Reset all progress"],
  "regular-hiker": ["Journey", "Trails", "History", "Overview", "Park stamps"],
  "session-running": ["Sound", "Done", "End early"],
  "recap-trail-finished": ["5 min break"],
};

/** Covered screens are hidden from roles, so this finds the controls of the top screen. */
function getControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name })).reduce((all, controls) =>
    all.or(controls),
  );
}

/** Returns one line for each control that has no label or is smaller than a touch target. */
function listViolations(page: Page): Promise<string[]> {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap(({ ariaLabel, role, outerHTML, offsetWidth, offsetHeight }) => {
        if (!ariaLabel) return [`No label: ${outerHTML.slice(0, 200)}`];
        const isSmall = role !== "switch" && Math.min(offsetWidth, offsetHeight) < minSize;
        return isSmall ? [`${ariaLabel} is ${offsetWidth} by ${offsetHeight} pt`] : [];
      }),
    size.touchTarget,
  );
}

for (const [scenarioName, controlNames] of Object.entries(WALKS)) {
  test(`every control has a label and a 44 pt target in ${scenarioName}`, async ({ page }) => {
    await openScenario(page, scenarioName);

    for (const name of controlNames) {
      const control = getControls(page, new RegExp(`^${name}`)).last();
      await control.waitFor();
      expect(await listViolations(page), `before ${name}`).toEqual([]);
      await control.click();
    }

    // A trial click waits until the last screen has stopped moving.
    await page.getByRole("button").last().click({ trial: true });
    expect(await listViolations(page)).toEqual([]);
  });
}

test("Reduce Motion set to Off overrides the system setting", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openScenario(page, "subscriber");
  await press(page, "Settings");
  await press(page, "Off", "radio");
  await press(page, "Back");
  await press(page, "Start");
  const transforms = new Set();

  // A skipped animation has two values at most: its first and its last.
  await expect
    .poll(async () => {
      transforms.add(await page.getByTestId("hiker-halo").evaluate(halo => halo.style.transform));
      return transforms.size;
    })
    .toBeGreaterThan(2);
});
