import "intl-pluralrules";

import { AppRegistry } from "react-native";

import { name as appName } from "./app.json";
import { createAppRuntime } from "./src/app/createAppRuntime";
import { createNativeServices } from "./src/platform/createNativeServices";

// The runtime registers the background handlers, which must exist when this module finishes.
const runtime = createAppRuntime(createNativeServices());

AppRegistry.registerComponent(appName, () => {
  // Required on first display, so that a background launch evaluates no UI module.
  const {
    createRootComponent,
  } = require("./src/platform/components/createRootComponent");
  return createRootComponent(runtime);
});
