import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  playingSoundIdAtom,
  previewSoundAtom,
  stopPreviewAtom,
} from "../../../atoms/previewAtoms";
import {
  changeSettingsAtom,
  selectedSoundIdAtom,
} from "../../../atoms/recordAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { Badge } from "../../../components/Badge";
import { useAtomEquals } from "../../../hooks/useAtomEquals";
import { isNewSound } from "../../../models/isNewSound";
import type { Sound } from "../../../models/Sound";
import { PreviewRow } from "./PreviewRow";

export const SoundOption = memo(function SoundOptionContent({
  sound,
}: {
  sound: Sound;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAtomValue(servicesAtom);
  const isSelected = useAtomEquals(selectedSoundIdAtom, sound.id);
  const isPlaying = useAtomEquals(playingSoundIdAtom, sound.id);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const previewSound = useSetAtom(previewSoundAtom);
  const stopPreview = useSetAtom(stopPreviewAtom);

  function selectSound(): void {
    changeSettings(
      sound.kind === "chime"
        ? { cueType: "chime", chimeId: sound.id }
        : { cueType: "voice", voiceId: sound.id },
    );
  }

  return (
    <PreviewRow
      title={t(sound.nameKey)}
      description={t(`sounds.${sound.id}.description`)}
      trailing={
        isNewSound(sound, clock.getNowMs()) && <Badge text={t("sound.new")} />
      }
      tier={sound.tier}
      isSelected={isSelected}
      isPlaying={isPlaying}
      onSelect={selectSound}
      onPreviewPress={isPlaying ? stopPreview : () => previewSound(sound)}
    />
  );
});
