const preset = require("@react-native/jest-preset");

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  transform: {
    "\\.ttf$": Object.values(preset.transform).at(-1),
  },
  transformIgnorePatterns: [
    "node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@notifee|p-timeout|qoa-format|@thi.ng))",
  ],
};
