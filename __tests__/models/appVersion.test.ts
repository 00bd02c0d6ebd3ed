import packageJson from "../../package.json";
import { APP_VERSION } from "../../src/models/appVersion";

it("equals the version in package.json", () => {
  expect(APP_VERSION).toBe(packageJson.version);
});
