import type { Page } from "@playwright/test";
import { press, scrollToEnd, skipMinutes } from "../../browser/previewActions";
import type { ScreenshotState } from "../ScreenshotState";

const openSetup = (page: Page) => press(page, "Change setup");

export const sessionStates: ScreenshotState[] = [
  { name: "home", scenario: "regular-hiker" },
  { name: "home-no-trail", scenario: "no-trail" },
  { name: "home-trail-finished", scenario: "trail-finished" },
  { name: "home-next-trails", scenario: "trail-finished", prepare: scrollToEnd },
  { name: "home-longest-texts", scenario: "longest-texts" },
  { name: "setup", scenario: "regular-hiker", prepare: openSetup },
  { name: "setup-free-hike", scenario: "free-user", prepare: openSetup },
  { name: "setup-trail-ends-first", scenario: "trail-almost-finished", prepare: openSetup },
  { name: "setup-longest-texts", scenario: "longest-texts", prepare: openSetup },
  {
    name: "setup-errors",
    scenario: "subscriber",
    async prepare(page) {
      await openSetup(page);
      await page.getByRole("textbox", { name: "Intention" }).fill("");
      await press(page, "Custom", "radio");
      await page.getByRole("textbox", { name: "Custom minutes" }).fill("181");
      await press(page, "Start");
    },
  },
  { name: "session-running", scenario: "session-running" },
  { name: "session-paused", scenario: "session-paused" },
  { name: "session-arrived", scenario: "session-arrived" },
  { name: "session-schematic-route", scenario: "session-schematic-route" },
  { name: "session-services-failed", scenario: "session-services-failed" },
  { name: "session-longest-texts", scenario: "longest-texts-session" },
  {
    name: "session-end-confirmation",
    scenario: "session-running",
    prepare: page => press(page, "End early"),
  },
  { name: "recap", scenario: "recap" },
  { name: "recap-trail-finished", scenario: "recap-trail-finished" },
  { name: "recap-next-trails", scenario: "recap-trail-finished", prepare: scrollToEnd },
  {
    name: "recap-longest-texts",
    scenario: "longest-texts-session",
    async prepare(page) {
      await press(page, "Resume");
      await skipMinutes(page, 180);
      await page.getByText("Hike complete", { exact: true }).waitFor();
    },
  },
  {
    name: "recap-ended-early",
    scenario: "session-running",
    async prepare(page) {
      await press(page, "End early");
      await press(page, "End hike");
      await page.getByText("Hike ended early").waitFor();
    },
  },
  { name: "break", scenario: "recap", prepare: page => press(page, "5 min break") },
  {
    name: "break-over",
    scenario: "recap",
    async prepare(page) {
      await press(page, "5 min break");
      await skipMinutes(page, 5);
      await page.getByRole("heading", { name: "Your break is over" }).waitFor();
    },
  },
];
