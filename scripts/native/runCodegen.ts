import { execFileSync } from "node:child_process";
import { readFileSync, rmSync } from "node:fs";

import { codegenConfig } from "../../package.json";

export interface ModuleSpec {
  /** The name that TypeScript requests, such as "SystemBridge". */
  moduleName: string;
  /** The generated abstract Java class. */
  javaSource: string;
  /** The generated header, which declares every module's protocol. */
  objcHeader: string;
}

const OUTPUT_DIRECTORY = "build/codegen";
const JAVA_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const OBJC_HEADER = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

/** Generates the native interfaces of `moduleNames`; throws if a spec is invalid. */
export function runCodegen(moduleNames: string[]): ModuleSpec[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      "node_modules/react-native/scripts/generate-codegen-artifacts.js",
      "--path=.",
      "--targetPlatform=all",
      `--outputPath=${OUTPUT_DIRECTORY}`,
    ],
    { encoding: "utf8" },
  );
  const objcHeader = readFileSync(OBJC_HEADER, "utf8");
  return moduleNames.map((moduleName) => ({
    moduleName,
    javaSource: readFileSync(
      `${JAVA_DIRECTORY}/Native${moduleName}Spec.java`,
      "utf8",
    ),
    objcHeader,
  }));
}
