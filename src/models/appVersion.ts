/** Equals the version in package.json, which is not imported so that it stays out of the bundle. */
export const APP_VERSION = "1.0.0";
