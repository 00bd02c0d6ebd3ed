const preset = require("@react-native/jest-preset");

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  moduleNameMapper: {
    // The source, as Metro resolves it. The CommonJS build evaluates every export of react-native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
  },
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  // With a cold cache, a file's first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  transform: {
    "\\.ttf$": Object.values(preset.transform).at(-1),
  },
  transformIgnorePatterns: [
    "node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@notifee|p-timeout|qoa-format|@thi.ng))",
  ],
  coverageReporters: ["text-summary"],
  coverageThreshold: {
    global: { branches: 97, functions: 98, lines: 99, statements: 99 },
  },
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/**/*.d.ts"],
};
