import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import type { NotificationsState } from "../../fakes/NotificationsState";
import { changeSystemSetting } from "../device/deviceActions";
import { useStore } from "../useStore";
import { CheckboxField, Section, SelectField, TextList } from "./controls";
import { NotificationShade } from "./NotificationShade";
import { PERMISSION_OPTIONS, PROMPT_ANSWER_OPTIONS } from "./options";
import { describeSound, formatDayAndTime } from "./panelText";

export function NotificationsSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { clock, lifecycle, notifications, platformName } = services;
  const state = useStore(notifications);
  const { timeZone } = useStore(clock);

  function changeAccess(changes: Partial<NotificationsState>): void {
    changeSystemSetting(services, () => notifications.setState(changes));
  }

  async function setExactAlarmsAllowed(
    canScheduleExactly: boolean,
  ): Promise<void> {
    changeAccess({ canScheduleExactly });
    await lifecycle.emitSystemEvent("alarmPermissionChanged");
  }

  return (
    <Section title="Notifications">
      <SelectField
        label="Notification permission"
        value={state.permission}
        options={PERMISSION_OPTIONS}
        onChange={(permission) => changeAccess({ permission })}
      />
      <SelectField
        label="Notification prompt"
        value={state.promptAnswer}
        options={PROMPT_ANSWER_OPTIONS}
        onChange={(promptAnswer) => notifications.setState({ promptAnswer })}
      />
      {platformName === "android" && (
        <>
          <CheckboxField
            label="Channel blocked"
            value={state.isChannelBlocked}
            onChange={(isChannelBlocked) => changeAccess({ isChannelBlocked })}
          />
          <CheckboxField
            label="Exact alarms allowed"
            value={state.canScheduleExactly}
            onChange={setExactAlarmsAllowed}
          />
        </>
      )}
      <NotificationShade services={services} />
      <TextList
        label="Pending triggers"
        items={state.triggers.map(
          ({ dueAtMs, repeatsDaily, sound }) =>
            `${formatDayAndTime(dueAtMs, timeZone)}${repeatsDaily ? " daily" : ""} · ${describeSound(sound)}`,
        )}
      />
    </Section>
  );
}
