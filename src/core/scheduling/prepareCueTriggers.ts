import type { PlannedTrigger } from "../cues/planTriggers";
import type { CueSound, CueTrigger } from "../services/Notifications";
import { runOptionalStep } from "../services/runOptionalStep";
import { getClipPrefix } from "../voice/clipNames";
import { createFollowingCueDescriber } from "./createFollowingCueDescriber";
import type { Schedule } from "./createSchedule";
import { getChannelName, getCueChannel } from "./cueChannel";
import type { SchedulingContext } from "./SchedulingContext";
import { getTriggerId } from "./triggerIds";

async function prepareCueSounds(
  { clipStore, services }: SchedulingContext,
  { records: { settings }, plan }: Schedule,
): Promise<(minuteOfDay: number) => CueSound> {
  const channel = getCueChannel(settings);
  if (channel.kind !== "voice") {
    return () => channel;
  }
  const getSound = await clipStore.prepareClips(
    settings,
    plan.map(({ minuteOfDay }) => minuteOfDay),
  );
  // This write fails on a full disk, which must not prevent scheduling.
  await runOptionalStep(services.errorLog, "setVoiceClipPrefix", () =>
    services.notifications.setVoiceClipPrefix(getClipPrefix(settings)),
  );
  return getSound;
}

/** Gives each planned trigger its text and sound, creating the missing voice clips. */
export async function prepareCueTriggers(
  context: SchedulingContext,
  schedule: Schedule,
): Promise<CueTrigger[]> {
  const { records, formatter, plan, planEndMs, platformName, isExact } =
    schedule;
  const { t } = formatter;
  const getSound = await prepareCueSounds(context, schedule);
  // iOS has no ongoing notification, so each cue names the following one.
  const namesFollowingCue =
    platformName === "ios" && records.settings.countdownNotif;
  const describeFollowingCue = namesFollowingCue
    ? createFollowingCueDescriber(schedule)
    : null;
  const defaultBody = t("notifications.cueBody");

  function getBody(trigger: PlannedTrigger): string {
    if (trigger.fireAtMs === planEndMs) {
      return t("notifications.keepGoing");
    }
    return describeFollowingCue?.(trigger) ?? defaultBody;
  }

  return plan.map((trigger) => {
    const sound = getSound(trigger.minuteOfDay);
    return {
      id: getTriggerId(trigger),
      fireAtMs: trigger.fireAtMs,
      repeatsDaily: trigger.repeatsDaily,
      isExact,
      title: formatter.formatMinuteOfDay(trigger.minuteOfDay),
      body: getBody(trigger),
      channelName: getChannelName(t, sound),
      sound,
    };
  });
}
