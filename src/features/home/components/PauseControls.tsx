import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { pauseCuesAtom, resumeCuesAtom } from "../../../atoms/cueAtoms";
import { PillButton } from "../../../components/PillButton";
import { spacing } from "../../../theme/metrics";
import { PauseSheet } from "./PauseSheet";

interface PauseControlsProps {
  isPaused: boolean;
  nowMs: number;
}

export function PauseControls({
  isPaused,
  nowMs,
}: PauseControlsProps): ReactElement {
  const { t } = useTranslation();
  const pauseCues = useSetAtom(pauseCuesAtom);
  const resumeCues = useSetAtom(resumeCuesAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.controls}>
      <PillButton
        icon={isPaused ? "play" : "pause"}
        label={t(isPaused ? "actions.resume" : "actions.pause")}
        onPress={isPaused ? resumeCues : () => pauseCues(null)}
        style={styles.primary}
      />
      {!isPaused && (
        <PillButton
          variant="tonal"
          label={t("home.pauseFor")}
          onPress={() => setIsSheetOpen(true)}
          style={styles.secondary}
        />
      )}
      {isSheetOpen && (
        <PauseSheet nowMs={nowMs} onClosed={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  primary: { flexGrow: 4 },
  secondary: { flexGrow: 1 },
});
