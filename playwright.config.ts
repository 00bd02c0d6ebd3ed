import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;
// Runs on different ports share no output, so they can be concurrent.
const viteOptions = `--config dev/preview/vite.config.mts --mode development --outDir ../../node_modules/.cache/preview-${port}`;

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true }),
  ).find((path) => path !== null);
  if (executablePath === undefined) {
    throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(", ")}`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: "__tests__/e2e",
  testMatch: "*.spec.ts",
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    // The largest phone frame fits without scaling.
    viewport: { width: 1400, height: 1000 },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--autoplay-policy=no-user-gesture-required"],
    },
  },
  webServer: {
    command: `npx vite build ${viteOptions} --emptyOutDir --minify false --logLevel error && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    // A development build keeps React's warnings.
    env: { NODE_ENV: "development" },
    url: baseURL,
    timeout: 300_000,
  },
});
