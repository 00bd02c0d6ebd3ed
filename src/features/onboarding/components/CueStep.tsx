import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  previewSoundAtom,
  previewVibrationAtom,
} from "../../../atoms/previewAtoms";
import { changeSettingsAtom, settingsAtom } from "../../../atoms/recordAtoms";
import { ListCard } from "../../../components/Card";
import { ChoiceRow } from "../../../components/ChoiceRow";
import { CUE_TYPE_ICONS } from "../../../components/cueTypeIcons";
import { HaloIcon } from "../../../components/HaloIcon";
import { Heading } from "../../../components/Heading";
import { PRO_FEATURES } from "../../../core/entitlement/isLocked";
import { useSelectionOutline } from "../../../hooks/useSelectionOutline";
import { useStopPreviewOnLeave } from "../../../hooks/useStopPreviewOnLeave";
import { getSelectedSound } from "../../../models/getSelectedSound";
import { CUE_TYPES, type CueType } from "../../../models/Settings";
import { StepIllustration } from "./StepIllustration";

function CueTypeOption({ cueType }: { cueType: CueType }): ReactElement {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const previewSound = useSetAtom(previewSoundAtom);
  const previewVibration = useSetAtom(previewVibrationAtom);
  const isSelected = settings.cueType === cueType;
  const outline = useSelectionOutline(isSelected);
  const sound = getSelectedSound({ ...settings, cueType });

  function selectCueType(): void {
    changeSettings({ cueType });
    if (sound === null) {
      previewVibration();
    } else {
      void previewSound(sound);
    }
  }

  return (
    <ListCard style={outline}>
      <ChoiceRow
        icon={CUE_TYPE_ICONS[cueType]}
        title={t(`cueTypes.${cueType}.name`)}
        description={t(`cueTypes.${cueType}.description`)}
        tier={(sound ?? PRO_FEATURES.vibration).tier}
        isSelected={isSelected}
        onSelect={selectCueType}
      />
    </ListCard>
  );
}

export function CueStep(): ReactElement {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  useStopPreviewOnLeave();

  return (
    <>
      <StepIllustration
        renderContent={(size) => (
          <HaloIcon name={CUE_TYPE_ICONS[settings.cueType]} size={size} />
        )}
      />
      <Heading
        title={t("onboarding.cue.title")}
        subtitle={t("onboarding.cue.subtitle")}
      />
      {CUE_TYPES.map((cueType) => (
        <CueTypeOption key={cueType} cueType={cueType} />
      ))}
    </>
  );
}
