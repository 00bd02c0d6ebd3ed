import { listCaptures } from "./listCaptures";
import {
  KOTLIN_FILES,
  type ProjectFiles,
  readFiles,
  type SourceFile,
} from "./ProjectFiles";

const NAMESPACE = "app.emberbell";
const MANIFEST_FILES = /^android\/.*\/AndroidManifest\.xml$/;
/** Gradle and codegen create these during the build. */
const GENERATED_NAME = /^app\.emberbell\.(R|BuildConfig|specs)\b/;
const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*(?:class|object|interface|typealias|fun|val|var) (?:<[^>]+> )?(?:[\w<>?]+\.)*(\w+)/gm;

/** Lists the qualified names that a Kotlin file declares. */
function listDeclarations({ text }: SourceFile): string[] {
  const [packageName] = listCaptures(text, /^package (\S+)/gm);
  return listCaptures(text, TOP_LEVEL_DECLARATION).map(
    (name) => `${packageName}.${name}`,
  );
}

function listManifestClasses({ text }: SourceFile): string[] {
  return listCaptures(
    text,
    /<(?:application|activity|provider|receiver|service)\s[^>]*?android:name="([^"]+)"/g,
  ).map((name) => (name.startsWith(".") ? NAMESPACE + name : name));
}

function listImports({ text }: SourceFile): string[] {
  return listCaptures(text, /^import (\S+)/gm);
}

/** Checks the app's own names in the manifests and in Kotlin imports. */
export function checkAndroidClasses(files: ProjectFiles): string[] {
  const kotlinFiles = readFiles(files, KOTLIN_FILES);
  const declarations = kotlinFiles.flatMap(listDeclarations);

  function listUndeclared(filePath: string, names: string[]): string[] {
    return names
      .filter(
        (name) =>
          name.startsWith(`${NAMESPACE}.`) && !GENERATED_NAME.test(name),
      )
      .filter(
        (name) =>
          !declarations.some((declared) =>
            `${name}.`.startsWith(`${declared}.`),
          ),
      )
      .map((name) => `${filePath}: ${name} is not declared`);
  }

  return [
    ...readFiles(files, MANIFEST_FILES).flatMap((file) =>
      listUndeclared(file.filePath, listManifestClasses(file)),
    ),
    ...kotlinFiles.flatMap((file) =>
      listUndeclared(file.filePath, listImports(file)),
    ),
  ];
}
