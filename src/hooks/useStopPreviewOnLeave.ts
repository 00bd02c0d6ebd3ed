import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { stopPreviewAtom } from "../atoms/previewAtoms";
import { useIsScreenActive } from "./useIsScreenActive";

/** Stops the preview when the caller unmounts, loses focus or moves to the background. */
export function useStopPreviewOnLeave(): void {
  const isActive = useIsScreenActive();
  const stopPreview = useSetAtom(stopPreviewAtom);
  useEffect(
    () => (isActive ? stopPreview : undefined),
    [isActive, stopPreview],
  );
}
