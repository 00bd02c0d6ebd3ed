import type {
  AppServices,
  PlatformName,
} from "../../src/core/services/AppServices";
import type { AudioFiles } from "../../src/core/services/AudioFiles";
import type { AudioOutput } from "./AudioOutput";
import {
  type AudioFilesState,
  createFakeAudioFiles,
  type FakeAudioFiles,
} from "./FakeAudioFiles";
import {
  type AudioPlayerState,
  createFakeAudioPlayer,
  type FakeAudioPlayer,
} from "./FakeAudioPlayer";
import {
  type BillingState,
  createFakeBilling,
  type FakeBilling,
} from "./FakeBilling";
import {
  type CalendarState,
  createFakeCalendar,
  type FakeCalendar,
} from "./FakeCalendar";
import { type ClockState, createFakeClock, type FakeClock } from "./FakeClock";
import { createFakeErrorLog, type FakeErrorLog } from "./FakeErrorLog";
import { createFakeHaptics, type FakeHaptics } from "./FakeHaptics";
import {
  createFakeLifecycle,
  type FakeLifecycle,
  type LifecycleState,
} from "./FakeLifecycle";
import {
  createFakeNotifications,
  type FakeNotifications,
} from "./FakeNotifications";
import {
  createFakeStorage,
  type FakeStorage,
  type StorageState,
} from "./FakeStorage";
import {
  createFakeSystemSettings,
  type FakeSystemSettings,
  type SystemSettingsState,
} from "./FakeSystemSettings";
import {
  createFakeWidget,
  type FakeWidget,
  type WidgetState,
} from "./FakeWidget";
import type { NotificationsState } from "./NotificationsState";

export interface FakeServices extends AppServices {
  audioFiles: FakeAudioFiles;
  audioPlayer: FakeAudioPlayer;
  billing: FakeBilling;
  calendar: FakeCalendar;
  clock: FakeClock;
  errorLog: FakeErrorLog;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  storage: FakeStorage;
  systemSettings: FakeSystemSettings;
  widget: FakeWidget;
}

/** Overrides of each fake's default state. */
export interface FakeStates {
  audioFiles?: Partial<AudioFilesState>;
  audioPlayer?: Partial<AudioPlayerState>;
  billing?: Partial<BillingState>;
  calendar?: Partial<CalendarState>;
  clock?: Partial<ClockState>;
  lifecycle?: Partial<LifecycleState>;
  notifications?: Partial<NotificationsState>;
  storage?: Partial<StorageState>;
  systemSettings?: Partial<SystemSettingsState>;
  widget?: Partial<WidgetState>;
}

export interface FakeServicesOptions extends FakeStates {
  /** Defaults to "android". */
  platformName?: PlatformName;
  /** Defaults to a silent playback that ends at once. */
  playAudio?: AudioOutput;
  /** Defaults to a reader that rejects. */
  readVoiceSegment?: AudioFiles["readVoiceSegment"];
}

export function createFakeServices({
  platformName = "android",
  playAudio = async () => {},
  readVoiceSegment = rejectSegmentRead,
  ...states
}: FakeServicesOptions = {}): FakeServices {
  const audioFiles = createFakeAudioFiles(readVoiceSegment, states.audioFiles);
  const clock = createFakeClock(states.clock);
  const errorLog = createFakeErrorLog();
  const lifecycle = createFakeLifecycle(states.lifecycle);
  const baseServices = { platformName, audioFiles, clock, errorLog, lifecycle };
  const notifications = createFakeNotifications(
    { ...baseServices, playAudio },
    states.notifications,
  );
  return {
    ...baseServices,
    audioPlayer: createFakeAudioPlayer(
      audioFiles,
      playAudio,
      states.audioPlayer,
    ),
    billing: createFakeBilling(clock, states.billing),
    calendar: createFakeCalendar(states.calendar),
    haptics: createFakeHaptics(),
    notifications,
    storage: createFakeStorage(states.storage),
    systemSettings: createFakeSystemSettings(states.systemSettings),
    widget: createFakeWidget({ ...baseServices, notifications }, states.widget),
  };
}

async function rejectSegmentRead(segmentPath: string): Promise<never> {
  throw new Error(
    `Reading ${segmentPath} requires the readVoiceSegment option`,
  );
}
