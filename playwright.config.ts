import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";
import { PHONE } from "./e2e/support/viewports";

export default defineConfig({
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: PHONE,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: "America/Toronto",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "tests", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
});
