import type { AppRecords } from "../../models/AppRecords";
import type { CueRules } from "../../models/CueRules";

type RuleRecords = Pick<
  AppRecords,
  "settings" | "hourMask" | "quietRules" | "pauseState" | "meetingBlocks"
>;

export function getCueRules(
  { settings, hourMask, quietRules, pauseState, meetingBlocks }: RuleRecords,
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
