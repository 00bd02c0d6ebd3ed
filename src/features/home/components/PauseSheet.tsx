import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";

import { pauseCuesAtom } from "../../../atoms/cueAtoms";
import { formatterAtom, timeZoneAtom } from "../../../atoms/deviceAtoms";
import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/Card";
import { PressableRow } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import {
  computePauseEndMs,
  PAUSE_DURATIONS,
} from "../../../core/pause/computePauseEndMs";

interface PauseSheetProps {
  nowMs: number;
  onClosed: () => void;
}

export function PauseSheet({ nowMs, onClosed }: PauseSheetProps): ReactElement {
  const { t, formatTime } = useAtomValue(formatterAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const pauseCues = useSetAtom(pauseCuesAtom);

  return (
    <Sheet
      title={t("home.pauseFor")}
      onClosed={onClosed}
      renderContent={(closeSheet) => (
        <ListCard>
          {PAUSE_DURATIONS.map((duration) => {
            const endText = t("home.pauseUntil", {
              time: formatTime(computePauseEndMs(duration, nowMs, timeZone)),
            });
            return (
              <PressableRow
                key={duration}
                title={t(`home.pauseDurations.${duration}`)}
                trailing={<AppText tone="muted">{endText}</AppText>}
                trailingLabel={endText}
                onPress={() => {
                  pauseCues(duration);
                  closeSheet();
                }}
              />
            );
          })}
        </ListCard>
      )}
    />
  );
}
