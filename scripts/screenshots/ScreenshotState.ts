import type { Page } from "@playwright/test";

export interface ScreenshotState {
  /** The base name of the PNG file. */
  name: string;
  /** A name from dev/scenarios. */
  scenario: string;
  /** Leads from the scenario's first screen to the state. */
  prepare?: (page: Page) => Promise<unknown>;
}
