import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import { useStore } from "../useStore";
import { Section, TextList } from "./controls";
import { describeSound, formatDayAndTime } from "./panelText";

/** Each list is newest first. */
export function LogSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { timeZone } = useStore(services.clock);
  const { deliveries } = useStore(services.notifications);
  const { playedSources } = useStore(services.audioPlayer);
  const { playCount } = useStore(services.haptics);
  const { openedPages } = useStore(services.systemSettings);
  const { reports } = useStore(services.errorLog);

  const cues = deliveries.map(
    ({ trigger, sound }) =>
      `${formatDayAndTime(trigger.dueAtMs, timeZone)} · ${describeSound(sound)}`,
  );
  const errors = reports.map(
    ({ operation, error }) => `${operation}: ${String(error)}`,
  );

  return (
    <Section title="Log">
      <TextList label="Played cues" items={cues.reverse()} />
      <TextList
        label="Sound previews"
        items={playedSources.map(describeSound).reverse()}
      />
      <h3>
        Vibration previews <span>{playCount}</span>
      </h3>
      <TextList
        label="Opened system pages"
        items={[...openedPages].reverse()}
      />
      <TextList label="Reported errors" items={errors.reverse()} />
    </Section>
  );
}
