import { listCaptures } from "./listCaptures";
import { type ProjectFiles, readFiles } from "./ProjectFiles";

const RESOURCE_FILE = /^android\/.*\/res\/([a-z]+)[^/]*\/(\w+)\./;
const RESOURCE_XML_FILES = /^android\/.*\/res\/.*\.xml$/;
/** Gradle copies these to res/raw. */
const CHIME_FILE = /^assets\/audio\/chimes\/(\w+)\./;
/** Matches `@type/name` in XML and `R.type.name` in Kotlin, but not the framework's. */
const REFERENCE = /(?:[",>]@|(?<![\w.])R\.)([a-z]+[/.][\w.]+)/g;
/** Resources of AppCompat and Glance. */
const LIBRARY_RESOURCE = /^\w+\/(abc_|glance_|Theme_AppCompat)/;

/** Converts a reference to `type/name`, with the underscores of the R class. */
function normalizeReference(reference: string): string {
  return reference.replace(/[/.]/, "/").replaceAll(".", "_");
}

function listFileResources(filePath: string): string[] {
  const chime = CHIME_FILE.exec(filePath);
  if (chime) {
    return [`raw/${chime[1]}`];
  }
  const resource = RESOURCE_FILE.exec(filePath);
  return resource ? [`${resource[1]}/${resource[2]}`] : [];
}

function listInlineResources(xml: string): string[] {
  const values = [...xml.matchAll(/<(\w+) name="([\w.]+)"/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
  return [...values, ...listCaptures(xml, /"@\+(id\/\w+)"/g)].map(
    normalizeReference,
  );
}

export function checkAndroidResources(files: ProjectFiles): string[] {
  const resources = new Set([
    ...files.paths.flatMap(listFileResources),
    ...readFiles(files, RESOURCE_XML_FILES).flatMap(({ text }) =>
      listInlineResources(text),
    ),
  ]);
  return readFiles(files, /^android\/.*\.(kt|xml)$/).flatMap(
    ({ filePath, text }) =>
      listCaptures(text, REFERENCE)
        .map(normalizeReference)
        .filter((name) => !resources.has(name) && !LIBRARY_RESOURCE.test(name))
        .map((name) => `${filePath}: resource ${name} does not exist`),
  );
}
