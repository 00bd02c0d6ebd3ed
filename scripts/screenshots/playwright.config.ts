import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "captureScreenshots.ts",
  outputDir: "../../test-results/screenshots",
  reporter: "dot",
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: { ...baseConfig.webServer, cwd: "../.." },
} as typeof baseConfig);
