import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChoiceRow } from "../../../components/ChoiceRow";
import { IconButton } from "../../../components/IconButton";
import { spacing } from "../../../theme/metrics";

interface PreviewRowProps extends ComponentProps<typeof ChoiceRow> {
  isPlaying: boolean;
  onPreviewPress: () => void;
}

/** A choice with a separate preview button, which also works while the choice is locked. */
export function PreviewRow({
  isPlaying,
  onPreviewPress,
  ...choiceProps
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        variant={isPlaying ? "filled" : "tonal"}
        icon={isPlaying ? "waveform" : "play"}
        label={t(isPlaying ? "sound.stopPreview" : "sound.preview", {
          name: choiceProps.title,
        })}
        onPress={onPreviewPress}
      />
      <ChoiceRow {...choiceProps} style={styles.choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.md },
  choice: { flex: 1, paddingLeft: spacing.md },
});
