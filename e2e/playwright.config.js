import path from "node:path";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "@porchside/dev/testing/chromium.js";

export default defineConfig({
  testDir: "specs",
  globalSetup: path.join(import.meta.dirname, "support/globalSetup.js"),
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    // A page loaded offline has no loopback address, so needs local-network-access.
    permissions: ["clipboard-read", "clipboard-write", "local-network-access"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
