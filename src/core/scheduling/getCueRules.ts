import type { AppRecords } from "../../models/AppRecords";
import type { CueRules } from "../../models/CueRules";
import type { Settings } from "../../models/Settings";

interface RuleRecords extends Pick<
  AppRecords,
  "hourMask" | "quietRules" | "pauseState" | "meetingBlocks"
> {
  settings: Pick<Settings, "intervalMin" | "calendarSync" | "calendarIds">;
}

export function getCueRules(
  { settings, hourMask, quietRules, pauseState, meetingBlocks }: RuleRecords,
  timeZone: string,
): CueRules {
  // After a failed calendar read, the cache can hold blocks of a deselected calendar.
  const selectedBlocks = meetingBlocks.filter(({ calendarId }) =>
    settings.calendarIds.includes(calendarId),
  );
  return {
    intervalMin: settings.intervalMin,
    hourMask,
    quietRules,
    pauseState,
    meetingBlocks: settings.calendarSync ? selectedBlocks : [],
    timeZone,
  };
}
