import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8790);

export default defineConfig({
  testDir: "e2e",
  forbidOnly: true,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Berlin",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.capture.ts" },
  ],
  webServer: { command: `tsx e2e/support/servePreview.ts ${port}`, port },
});
