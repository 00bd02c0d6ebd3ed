import type { ReactElement, ReactNode } from "react";

import type { Device } from "../device/Device";
import { FRAMES } from "../device/Display";
import { useStore } from "../useStore";
import { AppWindow } from "./AppWindow";
import { StatusBar } from "./StatusBar";
import { useFitScale } from "./useFitScale";

const BEZEL_WIDTH = 12;
/** The top and bottom bezel of a phone without a home indicator. */
const TALL_BEZEL_HEIGHT = 56;

export function PhoneFrame({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactElement {
  const { clock, lifecycle, platformName } = device.services;
  const { frameSize, fontScale, isDark } = useStore(device.display);
  const { isInForeground } = useStore(lifecycle);
  const frame = FRAMES[frameSize];
  const isEdgeToEdge = frame.bottomInset > 0;
  const width = frame.width + 2 * BEZEL_WIDTH;
  const height =
    frame.height + 2 * (isEdgeToEdge ? BEZEL_WIDTH : TALL_BEZEL_HEIGHT);
  const scale = useFitScale(width, height);

  const layoutStyle = { width: width * scale, height: height * scale };
  const phoneStyle = {
    width,
    height,
    borderRadius: isEdgeToEdge ? frame.cornerRadius + BEZEL_WIDTH : 44,
    transform: `scale(${scale})`,
  };
  const screenStyle = {
    width: frame.width,
    height: frame.height,
    borderRadius: frame.cornerRadius,
  };

  return (
    <div className="phone-layout" style={layoutStyle}>
      <div className="phone" style={phoneStyle}>
        <main
          className="phone-screen"
          data-testid="phone-screen"
          data-dark={isDark || !isInForeground}
          data-edge-to-edge={isEdgeToEdge}
          data-platform={platformName}
          style={screenStyle}
        >
          <AppWindow frame={frame} fontScale={fontScale}>
            {children}
          </AppWindow>
          {!isInForeground && (
            <div className="launcher">
              <p>Emberbell is in the background.</p>
              <button
                onClick={() => lifecycle.setState({ isInForeground: true })}
              >
                Open Emberbell
              </button>
            </div>
          )}
          <StatusBar clock={clock} height={frame.topInset} />
          {isEdgeToEdge && <div className="home-indicator" />}
        </main>
      </div>
    </div>
  );
}
