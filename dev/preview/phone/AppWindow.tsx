import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import type { Frame } from "../device/Display";
import { FontScaleContext } from "../standIns/fontScaling";
import { AppElementContext } from "./SystemDialog";

interface AppWindowProps {
  frame: Frame;
  fontScale: number;
  children: ReactNode;
}

/** Supplies the window metrics that the OS provides on a phone. */
export function AppWindow({
  frame,
  fontScale,
  children,
}: AppWindowProps): ReactElement {
  const [appElement, setAppElement] = useState<HTMLElement | null>(null);
  const { rect, insets } = useMemo(
    () => ({
      rect: { x: 0, y: 0, width: frame.width, height: frame.height },
      insets: {
        top: frame.topInset,
        bottom: frame.bottomInset,
        left: 0,
        right: 0,
      },
    }),
    [frame],
  );
  return (
    <div className="app-window" ref={setAppElement}>
      <AppElementContext value={appElement}>
        <SafeAreaFrameContext value={rect}>
          <SafeAreaInsetsContext value={insets}>
            <FontScaleContext value={fontScale}>{children}</FontScaleContext>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </AppElementContext>
    </div>
  );
}
