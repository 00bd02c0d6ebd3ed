import { posix } from "node:path";

import { type ProjectFiles, readFiles } from "./ProjectFiles";

export function checkAssetCatalogs(files: ProjectFiles): string[] {
  return readFiles(files, /\.xcassets\/.*Contents\.json$/).flatMap(
    ({ filePath, text }) => {
      const { images = [] }: { images?: { filename?: string }[] } =
        JSON.parse(text);
      return images
        .flatMap(({ filename }) => filename ?? [])
        .filter(
          (filename) =>
            !files.paths.includes(
              posix.join(posix.dirname(filePath), filename),
            ),
        )
        .map((filename) => `${filePath}: ${filename} does not exist`);
    },
  );
}
