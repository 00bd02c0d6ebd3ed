import { readFileSync } from "node:fs";

// Excludes the Apache license's template, "Copyright [yyyy] [name]".
const COPYRIGHT_LINE = /^Copyright (?![[{])/;

/** Returns the copyright notices of a license file, one per line. */
export function readCopyright(licensePath: string): string {
  return readFileSync(licensePath, "utf8")
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => COPYRIGHT_LINE.test(line))
    .join("\n");
}
