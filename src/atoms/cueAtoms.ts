import { atom } from "jotai";

import { pauseCues, resumeCues } from "../core/pause/changePause";
import {
  computePauseEndMs,
  type PauseDuration,
} from "../core/pause/computePauseEndMs";
import { getCueRules } from "../core/scheduling/getCueRules";
import { timeZoneAtom } from "./deviceAtoms";
import {
  calendarIdsAtom,
  calendarSyncAtom,
  changeRecordsAtom,
  hourMaskAtom,
  intervalMinAtom,
  meetingBlocksAtom,
  pauseStateAtom,
  quietRulesAtom,
} from "./recordAtoms";
import { servicesAtom } from "./runtimeAtoms";

export const cueRulesAtom = atom((get) =>
  getCueRules(
    {
      settings: {
        intervalMin: get(intervalMinAtom),
        calendarSync: get(calendarSyncAtom),
        calendarIds: get(calendarIdsAtom),
      },
      hourMask: get(hourMaskAtom),
      quietRules: get(quietRulesAtom),
      pauseState: get(pauseStateAtom),
      meetingBlocks: get(meetingBlocksAtom),
    },
    get(timeZoneAtom),
  ),
);

/** A `duration` of `null` pauses until the user resumes. */
export const pauseCuesAtom = atom(
  null,
  (get, set, duration: PauseDuration | null): void => {
    const nowMs = get(servicesAtom).clock.getNowMs();
    const untilMs =
      duration === null
        ? null
        : computePauseEndMs(duration, nowMs, get(timeZoneAtom));
    set(changeRecordsAtom, (records) => pauseCues(records, nowMs, untilMs));
  },
);

export const resumeCuesAtom = atom(null, (get, set): void => {
  const nowMs = get(servicesAtom).clock.getNowMs();
  set(changeRecordsAtom, (records) => resumeCues(records, nowMs));
});
