import { checkAndroidClasses } from "./checkAndroidClasses";
import { checkAndroidResources } from "./checkAndroidResources";
import { checkAssetCatalogs } from "./checkAssetCatalogs";
import { checkIosTargets } from "./checkIosTargets";
import { checkSharedIdentifiers } from "./checkSharedIdentifiers";
import {
  checkKotlinSyntax,
  checkSwiftSyntax,
  checkXmlSyntax,
} from "./checkSyntax";
import { checkTurboModules } from "./checkTurboModules";
import { checkXcodeProject } from "./checkXcodeProject";
import { loadProjectFiles, type ProjectFiles } from "./ProjectFiles";

/** Each check returns its problems. None needs an SDK, so none type-checks platform APIs. */
const CHECKS: Record<string, (files: ProjectFiles) => string[]> = {
  "Codegen and TurboModules": checkTurboModules,
  "Kotlin syntax and style": checkKotlinSyntax,
  "Swift syntax": checkSwiftSyntax,
  "XML syntax": checkXmlSyntax,
  "Android classes": checkAndroidClasses,
  "Android resources": checkAndroidResources,
  "Xcode project": checkXcodeProject,
  "iOS targets": checkIosTargets,
  "Asset catalogs": checkAssetCatalogs,
  "Shared identifiers": checkSharedIdentifiers,
};

const files = loadProjectFiles();

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck(files);
  console.log(`${problems.length === 0 ? "PASS" : "FAIL"} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
