import type { ReactNode } from "react";

import { useValueAfterFrame } from "../hooks/useValueAfterFrame";

/** Mounts its children after the first frame, so that a screen starts to open at once. */
export function DeferredContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useValueAfterFrame(true, false) ? children : null;
}
