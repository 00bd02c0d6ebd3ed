import { checkIdentifierRule } from "../../../scripts/native/checkSharedIdentifiers";
import type { IdentifierRule } from "../../../scripts/native/sharedIdentifiers";
import { createProjectFiles } from "./createProjectFiles";

const RULE: IdentifierRule = {
  name: "task",
  definitions: [/\.ts$/, /TASK = "(\w+)"/g],
  uses: [[/\.kt$/, /start\("(\w+)"\)/g]],
};

function checkKotlinSource(source: string) {
  const files = createProjectFiles({
    "a.ts": 'TASK = "Refresh"',
    "A.kt": source,
  });
  return checkIdentifierRule(files, RULE);
}

describe("checkIdentifierRule", () => {
  it("accepts a use of a defined identifier", () => {
    expect(checkKotlinSource('start("Refresh")')).toEqual([]);
  });

  it("reports a use of an undefined identifier", () => {
    expect(checkKotlinSource('start("Reload")')).toEqual([
      expect.stringContaining('A.kt: task "Reload" is not defined'),
    ]);
  });

  it("reports a query that matches nothing", () => {
    expect(checkKotlinSource('launch("Refresh")')).toEqual([
      expect.stringContaining("task: nothing matches"),
    ]);
  });
});
