import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  playingSoundIdAtom,
  previewSoundAtom,
  stopPreviewAtom,
} from "../../../atoms/previewAtoms";
import { changeSettingsAtom, settingsAtom } from "../../../atoms/recordAtoms";
import { servicesAtom } from "../../../atoms/runtimeAtoms";
import { Badge } from "../../../components/Badge";
import { getSelectedSound } from "../../../models/getSelectedSound";
import { isNewSound } from "../../../models/isNewSound";
import type { Sound } from "../../../models/Sound";
import { PreviewRow } from "./PreviewRow";

export function SoundOption({ sound }: { sound: Sound }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAtomValue(servicesAtom);
  const settings = useAtomValue(settingsAtom);
  // Derived per row, so that a preview renders only the rows whose state changes.
  const isPlaying = useAtomValue(
    useMemo(
      () => atom((get) => get(playingSoundIdAtom) === sound.id),
      [sound.id],
    ),
  );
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
      isSelected={getSelectedSound(settings)?.id === sound.id}
      isPlaying={isPlaying}
      onSelect={selectSound}
      onPreviewPress={isPlaying ? stopPreview : () => previewSound(sound)}
    />
  );
}
