import { createRoot } from "react-dom/client";

import { App } from "../../src/app/App";
import { createAppRuntime } from "../../src/app/createAppRuntime";
import { loadDevice } from "./device/Device";
import { ControlPanel } from "./panel/ControlPanel";
import { PhoneFrame } from "./phone/PhoneFrame";
import { installBackHandler } from "./standIns/backHandler";
import { installDisplayApis } from "./standIns/displayApis";
import { installFontScaling } from "./standIns/fontScaling";
import { Gradient } from "./standIns/Gradient";
import { TimePicker } from "./standIns/TimePicker";

async function startPreview(): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const device = await loadDevice();
  const runtime = createAppRuntime(device.services);
  installBackHandler(device.services.lifecycle, runtime.i18n);
  installDisplayApis(device.display);
  installFontScaling();
  window.fakeServices = device.services;

  createRoot(document.getElementById("root") as HTMLElement).render(
    <>
      <PhoneFrame device={device}>
        <App runtime={runtime} nativeComponents={{ Gradient, TimePicker }} />
      </PhoneFrame>
      <ControlPanel device={device} runtime={runtime} />
    </>,
  );
}

void startPreview();
