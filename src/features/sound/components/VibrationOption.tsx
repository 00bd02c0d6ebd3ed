import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { previewVibrationAtom } from "../../../atoms/previewAtoms";
import { changeSettingsAtom, cueTypeAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/Card";
import { HaloIcon } from "../../../components/HaloIcon";
import { PRO_FEATURES } from "../../../core/entitlement/isLocked";
import { spacing } from "../../../theme/metrics";
import { PreviewRow } from "./PreviewRow";

export function VibrationOption(): ReactElement {
  const { t } = useTranslation();
  const cueType = useAtomValue(cueTypeAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const previewVibration = useSetAtom(previewVibrationAtom);

  return (
    <>
      <ListCard>
        <PreviewRow
          title={t("sound.vibrationName")}
          description={t("sound.vibrationDescription")}
          tier={PRO_FEATURES.vibration.tier}
          isSelected={cueType === "haptic"}
          isPlaying={false}
          onSelect={() => changeSettings({ cueType: "haptic" })}
          onPreviewPress={previewVibration}
        />
      </ListCard>
      <HaloIcon name="vibrate" size={200} />
      <AppText variant="bodyLarge" tone="muted" isCentered style={styles.note}>
        {t("sound.vibrationNote")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.base },
});
