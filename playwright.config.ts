import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/browser/getChromiumLaunchOptions";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/startPreviewServer.ts",
  // The tests share one preview server, and with it the switches of the local NPS server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 393, height: 852 },
    launchOptions: getChromiumLaunchOptions(),
  },
});
