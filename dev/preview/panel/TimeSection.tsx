import { TZDate } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { type ReactElement, useMemo } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import type { FakeClock } from "../../fakes/FakeClock";
import { setDeviceTime } from "../device/deviceActions";
import { useClockTime } from "../useClockTime";
import { useStore } from "../useStore";
import {
  CheckboxField,
  DateTimeForm,
  type Options,
  Section,
  SelectField,
} from "./controls";

const TIME_ZONES = [
  "America/Los_Angeles",
  "America/New_York",
  "UTC",
  "Europe/London",
  "Europe/Berlin",
  "Asia/Kolkata",
  "Asia/Tokyo",
  "Australia/Lord_Howe",
];

/** Leaves time to watch the arc run out before the cue. */
const CUE_LEAD_MS = 2000;

export function TimeSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { clock, lifecycle, notifications } = services;
  const { offsetMs, timeZone, uses24HourClock } = useStore(clock);
  const [nextTrigger] = useStore(notifications).triggers;
  // Memoized so that a re-render does not discard what is being typed.
  const initialDate = useMemo(
    () => new TZDate(Date.now() + offsetMs, timeZone),
    [offsetMs, timeZone],
  );
  const zoneOptions: Options<string> = [
    ...new Set([...TIME_ZONES, timeZone]),
  ].map((zone) => [zone, zone]);

  async function setTimeZone(value: string): Promise<void> {
    clock.setState({ timeZone: value });
    await lifecycle.emitSystemEvent("timeZoneChanged");
  }

  async function setUses24HourClock(value: boolean): Promise<void> {
    clock.setState({ uses24HourClock: value });
    await lifecycle.emitSystemEvent("timeChanged");
  }

  const advanceTime = (durationMs: number): Promise<void> =>
    setDeviceTime(services, clock.getNowMs() + durationMs);

  return (
    <Section title="Time">
      <CurrentTime clock={clock} />
      <button
        className="primary"
        disabled={nextTrigger === undefined}
        onClick={() =>
          nextTrigger &&
          setDeviceTime(services, nextTrigger.dueAtMs - CUE_LEAD_MS)
        }
      >
        Advance to next cue
      </button>
      <div className="actions">
        <button onClick={() => advanceTime(millisecondsInHour)}>+1 hour</button>
        <button onClick={() => advanceTime(millisecondsInDay)}>+1 day</button>
        <button onClick={() => setDeviceTime(services, Date.now())}>
          Real time
        </button>
      </div>
      <DateTimeForm
        label="Date and time"
        initialDate={initialDate}
        submitLabel="Set"
        onSubmit={(timeMs) => setDeviceTime(services, timeMs)}
      />
      <SelectField
        label="Time zone"
        value={timeZone}
        options={zoneOptions}
        onChange={setTimeZone}
      />
      <CheckboxField
        label="24-hour clock"
        value={uses24HourClock}
        onChange={setUses24HourClock}
      />
    </Section>
  );
}

function CurrentTime({ clock }: { clock: FakeClock }): ReactElement {
  return (
    <p className="current-time">
      {format(useClockTime(clock), "EEE d MMM, HH:mm:ss")}
    </p>
  );
}
