import { defineConfig } from "@playwright/test";

import { launchOptions } from "./test/support/chromium";

export default defineConfig({
  outputDir: "build/test-results",
  fullyParallel: true,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
  ],
});
