import { TZDate } from "@date-fns/tz";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { isWeekend } from "date-fns/isWeekend";
import { setHours } from "date-fns/setHours";
import { subDays } from "date-fns/subDays";
import { type ReactElement, useState, useSyncExternalStore } from "react";

import type { AppRuntime } from "../../../src/core/AppRuntime";
import type { Clock } from "../../../src/core/services/Clock";
import type { PauseLogEntry } from "../../../src/models/Pause";
import { type Options, Section, SelectField } from "./controls";

const HOUR_OPTIONS: Options<number> = [
  [9, "09:00"],
  [13, "13:00"],
  [16, "16:00"],
  [20, "20:00"],
];

export function SuggestionsSection({
  runtime,
}: {
  runtime: AppRuntime;
}): ReactElement {
  const [hour, setHour] = useState(13);
  const { subscribe, getValue } = runtime.recordStore.records;
  const pauseLog = useSyncExternalStore(subscribe, getValue)?.pauseLog;

  async function seedPauses(): Promise<void> {
    const pauses = createWeekdayPauses(runtime.services.clock, hour);
    await runtime.changeRecords((records) => ({
      ...records,
      pauseLog: [...records.pauseLog, ...pauses],
    }));
  }

  return (
    <Section title="Suggestions">
      <SelectField
        label="Pauses begin at"
        value={hour}
        options={HOUR_OPTIONS}
        onChange={setHour}
      />
      <button disabled={pauseLog === undefined} onClick={seedPauses}>
        Seed five days of pauses
      </button>
      <h3>
        Logged pauses <span>{pauseLog?.length}</span>
      </h3>
    </Section>
  );
}

/** One pause on each of the five weekdays before today. */
function createWeekdayPauses(clock: Clock, hour: number): PauseLogEntry[] {
  const now = new TZDate(clock.getNowMs(), clock.getTimeZone());
  return eachDayOfInterval({ start: subDays(now, 7), end: subDays(now, 1) })
    .filter((day) => !isWeekend(day))
    .map((day) => ({
      at: new Date(setHours(day, hour).getTime()).toISOString(),
      minutesPaused: 60,
    }));
}
