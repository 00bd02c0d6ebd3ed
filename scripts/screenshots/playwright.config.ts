import { defineConfig } from "@playwright/test";

import baseConfig, { createWebServer } from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "captureScreenshots.ts",
  outputDir: "../../test-results/screenshots",
  reporter: "dot",
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: createWebServer("production"),
});
