import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/chromium";

const port = process.env.PREVIEW_PORT ?? "8091";

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 2 : 1,
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: "tsx dev/server/start-server.ts dev/dist",
    env: { PREVIEW_PORT: port },
    url: `http://127.0.0.1:${port}`,
  },
});
