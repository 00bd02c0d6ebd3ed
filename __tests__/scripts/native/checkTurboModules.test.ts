import {
  checkAndroidModule,
  checkIosModule,
} from "../../../scripts/native/checkTurboModules";
import { createProjectFiles } from "./createProjectFiles";

const SPEC = {
  moduleName: "SystemBridge",
  javaSource: "public abstract void wake(double timeMs, Promise promise);",
  objcHeader:
    "@protocol NativeSystemBridgeSpec <RCTTurboModule>\n- (void)wake:(double)timeMs;\n@end",
};

describe("checkAndroidModule", () => {
  const METHOD = "override fun wake(timeMs: Double, promise: Promise) {}";

  function checkModule(method: string, packageSource = "Bridge(context)") {
    const files = createProjectFiles({
      "android/Bridge.kt": `class Bridge : NativeSystemBridgeSpec(context) { ${method} }`,
      "android/AppPackage.kt": packageSource,
    });
    return checkAndroidModule(files, SPEC);
  }

  it("accepts a registered module with the generated signature", () => {
    expect(checkModule(METHOD)).toEqual([]);
  });

  it("reports a method with a different parameter type", () => {
    expect(checkModule(METHOD.replace("Double", "Long"))).toEqual([
      "android/Bridge.kt: wake(Double, Promise) is not implemented",
    ]);
  });

  it("reports a module that no package creates", () => {
    expect(checkModule(METHOD, "")).toEqual([
      "android/Bridge.kt: no ReactPackage creates Bridge",
    ]);
  });
});

describe("checkIosModule", () => {
  function checkModule(method: string) {
    const files = createProjectFiles({
      "ios/Bridge.mm": `@implementation RCTSystemBridge\n${method}\n@end`,
    });
    return checkIosModule(files, SPEC);
  }

  it("accepts a method with a different parameter name", () => {
    expect(checkModule("- (void)wake:(double)atMs\n{\n}")).toEqual([]);
  });

  it("reports a method with a different selector", () => {
    expect(checkModule("- (void)wakeAt:(double)timeMs {}")).toEqual([
      "ios/Bridge.mm: - (void)wake:(double) is not implemented",
    ]);
  });
});
