import { readFileSync } from "node:fs";

// The symbol or year distinguishes a notice from a sentence of the license.
const COPYRIGHT_NOTICE = /^Copyright (\([cC]\)|©|\d{4})/;

function stripMarkdown(line: string): string {
  return line
    .trim()
    .replace(/^_|_$/g, "")
    .replace("&copy;", "©")
    .replace("&ndash;", "–");
}

/** Returns the distinct copyright notices of a license file, one per line. */
export function readCopyright(licensePath: string): string {
  const notices = readFileSync(licensePath, "utf8")
    .split("\n")
    .map(stripMarkdown)
    .filter((line) => COPYRIGHT_NOTICE.test(line));
  return [...new Set(notices)].join("\n");
}
