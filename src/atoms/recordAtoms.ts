import { type Atom, atom } from "jotai";

import type { RecordsUpdater } from "../core/storage/createRecordStore";
import {
  type AppRecords,
  changeNotices,
  changeSettings,
  createDefaultRecords,
  type RecordName,
} from "../models/AppRecords";
import { getSelectedSound } from "../models/getSelectedSound";
import type { Notices } from "../models/Notices";
import type { Settings } from "../models/Settings";
import { createMirrorAtom, runtimeAtom } from "./runtimeAtoms";

const loadedRecordsAtom = createMirrorAtom(
  ({ recordStore }) => recordStore.records,
);

/** Styles the retry screen while the stored records are unavailable. Never saved. */
const DEFAULT_RECORDS = createDefaultRecords("en");

function createRecordAtom<Name extends RecordName>(
  name: Name,
): Atom<AppRecords[Name]> {
  return atom((get) => (get(loadedRecordsAtom) ?? DEFAULT_RECORDS)[name]);
}

/** Changes only with its own setting, so that its readers skip the other changes. */
function createSettingAtom<Name extends keyof Settings>(
  name: Name,
): Atom<Settings[Name]> {
  return atom((get) => get(settingsAtom)[name]);
}

export const areRecordsLoadedAtom = atom(
  (get) => get(loadedRecordsAtom) !== null,
);
export const storageFailureAtom = createMirrorAtom(
  ({ recordStore }) => recordStore.failure,
);

export const settingsAtom = createRecordAtom("settings");
export const hourMaskAtom = createRecordAtom("hourMask");
export const quietRulesAtom = createRecordAtom("quietRules");
export const pauseStateAtom = createRecordAtom("pauseState");
export const pauseLogAtom = createRecordAtom("pauseLog");
export const meetingBlocksAtom = createRecordAtom("meetingBlocks");
export const dismissedSuggestionIdsAtom = createRecordAtom(
  "dismissedSuggestionIds",
);
export const noticesAtom = createRecordAtom("notices");
export const hasRequestedNotificationsAtom = createRecordAtom(
  "hasRequestedNotifications",
);
const entitlementAtom = createRecordAtom("entitlement");

export const isOnboardedAtom = createSettingAtom("onboarded");
export const intervalMinAtom = createSettingAtom("intervalMin");
export const cueTypeAtom = createSettingAtom("cueType");
export const themeIdAtom = createSettingAtom("themeId");
export const clockStyleAtom = createSettingAtom("clockStyle");
export const languageAtom = createSettingAtom("language");
export const countdownNotifAtom = createSettingAtom("countdownNotif");
export const calendarSyncAtom = createSettingAtom("calendarSync");
export const calendarIdsAtom = createSettingAtom("calendarIds");
export const selectedSoundIdAtom = atom(
  (get) => getSelectedSound(get(settingsAtom))?.id ?? null,
);
export const isProAtom = atom((get) => get(entitlementAtom).pro);

export const changeRecordsAtom = atom(
  null,
  (get, _set, updater: RecordsUpdater): void => {
    void get(runtimeAtom).changeRecords(updater);
  },
);

export const changeSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<Settings>): void =>
    set(changeRecordsAtom, (records) => changeSettings(records, changes)),
);

export const dismissNoticeAtom = atom(
  null,
  (_get, set, name: keyof Notices): void =>
    set(changeRecordsAtom, (records) =>
      changeNotices(records, { [name]: null }),
    ),
);
