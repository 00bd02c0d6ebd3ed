module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  env: {
    // Metro does not tree-shake; this plugin imports only the used components.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
