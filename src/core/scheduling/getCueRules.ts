import type { AppRecords } from "../../models/AppRecords";
import type { CueRules } from "../../models/CueRules";

export function getCueRules(
  { settings, hourMask, quietRules, pauseState, meetingBlocks }: AppRecords,
  timeZone: string,
): CueRules {
  return {
    intervalMin: settings.intervalMin,
    hourMask,
    quietRules,
    pauseState,
    meetingBlocks: settings.calendarSync ? meetingBlocks : [],
    timeZone,
  };
}
