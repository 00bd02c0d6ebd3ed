import type { CueSound } from "../services/Notifications";
import { getWallClock } from "../time/wallClock";
import { getChannelName, getCueChannel } from "./cueChannel";
import type { SchedulingContext } from "./SchedulingContext";
import { TEST_CUE_ID } from "./triggerIds";

/** Long enough to lock the phone first. */
const TEST_CUE_DELAY_MS = 5_000;

/** Schedules one real notification with the selected cue's sound. */
export async function sendTestCue({
  services,
  recordStore,
  clipStore,
  i18n,
  deliveryStatus,
}: SchedulingContext): Promise<void> {
  const { clock, notifications } = services;
  const { settings } = recordStore.getRecords();
  const t = i18n.getFixedT(settings.language);
  const fireAtMs = clock.getNowMs() + TEST_CUE_DELAY_MS;
  const { minuteOfDay } = getWallClock(fireAtMs, clock.getTimeZone());
  const channel = getCueChannel(settings);
  const sound: CueSound =
    channel.kind === "voice"
      ? await clipStore.prepareImmediateClip(settings, minuteOfDay)
      : channel;

  await notifications.createTrigger({
    id: TEST_CUE_ID,
    fireAtMs,
    repeatsDaily: false,
    isExact: deliveryStatus.getValue().canScheduleExactly,
    title: t("notifications.testTitle"),
    body: t("notifications.testBody"),
    channelName: getChannelName(t, sound),
    sound,
  });
}
