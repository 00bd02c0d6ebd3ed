import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/appTheme";
import { spacing } from "../theme/metrics";
import { ScreenBackground } from "./ScreenBackground";

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view while the content scrolls, except with large text, where it would cover too much. */
  footer?: ReactNode;
  hasTallGradient?: boolean;
  children: ReactNode;
}

/** The background, safe areas, margins and scrolling of every screen. */
export function Screen({
  header,
  footer,
  hasTallGradient = false,
  children,
}: ScreenProps): ReactElement {
  const { colors, isTextLarge } = useAppTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.base),
  };
  const isFooterFixed = footer !== undefined && !isTextLarge;

  return (
    <View style={styles.fill}>
      <ScreenBackground gradientHeight={hasTallGradient ? "66%" : 250} />
      <View
        style={[
          styles.column,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        <ScrollView
          alwaysBounceVertical={false}
          // Android drops throttled events, including the last one at offset 0.
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > 0)
          }
          style={[
            styles.scrollView,
            isScrolled && { borderTopColor: colors.outlineVariant },
          ]}
          contentContainerStyle={[
            styles.content,
            !isFooterFixed && bottomPadding,
          ]}
        >
          {children}
          {!isFooterFixed && footer}
        </ScrollView>
        {isFooterFixed && (
          <View style={[styles.footer, bottomPadding]}>{footer}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: 560, alignSelf: "center" },
  // The border marks the edge under which scrolled content disappears.
  scrollView: { borderTopWidth: 1, borderTopColor: "transparent" },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
