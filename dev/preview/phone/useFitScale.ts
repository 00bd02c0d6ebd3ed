import { useSyncExternalStore } from "react";

const WINDOW_MARGIN = 16;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener("resize", listener);
  return () => window.removeEventListener("resize", listener);
}

/** Returns the scale, at most 1, at which `width` × `height` fits the browser window. */
export function useFitScale(width: number, height: number): number {
  return useSyncExternalStore(subscribeToResize, () =>
    Math.min(
      1,
      (window.innerWidth - 2 * WINDOW_MARGIN) / width,
      (window.innerHeight - 2 * WINDOW_MARGIN) / height,
    ),
  );
}
