import type { ReactElement } from "react";

import type { Device } from "../device/Device";
import { FRAMES, type FrameSize } from "../device/Display";
import { pressBackButton } from "../standIns/backHandler";
import { useStore } from "../useStore";
import { CheckboxField, type Options, Section, SelectField } from "./controls";

const FRAME_OPTIONS: Options<FrameSize> = Object.entries(FRAMES).map(
  ([frameSize, { width, height }]) => [
    frameSize as FrameSize,
    `${width} × ${height}`,
  ],
);

export function PhoneSection({ device }: { device: Device }): ReactElement {
  const { display, restart, erase } = device;
  const { clock, lifecycle, platformName } = device.services;
  const { frameSize, fontScale } = useStore(display);
  const { isInForeground } = useStore(lifecycle);
  const { languageCodes } = useStore(clock);

  async function setLanguage(languageCode: string): Promise<void> {
    clock.setState({ languageCodes: [languageCode] });
    await lifecycle.emitSystemEvent("localeChanged");
  }

  return (
    <Section title="Phone">
      <SelectField
        label="Platform"
        value={platformName}
        options={[
          ["android", "Android"],
          ["ios", "iOS"],
        ]}
        onChange={restart}
      />
      <SelectField
        label="Frame size"
        value={frameSize}
        options={FRAME_OPTIONS}
        onChange={(value) => display.setState({ frameSize: value })}
      />
      <SelectField
        label="Text scale"
        value={fontScale}
        options={[
          [1, "100%"],
          [2, "200%"],
        ]}
        onChange={(value) => display.setState({ fontScale: value })}
      />
      <SelectField
        label="Phone language"
        value={languageCodes[0] ?? "en"}
        options={[
          ["en", "English"],
          ["es", "Spanish"],
          ["de", "German"],
          ["fr", "French"],
          ["ja", "Japanese"],
        ]}
        onChange={setLanguage}
      />
      <CheckboxField
        label="App in foreground"
        value={isInForeground}
        onChange={(value) => lifecycle.setState({ isInForeground: value })}
      />
      <div className="actions">
        {platformName === "android" && (
          <button disabled={!isInForeground} onClick={pressBackButton}>
            Android back
          </button>
        )}
        <button onClick={() => restart(platformName)}>Restart app</button>
        <button onClick={() => lifecycle.emitSystemEvent("backgroundRefresh")}>
          Background refresh
        </button>
        <button onClick={erase}>Erase phone</button>
      </div>
    </Section>
  );
}
