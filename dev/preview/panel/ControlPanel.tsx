import type { ReactElement } from "react";

import type { AppRuntime } from "../../../src/core/AppRuntime";
import type { Device } from "../device/Device";
import { BillingSection } from "./BillingSection";
import { CalendarSection } from "./CalendarSection";
import { FailuresSection } from "./FailuresSection";
import { LogSection } from "./LogSection";
import { NotificationsSection } from "./NotificationsSection";
import { PhoneSection } from "./PhoneSection";
import { SuggestionsSection } from "./SuggestionsSection";
import { TimeSection } from "./TimeSection";
import { WidgetSection } from "./WidgetSection";

export function ControlPanel({
  device,
  runtime,
}: {
  device: Device;
  runtime: AppRuntime;
}): ReactElement {
  const { services } = device;
  return (
    <aside className="panel" aria-label="Preview controls">
      <h1>
        Emberbell <small>The real app on a simulated phone</small>
      </h1>
      <div className="panel-columns">
        <div>
          <TimeSection services={services} />
          <PhoneSection device={device} />
          <SuggestionsSection runtime={runtime} />
        </div>
        <div>
          <WidgetSection services={services} />
          <NotificationsSection services={services} />
          <LogSection services={services} />
        </div>
        <div>
          <BillingSection services={services} />
          <CalendarSection services={services} />
          <FailuresSection services={services} />
        </div>
      </div>
    </aside>
  );
}
