import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/support/global-setup.ts",
  forbidOnly: true,
  // Each worker runs a server, a browser and at times the reader.
  workers: availableParallelism() >= 4 ? 2 : 1,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
});
