import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true }),
  ).find((path) => path !== null);
  if (executablePath === undefined) {
    throw new Error(`PATH contains none of: ${CHROMIUM_COMMANDS.join(", ")}`);
  }
  return executablePath;
}

/** Builds the preview in `mode` and serves it. */
export function createWebServer(
  mode: "development" | "production",
): PlaywrightTestConfig["webServer"] {
  const viteOptions = `--config dev/preview/vite.config.mts --mode ${mode} --outDir ../../node_modules/.cache/preview-${mode}`;
  return {
    command: `npx vite build ${viteOptions} --emptyOutDir --minify false --logLevel error && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: mode },
    url: baseURL,
    timeout: 300_000,
  };
}

export default defineConfig({
  testDir: "__tests__/e2e",
  testMatch: "*.spec.ts",
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: "75%",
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
  // A development build keeps React's warnings.
  webServer: createWebServer("development"),
});
