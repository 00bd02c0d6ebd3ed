import type { PlatformName } from "../../../src/core/services/AppServices";
import type { FakeServices, FakeStates } from "../../fakes/createFakeServices";
import type { DisplayState } from "./Display";

declare global {
  interface Window {
    /** For end-to-end tests and the browser console. */
    fakeServices: FakeServices;
  }
}

export const SAVED_DEVICE_KEY = "emberbell-preview";

/** The JSON document in localStorage from which the preview starts. */
export interface SavedDevice extends FakeStates {
  platformName?: PlatformName;
  display?: Partial<DisplayState>;
}
