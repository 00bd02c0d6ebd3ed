/** The directories of src/. Each imports only from those after it. */
const LAYERS = [
  "platform",
  "app",
  "navigation",
  "features",
  "components",
  "hooks",
  "atoms",
  "theme",
  "core",
  "models",
  "generated",
];

/** Libraries that need a phone, and so cannot load in the preview. */
const NATIVE_ONLY_LIBRARIES = [
  "@dr.pogodin/react-native-fs",
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "react-native-calendar-events",
  "react-native-haptic-feedback",
  "react-native-linear-gradient",
  "react-native-localize",
  "react-native-modal-datetime-picker",
  "react-native-permissions",
  "react-native-sound",
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `no-upward-import-from-${layer}`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join("|")})/` },
}));

const rules = [
  ...layerRules,
  { name: "no-cycle", from: {}, to: { circular: true } },
  { name: "no-unresolved-import", from: {}, to: { couldNotResolve: true } },
  {
    name: "no-import-between-features",
    from: { path: "^src/features/([^/]+)/" },
    to: { path: "^src/features/", pathNot: "^src/features/$1/" },
  },
  {
    name: "no-react-in-core-or-models",
    from: { path: "^src/(core|models)/" },
    to: { path: "^node_modules/(@?react|@gorhom/|jotai/)" },
  },
  {
    name: "no-native-only-library-outside-platform",
    from: { pathNot: "^src/platform/" },
    to: { path: `^node_modules/(${NATIVE_ONLY_LIBRARIES.join("|")})/` },
  },
  {
    name: "no-tooling-in-app",
    from: { path: "^(src/|index\\.js$)" },
    to: { path: "^(dev|scripts|__tests__)/" },
  },
  {
    name: "no-dev-dependency-in-app",
    from: { path: "^(src/|index\\.js$)" },
    to: { dependencyTypes: ["npm-dev"], dependencyTypesNot: ["type-only"] },
  },
];

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
      mainFields: ["module", "main"],
    },
  },
};
