import { atom } from "jotai";

import { getCueChannel } from "../core/scheduling/cueChannel";
import {
  getBlockingProblem,
  getDeliveryProblem,
} from "../core/scheduling/deliveryStatus";
import type { SystemSettings } from "../core/services/SystemSettings";
import { runActionAtom, showMessageAtom } from "./messageAtoms";
import { hasRequestedNotificationsAtom, settingsAtom } from "./recordAtoms";
import { createMirrorAtom, runtimeAtom, servicesAtom } from "./runtimeAtoms";

const deliveryStatusAtom = createMirrorAtom(
  ({ deliveryStatus }) => deliveryStatus,
);

export const deliveryProblemAtom = atom((get) =>
  getDeliveryProblem(get(deliveryStatusAtom)),
);
export const blockingProblemAtom = atom((get) =>
  getBlockingProblem(get(deliveryStatusAtom)),
);

/** Resolves once the delivery status reflects the user's answer. */
export const requestNotificationsAtom = atom(
  null,
  (get, set): Promise<void> => {
    const { services, changeRecords } = get(runtimeAtom);
    return set(runActionAtom, "errors.permission", async () => {
      await services.notifications.requestPermission();
      await changeRecords((records) => ({
        ...records,
        hasRequestedNotifications: true,
      }));
    });
  },
);

export const openSystemSettingsAtom = atom(
  null,
  (get, set, openPage: (settings: SystemSettings) => Promise<void>): void => {
    void set(runActionAtom, "errors.openSettings", () =>
      openPage(get(servicesAtom).systemSettings),
    );
  },
);

/** Performs the one action that can solve the current delivery problem. */
export const fixDeliveryProblemAtom = atom(null, (get, set): void => {
  switch (get(deliveryProblemAtom)) {
    case "notificationsDenied":
      if (get(hasRequestedNotificationsAtom)) {
        set(openSystemSettingsAtom, (settings) =>
          settings.openNotificationSettings(),
        );
      } else {
        void set(requestNotificationsAtom);
      }
      break;
    case "channelBlocked":
      set(openSystemSettingsAtom, (settings) =>
        settings.openChannelSettings(getCueChannel(get(settingsAtom))),
      );
      break;
    case "exactAlarmsDenied":
      set(openSystemSettingsAtom, (settings) => settings.openAlarmSettings());
      break;
    case "schedulingFailed":
      void get(runtimeAtom).scheduler.requestRebuild("userAction");
      break;
  }
});

export const sendTestCueAtom = atom(null, (get, set): void => {
  const { isPermitted, isChannelBlocked } =
    get(runtimeAtom).deliveryStatus.getValue();
  if (!isPermitted || isChannelBlocked) {
    set(showMessageAtom, "settings.testCueBlocked");
    return;
  }
  void set(runActionAtom, "errors.testCue", async () => {
    await get(runtimeAtom).scheduler.sendTestCue();
    set(showMessageAtom, "settings.testCueSent");
  });
});
