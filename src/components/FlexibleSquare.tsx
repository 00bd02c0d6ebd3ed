import { type ReactElement, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

interface FlexibleSquareProps {
  minSize: number;
  maxSize: number;
  renderContent: (size: number) => ReactNode;
}

/** Takes the spare height of a column and draws the largest square that fits. */
export function FlexibleSquare({
  minSize,
  maxSize,
  renderContent,
}: FlexibleSquareProps): ReactElement {
  const [size, setSize] = useState(minSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(
      Math.max(minSize, Math.floor(Math.min(layout.width, layout.height))),
    );
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.area, { minHeight: minSize, maxHeight: maxSize }]}
    >
      <View style={styles.content}>{renderContent(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  // Absolute, so that the content's size never feeds back into the layout.
  content: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
