import { KOTLIN_FILES, SWIFT_FILES } from "./ProjectFiles";

/** Selects files by path, and identifiers in them by the first capture group. */
export type Query = [pathPattern: RegExp, identifierPattern: RegExp];

/** Every identifier that `uses` find must be one that `definitions` finds. */
export interface IdentifierRule {
  name: string;
  definitions: Query;
  uses: Query[];
}

const ADAPTER_FILES = /^src\/platform\//;
const STORE_FIELDS: Query = [/NativeStoreBilling\.ts$/, /^ {2}(\w+): /gm];
const APP_GROUP: Query = [SWIFT_FILES, /appGroupId = "(.+)"/g];
const PLIST_STRING = /<string>(.+)<\/string>/g;

export const SHARED_IDENTIFIERS: IdentifierRule[] = [
  {
    name: "root component",
    definitions: [/^app\.json$/, /"name": "(\w+)"/g],
    uses: [
      [KOTLIN_FILES, /getMainComponentName\(\).*"(\w+)"/g],
      [SWIFT_FILES, /withModuleName: "(\w+)"/g],
    ],
  },
  {
    name: "headless task",
    definitions: [ADAPTER_FILES, /HEADLESS_TASK_NAME = "(\w+)"/g],
    uses: [[KOTLIN_FILES, /TASK_KEY = "(\w+)"/g]],
  },
  {
    name: "system event",
    definitions: [/services\/Lifecycle\.ts$/, /^ {2}"(\w+)",$/gm],
    uses: [
      [/\/SystemEvent\.kt$/, /\("(\w+)"\)/g],
      [/\/SystemEvent\.swift$/, /case (\w+)/g],
    ],
  },
  {
    name: "home URL",
    definitions: [ADAPTER_FILES, /HOME_URL = "(.+)"/g],
    uses: [
      [KOTLIN_FILES, /ACTION_VIEW,\s+"(.+?)"/g],
      [SWIFT_FILES, /widgetURL\(URL\(string: "(.+?)"/g],
    ],
  },
  {
    name: "voice clip URI",
    definitions: [KOTLIN_FILES, /"(content:.+?)"/g],
    uses: [[ADAPTER_FILES, /"(content:.+?)"/g]],
  },
  {
    name: "provider authority",
    definitions: [/AndroidManifest\.xml$/, /android:authorities="(.+?)"/g],
    uses: [[ADAPTER_FILES, /"content:\/\/(.+?)\//g]],
  },
  {
    name: "status bar icon",
    definitions: [/res\/raw\/.*keep\.xml$/, /@drawable\/(\w+)/g],
    uses: [[ADAPTER_FILES, /smallIcon: "(\w+)"/g]],
  },
  {
    name: "widget field",
    definitions: [/models\/WidgetSnapshot\.ts$/, /(\w+)[:"]/g],
    uses: [
      [
        /\/widget\/.*\.kt$/,
        /\.(?:get|opt|put)(?!SharedPreferences)\w*\("(\w+)"/g,
      ],
      [/\/Widget(Snapshot|PauseChange)\.swift$/, /^ {2}let (\w+):/gm],
      [/\/WidgetColors\.swift$/, /let (\w+): HexColor/g],
    ],
  },
  {
    name: "store field on Android",
    definitions: [/StoreSerialization\.kt$/, /put\w*\("(\w+)"/g],
    uses: [STORE_FIELDS],
  },
  {
    name: "store field on iOS",
    definitions: [/StoreEncoder\.swift$/, /"(\w+)":/g],
    uses: [STORE_FIELDS],
  },
  {
    name: "background task",
    definitions: [/\/Emberbell\/Info\.plist$/, PLIST_STRING],
    uses: [[SWIFT_FILES, /taskIdentifier = "(.+)"/g]],
  },
  {
    name: "App Group of the app",
    definitions: [/\/Emberbell\.entitlements$/, PLIST_STRING],
    uses: [APP_GROUP],
  },
  {
    name: "App Group of the widget",
    definitions: [/\/EmberbellWidget\.entitlements$/, PLIST_STRING],
    uses: [APP_GROUP],
  },
  {
    name: "widget font",
    definitions: [/\/EmberbellWidget\/Info\.plist$/, /([\w-]+)\.ttf/g],
    uses: [[SWIFT_FILES, /Font\.custom\("(.+?)"/g]],
  },
];
