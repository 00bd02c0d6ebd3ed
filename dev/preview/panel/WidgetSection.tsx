import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import { useClockTime } from "../useClockTime";
import { useStore } from "../useStore";
import { Section } from "./controls";

const BUTTON_ICON_PATHS = {
  pause: "M6 5h4v14H6zM14 5h4v14h-4z",
  resume: "M8 5v14l11-7z",
};

export function WidgetSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  return (
    <Section title="Widget">
      <div className="widget-wallpaper">
        <HomeScreenWidget services={services} />
      </div>
    </Section>
  );
}

function HomeScreenWidget({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { clock, widget } = services;
  const { snapshot } = useStore(widget);
  // The current entry depends on the time.
  useClockTime(clock);
  const entry = widget.getCurrentEntry();
  if (snapshot === null || entry === null) {
    return <p>The app has written no snapshot.</p>;
  }

  const { gradientStart, bg, text, textMuted, accent, onAccent } =
    snapshot.colors;
  return (
    <div
      className="widget"
      style={{
        background: `linear-gradient(${gradientStart}, ${bg})`,
        color: text,
      }}
    >
      <button
        className="widget-body"
        aria-label={entry.accessibilityLabel}
        onClick={widget.pressBody}
      >
        <strong style={{ color: accent }}>{entry.stateLabel}</strong>
        <span style={{ color: textMuted }}>{entry.caption}</span>
        {entry.timeText !== "" && (
          <span className="widget-time">
            {entry.timeText} <small>{entry.dayPeriodText}</small>
          </span>
        )}
      </button>
      {entry.button && (
        <button
          className="widget-button"
          style={{ background: accent, color: onAccent }}
          onClick={widget.pressButton}
        >
          <svg viewBox="0 0 24 24" width="18" fill="currentColor" aria-hidden>
            <path d={BUTTON_ICON_PATHS[entry.button.action]} />
          </svg>
          {entry.button.label}
        </button>
      )}
    </div>
  );
}
