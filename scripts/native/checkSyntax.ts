import { spawnSync } from "node:child_process";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { XMLValidator } from "fast-xml-parser";
import which from "which";

import {
  KOTLIN_FILES,
  type ProjectFiles,
  readFiles,
  SWIFT_FILES,
} from "./ProjectFiles";

const XML_FILES =
  /^(android|ios)\/.*\.(xml|plist|entitlements|storyboard|xcprivacy|xcscheme)$/;

registerDynamicLanguage({ swift });

export function checkKotlinSyntax(files: ProjectFiles): string[] {
  const ktlintPath = which.sync("ktlint", { nothrow: true });
  if (ktlintPath === null) {
    return ["ktlint is not on PATH; install ktlint 1.8.0 and run this again"];
  }
  const kotlinPaths = files.paths.filter((filePath) =>
    KOTLIN_FILES.test(filePath),
  );
  const { status, stdout, stderr } = spawnSync(
    ktlintPath,
    ["--relative", ...kotlinPaths],
    { encoding: "utf8" },
  );
  return status === 0
    ? []
    : [`ktlint exited with ${status}\n${stdout}${stderr}`];
}

/** tree-sitter wraps unexpected tokens in ERROR and inserts missing ones as empty leaves. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError =
    node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

export function checkSwiftSyntax(files: ProjectFiles): string[] {
  return readFiles(files, SWIFT_FILES).flatMap(({ filePath, text }) =>
    findErrorNodes(parse("swift", text).root()).map(
      (node) => `${filePath}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

export function checkXmlSyntax(files: ProjectFiles): string[] {
  return readFiles(files, XML_FILES).flatMap(({ filePath, text }) => {
    const result = XMLValidator.validate(text);
    return result === true
      ? []
      : `${filePath}:${result.err.line}: ${result.err.msg}`;
  });
}
