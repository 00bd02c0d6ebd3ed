import type { QuietRule } from "./QuietRule";

export interface Suggestion {
  /** `<rule id>-<hour>`, such as `weekday-13`. */
  id: string;
  /** The proposed one-hour quiet period. */
  rule: QuietRule;
  reasonKey: "suggestions.reason.weekday" | "suggestions.reason.weekend";
}
