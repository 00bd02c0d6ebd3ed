import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatterAtom } from "../../../atoms/deviceAtoms";
import { changeRecordsAtom, quietRulesAtom } from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { Clock } from "../../../components/clock/Clock";
import { Heading } from "../../../components/Heading";
import { IntervalPicker } from "../../../components/interval/IntervalPicker";
import { SwitchRow } from "../../../components/SwitchRow";
import { getPeriodText } from "../../../core/i18n/cueText";
import { useCueStatus } from "../../../hooks/useCueStatus";
import { useNowMs } from "../../../hooks/useNowMs";
import { NIGHT_PERIOD } from "../../../models/QuietRule";
import { StepIllustration } from "./StepIllustration";

export function RhythmStep(): ReactElement {
  const { t } = useTranslation();
  const formatter = useAtomValue(formatterAtom);
  const quietRules = useAtomValue(quietRulesAtom);
  const changeRecords = useSetAtom(changeRecordsAtom);
  const nowMs = useNowMs();
  const status = useCueStatus(nowMs);

  function setQuietAtNight(enabled: boolean): void {
    changeRecords((records) => ({
      ...records,
      quietRules: records.quietRules.map(({ id }) => ({
        id,
        enabled,
        ...NIGHT_PERIOD,
      })),
    }));
  }

  return (
    <>
      <StepIllustration
        renderContent={(size) => (
          <Clock
            clockStyle="minimal"
            size={size}
            minuteStartMs={nowMs}
            status={status}
          />
        )}
      />
      <Heading
        title={t("onboarding.rhythm.title")}
        subtitle={t("onboarding.rhythm.subtitle")}
      />
      <IntervalPicker />
      <ListCard>
        <SwitchRow
          icon="weather-night"
          title={t("onboarding.rhythm.quietAtNight")}
          description={t("time.range", getPeriodText(formatter, NIGHT_PERIOD))}
          isOn={quietRules.every(({ enabled }) => enabled)}
          onChange={setQuietAtNight}
        />
      </ListCard>
    </>
  );
}
