import type { AppRecords } from "../../models/AppRecords";
import type { CueRules } from "../../models/CueRules";
import { type PlannedTrigger, planTriggers } from "../cues/planTriggers";
import { createFormatter, type Formatter } from "../i18n/createFormatter";
import { memoizeTranslator } from "../i18n/memoizeTranslator";
import type { PlatformName } from "../services/AppServices";
import { getCueRules } from "./getCueRules";
import type { SchedulingContext } from "./SchedulingContext";

/** A consistent view of the records, the device and the plan at one instant. */
export interface Schedule {
  records: AppRecords;
  rules: CueRules;
  nowMs: number;
  formatter: Formatter;
  platformName: PlatformName;
  /** False before onboarding is finished and while notifications are not permitted. */
  isEnabled: boolean;
  isExact: boolean;
  plan: PlannedTrigger[];
  /** iOS: the last one-shot trigger's time, after which cues need a rebuild. Otherwise `null`. */
  planEndMs: number | null;
}

export function createSchedule({
  services,
  recordStore,
  i18n,
  deliveryStatus,
}: SchedulingContext): Schedule {
  const { clock, platformName } = services;
  const records = recordStore.getRecords();
  const { isPermitted, canScheduleExactly } = deliveryStatus.getValue();
  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  const rules = getCueRules(records, timeZone);

  // iOS runs no code when a cue is delivered, so it needs repeating triggers.
  // Those would sound during meetings that are not known yet.
  const isIos = platformName === "ios";
  const allowRepeats = isIos && !records.settings.calendarSync;
  const isEnabled = records.settings.onboarded && isPermitted;
  const plan = isEnabled ? planTriggers(rules, { nowMs, allowRepeats }) : [];
  const lastOneShot = plan.filter(({ repeatsDaily }) => !repeatsDaily).at(-1);

  return {
    records,
    rules,
    nowMs,
    formatter: createFormatter(
      memoizeTranslator(i18n.getFixedT(records.settings.language)),
      {
        timeZone,
        uses24HourClock: clock.uses24HourClock(),
      },
    ),
    platformName,
    isEnabled,
    isExact: canScheduleExactly,
    plan,
    planEndMs: isIos && lastOneShot ? lastOneShot.fireAtMs : null,
  };
}
