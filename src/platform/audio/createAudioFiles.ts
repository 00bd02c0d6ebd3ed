import {
  exists,
  MainBundlePath,
  moveFile,
  readdir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import { Mutex } from "async-mutex";
import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";

import type { AudioFiles } from "../../core/services/AudioFiles";
import type { Spec as SystemBridge } from "../specs/NativeSystemBridge";

/** Every write reuses this name, so interrupted writes leave at most one file behind. */
const PARTIAL_FILE_NAME = "clip.partial";

export function createAudioFiles(systemBridge: SystemBridge): AudioFiles {
  const writeMutex = new Mutex();

  return {
    async readVoiceSegment(segmentPath) {
      const bundlePath = `voices/${segmentPath}`;
      return toByteArray(
        Platform.OS === "android"
          ? await readFileAssets(bundlePath, "base64")
          : await readFile(`${MainBundlePath}/${bundlePath}`, "base64"),
      );
    },

    async listClips() {
      const fileNames = await readdir(
        await systemBridge.prepareClipDirectory(),
      );
      return fileNames.filter((fileName) => fileName !== PARTIAL_FILE_NAME);
    },

    writeClip: (fileName, bytes) =>
      writeMutex.runExclusive(async () => {
        const directory = await systemBridge.prepareClipDirectory();
        const clipPath = `${directory}/${fileName}`;
        const partialPath = `${directory}/${PARTIAL_FILE_NAME}`;
        // `fileName` determines the content, and iOS rejects a move onto an existing file.
        if (await exists(clipPath)) {
          return;
        }
        await writeFile(partialPath, fromByteArray(bytes), {
          encoding: "base64",
          // iOS reads the clip while the device is locked.
          NSFileProtectionKey: "NSFileProtectionNone",
        });
        await moveFile(partialPath, clipPath);
      }),

    async deleteClip(fileName) {
      await unlink(`${await systemBridge.prepareClipDirectory()}/${fileName}`);
    },
  };
}
