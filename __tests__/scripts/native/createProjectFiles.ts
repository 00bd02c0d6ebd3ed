import type { ProjectFiles } from "../../../scripts/native/ProjectFiles";

export function createProjectFiles(
  textsByPath: Record<string, string>,
): ProjectFiles {
  return {
    paths: Object.keys(textsByPath),
    readText: (filePath) => textsByPath[filePath],
  };
}
