import { posix } from "node:path";

import { parse } from "@bacons/xcode/json";

import type { ProjectFiles } from "./ProjectFiles";

export const PBXPROJ_PATH = "ios/Emberbell.xcodeproj/project.pbxproj";

/** All paths are relative to the repository root. */
export interface XcodeTarget {
  name: string;
  isApp: boolean;
  sourcePaths: string[];
  resourcePaths: string[];
  /** The files that build settings name: Info.plist, entitlements and bridging header. */
  settingPaths: string[];
}

export interface XcodeProject {
  referencedPaths: string[];
  targets: XcodeTarget[];
}

/** The properties in use here, from all object types. */
interface PbxObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  productType?: string;
  mainGroup?: string;
  fileRef?: string;
  buildConfigurationList?: string;
  children?: string[];
  files?: string[];
  targets?: string[];
  buildPhases?: string[];
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}

const FILE_SETTINGS = [
  "INFOPLIST_FILE",
  "CODE_SIGN_ENTITLEMENTS",
  "SWIFT_OBJC_BRIDGING_HEADER",
];

/** Throws if the project does not parse or has a dangling object id. */
export function readXcodeProject(files: ProjectFiles): XcodeProject {
  const { objects, rootObject } = parse(
    files.readText(PBXPROJ_PATH),
  ) as unknown as {
    objects: Record<string, PbxObject>;
    rootObject: string;
  };
  const pathsById = new Map<string, string[]>();

  function getObject(id = ""): PbxObject {
    const object = objects[id];
    if (object === undefined) {
      throw new Error(`${PBXPROJ_PATH}: no object has the id "${id}"`);
    }
    return object;
  }

  /** Resolves a file or group to its files, and records them in `pathsById`. */
  function resolvePaths(id: string, parentDirectory: string): string[] {
    const { children, path = "", sourceTree } = getObject(id);
    if (sourceTree !== "<group>" && sourceTree !== "SOURCE_ROOT") {
      return []; // A build product or an SDK framework.
    }
    const fullPath = posix.join(
      sourceTree === "<group>" ? parentDirectory : "ios",
      path,
    );
    const paths = children?.flatMap((childId) =>
      resolvePaths(childId, fullPath),
    ) ?? [fullPath];
    pathsById.set(id, paths);
    return paths;
  }

  function listPhasePaths(
    { buildPhases = [] }: PbxObject,
    isa: string,
  ): string[] {
    return buildPhases
      .map(getObject)
      .filter((phase) => phase.isa === isa)
      .flatMap((phase) => phase.files ?? [])
      .flatMap((buildFileId) => {
        const paths = pathsById.get(getObject(buildFileId).fileRef ?? "");
        if (paths === undefined) {
          throw new Error(
            `${PBXPROJ_PATH}: the fileRef of "${buildFileId}" is in no group`,
          );
        }
        return paths;
      });
  }

  function listSettingPaths(target: PbxObject): string[] {
    const { buildConfigurations = [] } = getObject(
      target.buildConfigurationList,
    );
    const values = buildConfigurations
      .map(getObject)
      .flatMap(({ buildSettings }) =>
        FILE_SETTINGS.flatMap((key) => buildSettings?.[key] ?? []),
      );
    return [...new Set(values)].map((value) => posix.join("ios", value));
  }

  const { mainGroup = "", targets = [] } = getObject(rootObject);
  const referencedPaths = resolvePaths(mainGroup, "ios");
  return {
    referencedPaths,
    targets: targets.map(getObject).map((target) => ({
      name: target.name ?? "",
      isApp: target.productType === "com.apple.product-type.application",
      sourcePaths: listPhasePaths(target, "PBXSourcesBuildPhase"),
      resourcePaths: listPhasePaths(target, "PBXResourcesBuildPhase"),
      settingPaths: listSettingPaths(target),
    })),
  };
}
