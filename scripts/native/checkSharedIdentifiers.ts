import { listCaptures } from "./listCaptures";
import { type ProjectFiles, readFiles } from "./ProjectFiles";
import {
  type IdentifierRule,
  type Query,
  SHARED_IDENTIFIERS,
} from "./sharedIdentifiers";

interface Occurrence {
  filePath: string;
  identifier: string;
}

function runQuery(
  files: ProjectFiles,
  [pathPattern, identifierPattern]: Query,
): Occurrence[] {
  return readFiles(files, pathPattern).flatMap(({ filePath, text }) =>
    listCaptures(text, identifierPattern).map((identifier) => ({
      filePath,
      identifier,
    })),
  );
}

export function checkIdentifierRule(
  files: ProjectFiles,
  { name, definitions, uses }: IdentifierRule,
): string[] {
  const defined = runQuery(files, definitions).map(
    ({ identifier }) => identifier,
  );
  return uses.flatMap((query) => {
    const occurrences = runQuery(files, query);
    // A renamed constant or file must not disable the rule silently.
    if (occurrences.length === 0) {
      return `${name}: nothing matches ${query[1]} in ${query[0]}; update sharedIdentifiers.ts`;
    }
    return occurrences
      .filter(({ identifier }) => !defined.includes(identifier))
      .map(
        ({ filePath, identifier }) =>
          `${filePath}: ${name} "${identifier}" is not defined in ${definitions[0]}`,
      );
  });
}

/** Checks the strings that TypeScript, Kotlin, Swift and the manifests must agree on. */
export function checkSharedIdentifiers(files: ProjectFiles): string[] {
  return SHARED_IDENTIFIERS.flatMap((rule) => checkIdentifierRule(files, rule));
}
