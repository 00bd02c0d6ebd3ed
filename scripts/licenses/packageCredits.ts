import { readdirSync, readFileSync } from "node:fs";

import { dependencies } from "../../package.json";
import type { Credit } from "./Credit";
import { readCopyright } from "./readCopyright";

const PACKAGE_DIRECTORY = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

function readPackageCredit(packageDirectory: string): Credit {
  const { name, license }: Partial<Credit> = JSON.parse(
    readFileSync(`${packageDirectory}/package.json`, "utf8"),
  );
  if (name === undefined || license === undefined) {
    throw new Error(`${packageDirectory}/package.json has no name or license`);
  }
  const licenseFile = readdirSync(packageDirectory).find((fileName) =>
    /^licen[cs]e/i.test(fileName),
  );
  const copyright = licenseFile
    ? readCopyright(`${packageDirectory}/${licenseFile}`)
    : "";
  return { name, license, copyright };
}

/**
 * Credits the direct dependencies and every package with a module in
 * `sourcePaths`. The dependency tree would add hundreds of build tools.
 */
export function listPackageCredits(sourcePaths: string[]): Credit[] {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...sourcePaths.flatMap(
      (sourcePath) => PACKAGE_DIRECTORY.exec(sourcePath)?.[0] ?? [],
    ),
  ]);
  const creditsByName = new Map(
    [...packageDirectories]
      .map(readPackageCredit)
      .map((credit) => [credit.name, credit]),
  );
  return [...creditsByName.values()];
}
