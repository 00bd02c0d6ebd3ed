import type { AndroidChannel } from "@notifee/react-native";
import { Mutex } from "async-mutex";

import type { NotifeeClient } from "./NotifeeClient";

interface ChannelRegistry {
  /** Creates or renames `channel`, unless this process already created it with that name. */
  ensureChannel(channel: AndroidChannel): Promise<void>;
}

export function createChannelRegistry(notifee: NotifeeClient): ChannelRegistry {
  const namesById = new Map<string, string>();
  const mutex = new Mutex();

  return {
    ensureChannel: (channel) =>
      mutex.runExclusive(async () => {
        if (namesById.get(channel.id) !== channel.name) {
          await notifee.createChannel(channel);
          namesById.set(channel.id, channel.name);
        }
      }),
  };
}
