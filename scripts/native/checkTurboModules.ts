import { codegenConfig } from "../../package.json";
import { listCaptures } from "./listCaptures";
import {
  hasMatch,
  KOTLIN_FILES,
  type ProjectFiles,
  readFiles,
} from "./ProjectFiles";
import { type ModuleSpec, runCodegen } from "./runCodegen";

const IOS_MODULE_CLASSES: Record<string, string> =
  codegenConfig.ios.modulesProvider;

/** Lists `name(Type, Type)` for each abstract method, with Kotlin's type names. */
function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/abstract \S+ (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = ""]) => {
      const types = listCaptures(parameters, /(\w+) \w+(?:,|$)/g).map((type) =>
        type.replace(/^./, (letter) => letter.toUpperCase()),
      );
      return `${name}(${types.join(", ")})`;
    },
  );
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = ""]) =>
      `${name}(${listCaptures(parameters, /: (\w+)/g).join(", ")})`,
  );
}

/** Lists each instance method's declaration without its parameter names. */
function listObjcSignatures(source: string): string[] {
  return listCaptures(source, /^(- \([^;{]+)/gm).map((declaration) =>
    declaration
      .replace(/(:\([^)]+\))\w+/g, "$1")
      .replace(/\s+/g, " ")
      .trim(),
  );
}

function listMissingMethods(
  filePath: string,
  expected: string[],
  actual: string[],
): string[] {
  return expected
    .filter((signature) => !actual.includes(signature))
    .map((signature) => `${filePath}: ${signature} is not implemented`);
}

export function checkAndroidModule(
  files: ProjectFiles,
  { moduleName, javaSource }: ModuleSpec,
): string[] {
  const specName = `Native${moduleName}Spec`;
  const module = readFiles(files, KOTLIN_FILES).find(({ text }) =>
    text.includes(`${specName}(`),
  );
  if (module === undefined) {
    return [`no Kotlin class extends ${specName}`];
  }
  const [className] = listCaptures(module.text, /^class (\w+)/gm);
  const isRegistered = hasMatch(
    files,
    /^android\/.*Package\.kt$/,
    new RegExp(`\\b${className}\\b`),
  );
  return [
    ...listMissingMethods(
      module.filePath,
      listJavaSignatures(javaSource),
      listKotlinSignatures(module.text),
    ),
    ...(isRegistered
      ? []
      : [`${module.filePath}: no ReactPackage creates ${className}`]),
  ];
}

export function checkIosModule(
  files: ProjectFiles,
  { moduleName, objcHeader }: ModuleSpec,
): string[] {
  const className = IOS_MODULE_CLASSES[moduleName];
  if (className === undefined) {
    return [
      `package.json: codegenConfig.ios.modulesProvider lacks ${moduleName}`,
    ];
  }
  const module = readFiles(files, /^ios\/.*\.mm$/).find(({ text }) =>
    text.includes(`@implementation ${className}`),
  );
  if (module === undefined) {
    return [`no Objective-C++ file implements ${className}`];
  }
  const protocol = new RegExp(
    `@protocol Native${moduleName}Spec (.*?)@end`,
    "gs",
  );
  return listMissingMethods(
    module.filePath,
    listCaptures(objcHeader, protocol).flatMap(listObjcSignatures),
    listObjcSignatures(module.text),
  );
}

export function checkTurboModules(files: ProjectFiles): string[] {
  const specFile = new RegExp(
    `^${codegenConfig.jsSrcsDir}/Native(\\w+)\\.ts$`,
    "g",
  );
  const moduleNames = files.paths.flatMap((filePath) =>
    listCaptures(filePath, specFile),
  );
  return runCodegen(moduleNames).flatMap((spec) => [
    ...checkAndroidModule(files, spec),
    ...checkIosModule(files, spec),
  ]);
}
