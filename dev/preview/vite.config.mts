import { defineConfig } from "vite";
import { rnw } from "vite-plugin-rnw";

export default defineConfig({
  root: import.meta.dirname,
  // The audio and the fonts are served as files, not bundled.
  publicDir: "../../assets",
  // A missing file gets a 404 response instead of index.html.
  appType: "mpa",
  plugins: [rnw({ babel: { plugins: ["react-native-worklets/plugin"] } })],
  server: { host: "localhost" },
  preview: { host: "localhost" },
});
