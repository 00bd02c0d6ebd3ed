import * as v from "valibot";

import { type Entitlement, entitlementSchema } from "./Entitlement";
import { type HourMask, hourMaskSchema } from "./HourMask";
import type { Language } from "./Language";
import { type MeetingBlock, meetingBlocksSchema } from "./MeetingBlock";
import { type Notices, noticesSchema } from "./Notices";
import {
  type PauseLogEntry,
  pauseLogSchema,
  type PauseRevision,
  pauseRevisionSchema,
  type PauseState,
  pauseStateSchema,
} from "./Pause";
import { type QuietRule, quietRulesSchema } from "./QuietRule";
import { type ScheduledCue, scheduledCuesSchema } from "./ScheduledCue";
import { createListSchema } from "./schemaHelpers";
import { createSettingsSchema, type Settings } from "./Settings";

/** Everything that the app stores. */
export interface AppRecords {
  settings: Settings;
  hourMask: HourMask;
  quietRules: QuietRule[];
  pauseState: PauseState;
  pauseRevision: PauseRevision;
  pauseLog: PauseLogEntry[];
  meetingBlocks: MeetingBlock[];
  entitlement: Entitlement;
  dismissedSuggestionIds: string[];
  scheduledCues: ScheduledCue[];
  notices: Notices;
  /** Android reports "never requested" and "denied" as the same status. */
  hasRequestedNotifications: boolean;
}

export type RecordName = keyof AppRecords;

/** Validates `stored`, replacing each missing or invalid field with its default. */
export function parseRecords(
  stored: Partial<Record<RecordName, unknown>>,
  defaultLanguage: Language,
): AppRecords {
  return {
    settings: v.parse(createSettingsSchema(defaultLanguage), stored.settings),
    hourMask: v.parse(hourMaskSchema, stored.hourMask),
    quietRules: v.parse(quietRulesSchema, stored.quietRules),
    pauseState: v.parse(pauseStateSchema, stored.pauseState),
    pauseRevision: v.parse(pauseRevisionSchema, stored.pauseRevision),
    pauseLog: v.parse(pauseLogSchema, stored.pauseLog),
    meetingBlocks: v.parse(meetingBlocksSchema, stored.meetingBlocks),
    entitlement: v.parse(entitlementSchema, stored.entitlement),
    dismissedSuggestionIds: v.parse(
      createListSchema(v.string()),
      stored.dismissedSuggestionIds,
    ),
    scheduledCues: v.parse(scheduledCuesSchema, stored.scheduledCues),
    notices: v.parse(noticesSchema, stored.notices),
    hasRequestedNotifications: stored.hasRequestedNotifications === true,
  };
}

export function createDefaultRecords(language: Language): AppRecords {
  return parseRecords({}, language);
}

export function changeSettings(
  records: AppRecords,
  changes: Partial<Settings>,
): AppRecords {
  return { ...records, settings: { ...records.settings, ...changes } };
}

export function changeNotices(
  records: AppRecords,
  changes: Partial<Notices>,
): AppRecords {
  return { ...records, notices: { ...records.notices, ...changes } };
}
