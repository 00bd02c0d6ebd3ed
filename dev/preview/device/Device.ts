import type { PlatformName } from "../../../src/core/services/AppServices";
import {
  createFakeServices,
  type FakeServices,
} from "../../fakes/createFakeServices";
import { createStore, type Store } from "../../fakes/Store";
import { playAudio, readVoiceSegment } from "./browserAudio";
import { deleteClips, loadClips, saveClipsOnChange } from "./clipCache";
import { DEFAULT_DISPLAY_STATE, type DisplayState } from "./Display";
import { SAVED_DEVICE_KEY, type SavedDevice } from "./SavedDevice";

/** A phone's storage answers in a later task, so a press is drawn before its rebuild runs. */
const STORAGE_DELAY_MS = 20;

/** The simulated phone. Its state persists across page loads. */
export interface Device {
  services: FakeServices;
  display: Store<DisplayState>;
  /** Reloads the page, which restarts the app's process. */
  restart(platformName: PlatformName): void;
  /** Deletes all saved state and reloads the page. */
  erase(): Promise<void>;
}

export async function loadDevice(): Promise<Device> {
  const savedJson = localStorage.getItem(SAVED_DEVICE_KEY);
  const { display: savedDisplay, ...options }: SavedDevice =
    savedJson === null ? createNewDevice() : JSON.parse(savedJson);
  const display = createStore(DEFAULT_DISPLAY_STATE, savedDisplay);
  const services = createFakeServices({
    ...options,
    audioFiles: { ...options.audioFiles, clips: await loadClips() },
    storage: { delayMs: STORAGE_DELAY_MS, ...options.storage },
    playAudio,
    readVoiceSegment,
  });
  await saveClipsOnChange(services);

  function saveDevice(platformName: PlatformName): void {
    const saved: SavedDevice = {
      ...getSavedStates(services),
      platformName,
      display: display.getState(),
    };
    localStorage.setItem(SAVED_DEVICE_KEY, JSON.stringify(saved));
  }

  const savingController = new AbortController();
  window.addEventListener("pagehide", () => saveDevice(services.platformName), {
    signal: savingController.signal,
  });

  services.notifications.skipTriggersUntil(services.clock.getNowMs());
  services.notifications.startDeliveryTimer();

  return {
    services,
    display,
    restart(platformName) {
      savingController.abort();
      saveDevice(platformName);
      location.reload();
    },
    async erase() {
      savingController.abort();
      localStorage.removeItem(SAVED_DEVICE_KEY);
      await deleteClips();
      location.reload();
    },
  };
}

/** A phone with the browser's regional settings, before the app's first launch. */
function createNewDevice(): SavedDevice {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  return {
    clock: {
      timeZone,
      uses24HourClock: !hour12,
      languageCodes: [new Intl.Locale(navigator.language).language],
    },
    notifications: { permission: "undetermined" },
  };
}

/** Omits the logs, which cover one page load, and the clips. */
function getSavedStates(services: FakeServices): SavedDevice {
  return {
    audioFiles: { ...services.audioFiles.getState(), clips: {} },
    audioPlayer: { fault: services.audioPlayer.getState().fault },
    billing: services.billing.getState(),
    calendar: services.calendar.getState(),
    clock: services.clock.getState(),
    notifications: { ...services.notifications.getState(), deliveries: [] },
    storage: services.storage.getState(),
    widget: services.widget.getState(),
  };
}
