import type { Page } from "@playwright/test";

/** The first request waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

export async function openScenario(page: Page, scenarioName: string): Promise<void> {
  await page.goto(`/?scenario=${scenarioName}`, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForURL(url => url.search === "");
}

/** Clicks the control on the top screen. Covered screens stay in the DOM, hidden from roles. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function skipMinutes(page: Page, minuteCount: number): Promise<void> {
  await page.evaluate(
    count => window.devEnvironment.services.clock.skip(count * 60_000),
    minuteCount,
  );
}

/** Scrolls every visible list to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll("#root div")) {
      if (getComputedStyle(element).overflowY === "auto") element.scrollTop = element.scrollHeight;
    }
  });
}
