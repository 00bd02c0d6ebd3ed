const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];
const NETWORK_MESSAGE = "The app makes no network requests.";

const LOCAL_DATE_METHODS = [
  "getFullYear",
  "getMonth",
  "getDate",
  "getDay",
  "getHours",
  "getMinutes",
  "getTimezoneOffset",
];

module.exports = [
  {
    ignores: [
      "android",
      "ios",
      "build",
      "vendor",
      "coverage",
      "playwright-report",
      "test-results",
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "react/react-in-jsx-scope": "off",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { project: "tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-floating-promises": "error",
      // `void promise` marks a promise that is deliberately not awaited.
      "no-void": ["error", { allowAsStatement: true }],
    },
  },
  {
    files: ["index.js", "src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_GLOBALS.map((property) => ({
          object: "globalThis",
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ["src/core/**/*.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...LOCAL_DATE_METHODS.map((name) => ({
          selector: `CallExpression[callee.property.name="${name}"]`,
          message: `Hermes caches the system time zone, so Date.${name} is stale after travel. Use src/core/time with an IANA time zone.`,
        })),
      ],
    },
  },
];
