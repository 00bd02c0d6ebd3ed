import { format } from "date-fns/format";
import type { ReactElement } from "react";

import type { FakeClock } from "../../fakes/FakeClock";
import { useClockTime } from "../useClockTime";

export function StatusBar({
  clock,
  height,
}: {
  clock: FakeClock;
  height: number;
}): ReactElement {
  const now = useClockTime(clock);
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      {/* Generated content keeps this time out of text queries for the app's own. */}
      <span
        data-time={format(now, clock.uses24HourClock() ? "HH:mm" : "h:mm")}
      />
      <svg viewBox="0 0 72 13" fill="currentColor">
        <path
          d="M1.5 11.5v-2M6 11.5V7M10.5 11.5v-7M15 11.5V2"
          stroke="currentColor"
          strokeWidth="3"
          strokeLinecap="round"
        />
        <path
          d="M24 4.8a10.5 10.5 0 0 1 14 0M26.8 8a6.3 6.3 0 0 1 8.4 0"
          fill="none"
          stroke="currentColor"
          strokeWidth="2"
          strokeLinecap="round"
        />
        <circle cx="31" cy="11" r="1.7" />
        <rect
          x="45.5"
          y="0.5"
          width="23"
          height="12"
          rx="3.8"
          fill="none"
          stroke="currentColor"
          opacity="0.45"
        />
        <rect x="47" y="2" width="20" height="9" rx="2.4" />
        <path d="M70 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.45" />
      </svg>
    </div>
  );
}
