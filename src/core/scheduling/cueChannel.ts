import type { TFunction } from "i18next";

import type { Settings } from "../../models/Settings";
import { CHIME_IDS, getChime } from "../../models/Sound";
import type { CueChannel } from "../services/Notifications";

export function getCueChannel({ cueType, chimeId }: Settings): CueChannel {
  return cueType === "chime"
    ? { kind: "chime", fileBase: getChime(chimeId).fileBase }
    : { kind: cueType };
}

export function getChannelName(t: TFunction, channel: CueChannel): string {
  if (channel.kind !== "chime") {
    return t(`notifications.channels.${channel.kind}`);
  }
  const chime = CHIME_IDS.map(getChime).find(
    ({ fileBase }) => fileBase === channel.fileBase,
  );
  if (chime === undefined) {
    throw new Error(`No chime has the fileBase ${channel.fileBase}`);
  }
  return t("notifications.channels.chime", { name: t(chime.nameKey) });
}
