import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "../theme/appTheme";
import { FADE_DURATION_MS, radius, spacing } from "../theme/metrics";
import { withOpacity } from "../theme/withOpacity";
import { AppText } from "./AppText";
import { Overlay } from "./Overlay";

const CLOSED_INDEX = -1;

/** Replaces the library's handle, whose screen reader text is English only. */
function SheetHandle(): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.handleArea, { backgroundColor: palette.bg }]}>
      <View
        style={[
          styles.handle,
          { backgroundColor: withOpacity(palette.text, 0.25) },
        ]}
      />
    </View>
  );
}

interface SheetProps {
  title: string;
  /** Called after the closing animation; the caller then unmounts the sheet. */
  onClosed: () => void;
  renderContent: (closeSheet: () => void) => ReactNode;
}

export function Sheet({
  title,
  onClosed,
  renderContent,
}: SheetProps): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: FADE_DURATION_MS,
  });

  function closeSheet(): void {
    // close() never calls onClose for a sheet that is off screen: not yet open, or dragged fully down.
    if (animatedIndex.value === CLOSED_INDEX) {
      onClosed();
    } else {
      sheetRef.current?.close();
    }
  }

  return (
    <Overlay title={title} onDismiss={closeSheet}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfigs}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enableOverDrag={false}
        enablePanDownToClose
        topInset={insets.top + spacing.lg}
        onClose={onClosed}
      >
        <BottomSheetScrollView style={{ backgroundColor: palette.bg }}>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.base },
            ]}
          >
            <AppText role="heading" variant="headlineSmall">
              {title}
            </AppText>
            {renderContent(closeSheet)}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  handleArea: {
    alignItems: "center",
    padding: spacing.md,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  handle: { width: 40, height: 4, borderRadius: 2 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
