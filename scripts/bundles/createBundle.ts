import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

export const PLATFORMS = ["android", "ios"] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  bundlePath: string;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

const OUTPUT_DIRECTORY = "build/bundles";

/** Runs Metro with the options of a Hermes release build. */
export function createBundle(platform: Platform): Bundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    process.execPath,
    [
      "node_modules/react-native/cli.js",
      "bundle",
      `--platform=${platform}`,
      "--entry-file=index.js",
      "--dev=false",
      "--minify=false",
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  const sourcePaths = sourceMap.sources.map((source) =>
    path.relative(".", source).replaceAll(path.sep, "/"),
  );
  return { bundlePath, sourcePaths };
}
