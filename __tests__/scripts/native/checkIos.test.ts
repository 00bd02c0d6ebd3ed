import { checkAssetCatalogs } from "../../../scripts/native/checkAssetCatalogs";
import { checkIosTargets } from "../../../scripts/native/checkIosTargets";
import { checkXcodeProject } from "../../../scripts/native/checkXcodeProject";
import { PBXPROJ_PATH } from "../../../scripts/native/readXcodeProject";
import { createProjectFiles } from "./createProjectFiles";

const PBXPROJ = `{
  rootObject = project;
  objects = {
    project = { isa = PBXProject; mainGroup = group; targets = (target); };
    group = { isa = PBXGroup; path = App; sourceTree = "<group>"; children = (source, font); };
    source = { isa = PBXFileReference; path = Scene.swift; sourceTree = "<group>"; };
    font = { isa = PBXFileReference; path = "../assets/Text.ttf"; sourceTree = SOURCE_ROOT; };
    sourceBuild = { isa = PBXBuildFile; fileRef = source; };
    fontBuild = { isa = PBXBuildFile; fileRef = font; };
    sources = { isa = PBXSourcesBuildPhase; files = (sourceBuild); };
    resources = { isa = PBXResourcesBuildPhase; files = (fontBuild); };
    target = { isa = PBXNativeTarget; name = App; productType = extension; buildPhases = (sources, resources); buildConfigurationList = list; };
    list = { isa = XCConfigurationList; buildConfigurations = (release); };
    release = { isa = XCBuildConfiguration; buildSettings = { INFOPLIST_FILE = "App/Info.plist"; }; };
  };
}`;

const INFO_PLIST = `
  <key>UIAppFonts</key><array><string>Text.ttf</string></array>
  <key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).Scene</string>`;

function createProject(changes = {}) {
  return createProjectFiles({
    [PBXPROJ_PATH]: PBXPROJ,
    "ios/App/Info.plist": INFO_PLIST,
    "ios/App/Scene.swift": "class Scene {}",
    "assets/Text.ttf": "",
    ...changes,
  });
}

function createProjectWithPbxprojEdit(searchText: string, replacement: string) {
  return createProject({
    [PBXPROJ_PATH]: PBXPROJ.replace(searchText, replacement),
  });
}

describe("checkXcodeProject", () => {
  it("accepts a consistent project", () => {
    expect(checkXcodeProject(createProject())).toEqual([]);
  });

  it("reports a reference to a missing file", () => {
    const files = createProjectWithPbxprojEdit("Text.ttf", "Title.ttf");

    expect(checkXcodeProject(files)).toEqual([
      `${PBXPROJ_PATH}: assets/Title.ttf does not exist`,
    ]);
  });

  it("reports a source file that is in no target", () => {
    const files = createProject({ "ios/App/Extra.swift": "" });

    expect(checkXcodeProject(files)).toEqual([
      "ios/App/Extra.swift is in no target",
    ]);
  });

  it("throws on a dangling object id", () => {
    const files = createProjectWithPbxprojEdit("(fontBuild)", "(deleted)");

    expect(() => checkXcodeProject(files)).toThrow(
      'no object has the id "deleted"',
    );
  });
});

describe("checkIosTargets", () => {
  it("accepts a consistent project", () => {
    expect(checkIosTargets(createProject())).toEqual([]);
  });

  it("reports a font that is declared but not bundled", () => {
    const files = createProjectWithPbxprojEdit("(fontBuild)", "()");

    expect(checkIosTargets(files)).toEqual(["target App lacks Text.ttf"]);
  });

  it("reports a class that only Info.plist names", () => {
    const files = createProject({ "ios/App/Scene.swift": "class Other {}" });

    expect(checkIosTargets(files)).toEqual(["target App lacks Scene"]);
  });

  it("reports a chime that the app does not bundle", () => {
    const files = createProjectWithPbxprojEdit(
      "extension",
      '"com.apple.product-type.application"',
    );

    expect(checkIosTargets(files)).toContain(
      "target App lacks chime_soft_bell.wav",
    );
  });
});

describe("checkAssetCatalogs", () => {
  it("reports a missing image", () => {
    const contentsPath = "ios/Images.xcassets/Logo.imageset/Contents.json";
    const files = createProjectFiles({
      [contentsPath]: '{ "images": [{ "filename": "Logo.png" }] }',
    });

    expect(checkAssetCatalogs(files)).toEqual([
      `${contentsPath}: Logo.png does not exist`,
    ]);
  });
});
