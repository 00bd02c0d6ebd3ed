import { checkAndroidClasses } from "../../../scripts/native/checkAndroidClasses";
import { checkAndroidResources } from "../../../scripts/native/checkAndroidResources";
import { createProjectFiles } from "./createProjectFiles";

const MANIFEST = "android/main/AndroidManifest.xml";
const VALID_PROJECT = {
  [MANIFEST]:
    '<receiver android:icon="@drawable/bell" android:name=".system.Boot" />',
  "android/main/Boot.kt": "package app.emberbell.system\nclass Boot",
  "android/main/Main.kt":
    "import app.emberbell.system.Boot\nf(R.string.title, R.raw.chime, android.R.id.home)",
  "android/main/res/drawable-v31/bell.xml": "<vector />",
  "android/main/res/values/strings.xml": '<string name="title">Title</string>',
  "assets/audio/chimes/chime.wav": "",
};

function createProject(changes = {}) {
  return createProjectFiles({ ...VALID_PROJECT, ...changes });
}

describe("checkAndroidClasses", () => {
  it("accepts a consistent project", () => {
    expect(checkAndroidClasses(createProject())).toEqual([]);
  });

  it("reports a manifest component without a class", () => {
    const files = createProject({
      [MANIFEST]: '<service android:name=".Boot" />',
    });

    expect(checkAndroidClasses(files)).toEqual([
      `${MANIFEST}: app.emberbell.Boot is not declared`,
    ]);
  });

  it("reports an import without a declaration", () => {
    const files = createProject({
      "android/main/Main.kt": "import app.emberbell.system.Booter",
    });

    expect(checkAndroidClasses(files)).toEqual([
      "android/main/Main.kt: app.emberbell.system.Booter is not declared",
    ]);
  });
});

describe("checkAndroidResources", () => {
  it("accepts a consistent project", () => {
    expect(checkAndroidResources(createProject())).toEqual([]);
  });

  it("reports a missing resource in XML", () => {
    const files = createProject({
      [MANIFEST]: '<application android:icon="@mipmap/bell" />',
    });

    expect(checkAndroidResources(files)).toEqual([
      `${MANIFEST}: resource mipmap/bell does not exist`,
    ]);
  });

  it("reports a missing resource in Kotlin", () => {
    const files = createProject({ "android/main/Main.kt": "f(R.string.body)" });

    expect(checkAndroidResources(files)).toEqual([
      "android/main/Main.kt: resource string/body does not exist",
    ]);
  });
});
