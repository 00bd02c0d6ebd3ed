import { readFileSync, writeFileSync } from "node:fs";

import { createBundle, PLATFORMS } from "../bundles/createBundle";
import { ASSET_CREDITS } from "./assetCredits";
import { listPackageCredits } from "./packageCredits";

/** Reads texts/<license>.txt, with each paragraph on one line so that it reflows. */
function readLicenseText(license: string): string {
  return readFileSync(`scripts/licenses/texts/${license}.txt`, "utf8")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(
    `src/generated/${fileName}`,
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

const sourcePaths = PLATFORMS.flatMap(
  (platform) => createBundle(platform).sourcePaths,
);
const credits = [...ASSET_CREDITS, ...listPackageCredits(sourcePaths)].sort(
  (first, second) => first.name.localeCompare(second.name, "en"),
);
const licenses = [...new Set(credits.map(({ license }) => license))].sort();

writeJson("licenses.json", credits);
writeJson(
  "licenseTexts.json",
  licenses.map((license) => ({ license, text: readLicenseText(license) })),
);
console.log(`${credits.length} credits under ${licenses.join(", ")}`);
