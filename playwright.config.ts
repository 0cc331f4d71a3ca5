import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 800 },
    locale: "en-GB",
    timezoneId: "Europe/Istanbul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
