import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

/** The checks' view of the repository. Paths are relative to its root. */
export interface ProjectFiles {
  paths: string[];
  readText(filePath: string): string;
}

export interface SourceFile {
  filePath: string;
  text: string;
}

/** Lists the files that git does not ignore, which excludes Pods and build output. */
export function loadProjectFiles(): ProjectFiles {
  const output = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard"],
    { encoding: "utf8" },
  );
  return {
    paths: output.split("\0").filter((filePath) => existsSync(filePath)),
    readText: (filePath) => readFileSync(filePath, "utf8"),
  };
}

export function readFiles(
  files: ProjectFiles,
  pathPattern: RegExp,
): SourceFile[] {
  return files.paths
    .filter((filePath) => pathPattern.test(filePath))
    .map((filePath) => ({ filePath, text: files.readText(filePath) }));
}

export function hasMatch(
  files: ProjectFiles,
  pathPattern: RegExp,
  textPattern: RegExp,
): boolean {
  return readFiles(files, pathPattern).some(({ text }) =>
    textPattern.test(text),
  );
}

export const KOTLIN_FILES = /^android\/.*\.kt$/;
export const SWIFT_FILES = /^ios\/.*\.swift$/;
