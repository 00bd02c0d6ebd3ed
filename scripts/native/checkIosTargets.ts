import { posix } from "node:path";

import { CHIME_IDS, getChime } from "../../src/models/Sound";
import { listCaptures } from "./listCaptures";
import type { ProjectFiles } from "./ProjectFiles";
import { readPlistStrings } from "./readPlistStrings";
import { readXcodeProject, type XcodeTarget } from "./readXcodeProject";

/** Notification sounds, which iOS looks up in the root of the app's bundle. */
const SOUND_FILE_NAMES = [
  ...CHIME_IDS.map((id) => `${getChime(id).fileBase}.wav`),
  "silence.wav",
];

/** CocoaPods copies these into the app. */
const POD_RESOURCE_NAMES = ["MaterialDesignIcons.ttf"];

/** Concatenates the files in `filePaths` that exist and have `extension`. */
function readAll(
  files: ProjectFiles,
  filePaths: string[],
  extension: string,
): string {
  return filePaths
    .filter(
      (filePath) =>
        filePath.endsWith(extension) && files.paths.includes(filePath),
    )
    .map(files.readText)
    .join("\n");
}

function listMissingResources(
  files: ProjectFiles,
  target: XcodeTarget,
): string[] {
  const infoPlist = readAll(files, target.settingPaths, ".plist");
  const expectedNames = [
    ...readPlistStrings(infoPlist, "UIAppFonts"),
    ...readPlistStrings(infoPlist, "UILaunchStoryboardName").map(
      (name) => `${name}.storyboard`,
    ),
    ...(target.isApp ? SOUND_FILE_NAMES : []),
  ];
  const bundledNames = target.resourcePaths.map((filePath) =>
    posix.basename(filePath),
  );
  const podNames = target.isApp ? POD_RESOURCE_NAMES : [];
  return expectedNames.filter(
    (name) => ![...bundledNames, ...podNames].includes(name),
  );
}

function listMissingClasses(
  files: ProjectFiles,
  target: XcodeTarget,
): string[] {
  const swiftSource = readAll(files, target.sourcePaths, ".swift");
  const classNames = listCaptures(swiftSource, /\bclass (\w+)/g);
  return listCaptures(
    readAll(files, target.settingPaths, ".plist"),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  ).filter((name) => !classNames.includes(name));
}

function listMissingAssets(files: ProjectFiles, target: XcodeTarget): string[] {
  const storyboards = readAll(files, target.resourcePaths, ".storyboard");
  const assetNames = files.paths
    .filter((filePath) =>
      target.resourcePaths.some((catalog) =>
        filePath.startsWith(`${catalog}/`),
      ),
    )
    .flatMap((filePath) => listCaptures(filePath, /([^/]+)\.\w+set\//g));
  return listCaptures(
    storyboards,
    /<(?:image|namedColor) name="([^"]+)"/g,
  ).filter((name) => !assetNames.includes(name));
}

/** Checks that each target contains what its Info.plist, its storyboards and TypeScript name. */
export function checkIosTargets(files: ProjectFiles): string[] {
  return readXcodeProject(files).targets.flatMap((target) =>
    [listMissingResources, listMissingClasses, listMissingAssets]
      .flatMap((listMissing) => listMissing(files, target))
      .map((name) => `target ${target.name} lacks ${name}`),
  );
}
