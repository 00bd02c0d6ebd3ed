import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { changeSettingsAtom, themeIdAtom } from "../../../atoms/recordAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useNativeComponents } from "../../../components/NativeComponentsContext";
import {
  type ControlProps,
  joinLabel,
  Touchable,
} from "../../../components/Touchable";
import { useAtomEquals } from "../../../hooks/useAtomEquals";
import { useProLock } from "../../../hooks/useProLock";
import { useSelectionOutline } from "../../../hooks/useSelectionOutline";
import type { Theme } from "../../../models/Theme";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";

function ThemeThumbnail({
  theme: { palette },
  isLocked,
}: {
  theme: Theme;
  isLocked: boolean;
}): ReactElement {
  const { Gradient } = useNativeComponents();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.thumbnail, { borderColor: colors.outlineVariant }]}>
      <Gradient
        topColor={palette.gradientStart}
        bottomColor={palette.bg}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Svg width={40} height={40} fill="none">
          <Circle
            cx={20}
            cy={20}
            r={16}
            stroke={palette.accent}
            strokeOpacity={0.2}
            strokeWidth={5}
          />
          <Path
            d="M 20 4 A 16 16 0 1 0 36 20"
            stroke={palette.arcEnd}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-outline" size={15} color={palette.text} />
        </View>
      )}
    </View>
  );
}

export function ThemeSwatch({ theme }: { theme: Theme }): ReactElement {
  const { t } = useTranslation();
  const { isTextLarge } = useAppTheme();
  const { isLocked, openUpgrade } = useProLock(theme);
  const isSelected = useAtomEquals(themeIdAtom, theme.id);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const outline = useSelectionOutline(isSelected);
  const name = t(`themes.${theme.id}`);
  const controlProps: ControlProps = isLocked
    ? { label: joinLabel(name, t("pro.locked")), onPress: openUpgrade }
    : {
        label: name,
        role: "radio",
        isSelected,
        onPress: () => changeSettings({ themeId: theme.id }),
      };

  return (
    <Touchable
      {...controlProps}
      style={[styles.swatch, isTextLarge && styles.largeSwatch]}
    >
      <View style={[styles.frame, outline]}>
        <ThemeThumbnail theme={theme} isLocked={isLocked} />
      </View>
      <AppText variant={isSelected ? "labelMedium" : "bodyMedium"} isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: "30%",
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.field,
  },
  largeSwatch: { flexBasis: 170 },
  frame: { padding: 2, borderRadius: radius.field + spacing.xs },
  thumbnail: {
    height: 74,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: "hidden",
  },
  lock: { position: "absolute", top: 6, right: 6 },
});
