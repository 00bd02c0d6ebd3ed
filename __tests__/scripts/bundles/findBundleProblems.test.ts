import { findBundleProblems } from "../../../scripts/bundles/findBundleProblems";

describe("findBundleProblems", () => {
  it("accepts bytecode at the limit", () => {
    expect(findBundleProblems(["index.js"], 4_800_000)).toEqual([]);
  });

  it("reports bytecode above the limit", () => {
    expect(findBundleProblems(["index.js"], 4_800_001)).toEqual([
      "bytecode of 4800001 bytes exceeds the limit of 4800000",
    ]);
  });

  it("reports a module from dev/", () => {
    expect(findBundleProblems(["dev/fakes/clock.ts"], 1)).toEqual([
      "dev/fakes/clock.ts is in the release bundle",
    ]);
  });

  it("accepts a library's own dev directory", () => {
    expect(findBundleProblems(["node_modules/a/dev/b.js"], 1)).toEqual([]);
  });
});
