import type { ReactElement, ReactNode } from "react";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { FlexibleSquare } from "../../../components/FlexibleSquare";

/** Shorter screens need all their height for the step's controls. */
const MIN_SCREEN_HEIGHT = 640;

export function StepIllustration({
  renderContent,
}: {
  renderContent: (size: number) => ReactNode;
}): ReactElement | null {
  const { height } = useSafeAreaFrame();
  return height < MIN_SCREEN_HEIGHT ? null : (
    <FlexibleSquare minSize={96} maxSize={210} renderContent={renderContent} />
  );
}
