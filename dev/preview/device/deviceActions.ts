import type { FakeServices } from "../../fakes/createFakeServices";

/** Cues between the old and the new time are discarded, not played in a burst. */
export async function setDeviceTime(
  { clock, lifecycle, notifications }: FakeServices,
  nowMs: number,
): Promise<void> {
  notifications.skipTriggersUntil(nowMs);
  clock.setNowMs(nowMs);
  await lifecycle.emitSystemEvent("timeChanged");
}

/** Applies `changeSetting` with the app in the background, as in the system's Settings app. */
export function changeSystemSetting(
  { lifecycle }: FakeServices,
  changeSetting: () => void,
): void {
  const wasInForeground = lifecycle.isInForeground();
  lifecycle.setState({ isInForeground: false });
  changeSetting();
  lifecycle.setState({ isInForeground: wasInForeground });
}
