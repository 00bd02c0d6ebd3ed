import type { ProjectFiles } from "./ProjectFiles";
import { PBXPROJ_PATH, readXcodeProject } from "./readXcodeProject";

const SOURCE_FILE = /^ios\/.*\.(swift|m|mm)$/;
const RESOURCE =
  /^ios\/.*\.(xcassets|storyboard|xcprivacy|xcstrings|strings)\b/;
/** `pod install` creates these. */
const PODS_FILE = /^ios\/Pods\//;

export function checkXcodeProject(files: ProjectFiles): string[] {
  const { referencedPaths, targets } = readXcodeProject(files);
  const settingPaths = targets.flatMap((target) => target.settingPaths);
  const targetPaths = targets.flatMap((target) => [
    ...target.sourcePaths,
    ...target.resourcePaths,
  ]);

  // A reference can be a directory, such as an asset catalog.
  const missingPaths = [...new Set([...referencedPaths, ...settingPaths])]
    .filter((reference) => !PODS_FILE.test(reference))
    .filter(
      (reference) =>
        !files.paths.some((filePath) =>
          `${filePath}/`.startsWith(`${reference}/`),
        ),
    );
  const orphanPaths = new Set(
    files.paths
      .flatMap(
        (filePath) =>
          (SOURCE_FILE.exec(filePath) ?? RESOURCE.exec(filePath))?.[0] ?? [],
      )
      .filter((filePath) => !targetPaths.includes(filePath)),
  );

  return [
    ...missingPaths.map(
      (filePath) => `${PBXPROJ_PATH}: ${filePath} does not exist`,
    ),
    ...[...orphanPaths].map((filePath) => `${filePath} is in no target`),
  ];
}
