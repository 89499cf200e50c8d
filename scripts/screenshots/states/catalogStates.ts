import type { Page } from "@playwright/test";
import { press } from "../../browser/previewActions";
import type { ScreenshotState } from "../ScreenshotState";

function openParks(page: Page): Promise<void> {
  return page.getByLabel("Parks", { exact: true }).click();
}

async function searchParks(page: Page, query: string): Promise<void> {
  await openParks(page);
  await page.getByRole("textbox", { name: "Search parks or states" }).fill(query);
}

async function openTrails(page: Page, parkName: string): Promise<void> {
  await searchParks(page, parkName);
  await press(page, new RegExp(`^${parkName},`));
}

async function searchTrails(page: Page, query: string): Promise<void> {
  await openTrails(page, "Grand Canyon");
  await press(page, "Search trails");
  await page.getByRole("textbox", { name: "Search trails" }).fill(query);
}

function createTrailsState(name: string, scenario: string, parkName: string): ScreenshotState {
  return { name, scenario, prepare: page => openTrails(page, parkName) };
}

export const catalogStates: ScreenshotState[] = [
  { name: "parks", scenario: "regular-hiker", prepare: openParks },
  { name: "parks-search", scenario: "regular-hiker", prepare: page => searchParks(page, "AK") },
  {
    name: "parks-no-results",
    scenario: "catalog-cached",
    prepare: page => searchParks(page, "Atlantis"),
  },
  {
    name: "parks-in-progress",
    scenario: "regular-hiker",
    prepare: page => openParks(page).then(() => press(page, "In progress", "radio")),
  },
  {
    name: "parks-no-stamps",
    scenario: "catalog-cached",
    prepare: page => openParks(page).then(() => press(page, "Stamped", "radio")),
  },
  { name: "parks-loading", scenario: "catalog-empty-slow", prepare: openParks },
  { name: "parks-offline", scenario: "catalog-empty-offline", prepare: openParks },
  { name: "parks-busy", scenario: "catalog-empty-busy", prepare: openParks },
  { name: "parks-expired", scenario: "catalog-expired-offline", prepare: openParks },
  createTrailsState("trails", "regular-hiker", "Grand Canyon"),
  {
    name: "trails-one-hike",
    scenario: "regular-hiker",
    prepare: page => openTrails(page, "Yosemite").then(() => press(page, "One hike", "radio")),
  },
  {
    name: "trails-search",
    scenario: "regular-hiker",
    prepare: page => searchTrails(page, "kaibab"),
  },
  {
    name: "trails-no-results",
    scenario: "regular-hiker",
    prepare: page => searchTrails(page, "Everest"),
  },
  createTrailsState("trails-unmapped", "catalog-cached", "Sequoia"),
  createTrailsState("trails-none", "catalog-cached", "Gates of the Arctic"),
  createTrailsState("trails-loading", "catalog-trails-slow", "Zion"),
  createTrailsState("trails-offline", "catalog-expired-offline", "Zion"),
  createTrailsState("trails-expired", "catalog-expired-offline", "Yosemite"),
  createTrailsState("trails-unreachable", "catalog-trails-unreachable", "Zion"),
  createTrailsState("trails-partial", "catalog-map-unreachable", "Zion"),
];
