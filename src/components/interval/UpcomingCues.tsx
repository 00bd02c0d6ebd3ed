import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { cueRulesAtom } from "../../atoms/cueAtoms";
import { formatterAtom } from "../../atoms/deviceAtoms";
import { listNextCueTimes } from "../../core/cues/listNextCueTimes";
import { requiresWeekday } from "../../core/i18n/cueText";
import { useNowMs } from "../../hooks/useNowMs";
import { NOT_PAUSED } from "../../models/Pause";
import { AppText } from "../AppText";

/** Indexed by the number of cues. */
const TEXT_KEYS = [
  "interval.noCues",
  "interval.nextCue",
  "interval.nextTwoCues",
  "interval.nextThreeCues",
] as const;

export function UpcomingCues(): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useAtomValue(formatterAtom);
  const rules = useAtomValue(cueRulesAtom);
  const nowMs = useNowMs();

  // A pause without an end would hide the effect of every setting.
  const pauseState =
    rules.pauseState.until === null ? NOT_PAUSED : rules.pauseState;
  const times = listNextCueTimes(
    { ...rules, pauseState },
    nowMs,
    TEXT_KEYS.length - 1,
  ).map((cueMs) =>
    requiresWeekday(cueMs, nowMs)
      ? `${formatWeekday(cueMs)} ${formatTime(cueMs)}`
      : formatTime(cueMs),
  );
  const [first, second, third] = times;

  return (
    <AppText
      accessibilityLiveRegion="polite"
      tone={times.length === 0 ? "error" : "muted"}
      isCentered
    >
      {t(TEXT_KEYS[times.length] ?? "interval.nextThreeCues", {
        first,
        second,
        third,
      })}
    </AppText>
  );
}
