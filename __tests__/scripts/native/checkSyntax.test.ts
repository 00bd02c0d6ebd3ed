import {
  checkSwiftSyntax,
  checkXmlSyntax,
} from "../../../scripts/native/checkSyntax";
import { createProjectFiles } from "./createProjectFiles";

describe("checkSwiftSyntax", () => {
  function checkSource(source: string) {
    return checkSwiftSyntax(createProjectFiles({ "ios/A.swift": source }));
  }

  it("accepts valid Swift", () => {
    expect(checkSource('func run() async throws {\n  print("")\n}\n')).toEqual(
      [],
    );
  });

  it("reports the line of an unexpected token", () => {
    expect(checkSource("let a = 1\nlet b = = 2\n")).toEqual([
      "ios/A.swift:2: syntax error",
    ]);
  });

  it("reports a missing closing brace", () => {
    expect(checkSource("struct A {\n  let b = 1\n")).toHaveLength(1);
  });
});

describe("checkXmlSyntax", () => {
  it("reports an unclosed element", () => {
    const files = createProjectFiles({
      "ios/Info.plist": "<plist><dict></plist>",
    });

    expect(checkXmlSyntax(files)).toEqual([
      expect.stringContaining("ios/Info.plist:1:"),
    ]);
  });
});
