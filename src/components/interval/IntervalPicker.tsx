import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { changeSettingsAtom, intervalMinAtom } from "../../atoms/recordAtoms";
import { formatDuration } from "../../core/i18n/durationText";
import { SegmentedControl } from "../SegmentedControl";
import { CustomInterval } from "./CustomInterval";
import { UpcomingCues } from "./UpcomingCues";

const PRESET_INTERVALS_MIN = [15, 30, 60];

export function IntervalPicker({
  isOnCard = false,
}: {
  isOnCard?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const intervalMin = useAtomValue(intervalMinAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  // State, so that stepping through 15, 30 or 60 does not close the stepper.
  const [isCustom, setIsCustom] = useState(
    !PRESET_INTERVALS_MIN.includes(intervalMin),
  );

  function selectSegment(value: number | "custom"): void {
    setIsCustom(value === "custom");
    if (value !== "custom") {
      changeSettings({ intervalMin: value });
    }
  }

  return (
    <>
      <SegmentedControl<number | "custom">
        role="radio"
        segments={[
          ...PRESET_INTERVALS_MIN.map((value) => ({
            value,
            label: formatDuration(t, value),
          })),
          { value: "custom", label: t("interval.custom") },
        ]}
        selectedValue={isCustom ? "custom" : intervalMin}
        isOnCard={isOnCard}
        onSelect={selectSegment}
      />
      {isCustom && (
        <CustomInterval
          intervalMin={intervalMin}
          onChange={(value) => changeSettings({ intervalMin: value })}
        />
      )}
      <UpcomingCues />
    </>
  );
}
