import { statSync } from "node:fs";

import { dependencies } from "../../../package.json";
import credits from "../../../src/generated/licenses.json";
import licenseTexts from "../../../src/generated/licenseTexts.json";

describe("the output of npm run licenses:generate", () => {
  it("lists every direct dependency", () => {
    const names = credits.map(({ name }) => name);

    expect(
      Object.keys(dependencies).filter((name) => !names.includes(name)),
    ).toEqual([]);
  });

  it("has the text of each credited license once", () => {
    const expected = [...new Set(credits.map(({ license }) => license))].sort();

    expect(licenseTexts.map(({ license }) => license)).toEqual(expected);
  });

  it("is smaller than 50 KB", () => {
    const totalBytes =
      statSync("src/generated/licenses.json").size +
      statSync("src/generated/licenseTexts.json").size;

    expect(totalBytes).toBeLessThan(50_000);
  });
});
