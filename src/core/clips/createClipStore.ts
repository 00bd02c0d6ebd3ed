import { Mutex } from "async-mutex";
import { millisecondsInMinute } from "date-fns/constants";

import { DEFAULT_CHIME_ID, getChime } from "../../models/Sound";
import type { AppServices } from "../services/AppServices";
import type { AudioSource } from "../services/AudioPlayer";
import { runOptionalStep } from "../services/runOptionalStep";
import {
  getClipFileName,
  getClipPrefix,
  type VoiceSelection,
} from "../voice/clipNames";
import { createClipRenderer } from "../voice/createClipRenderer";

/** How long a clip from `prepareImmediateClip` is protected from deletion. */
const IMMEDIATE_USE_MS = millisecondsInMinute;

const FALLBACK_SOURCE: AudioSource = {
  kind: "chime",
  fileBase: getChime(DEFAULT_CHIME_ID).fileBase,
};

/** Manages the generated voice clips. A clip that cannot be created resolves to the default chime. */
export interface ClipStore {
  /** Creates the missing clips, and resolves to a lookup by minute of day. */
  prepareClips(
    selection: VoiceSelection,
    minutesOfDay: number[],
  ): Promise<(minuteOfDay: number) => AudioSource>;
  /** Prepares a clip that no planned trigger references: a preview or the test cue. */
  prepareImmediateClip(
    selection: VoiceSelection,
    minuteOfDay: number,
  ): Promise<AudioSource>;
  /** Deletes the clips of other voices, languages and asset versions. */
  deleteObsoleteClips(selection: VoiceSelection): Promise<void>;
  deleteAllClips(): Promise<void>;
}

export function createClipStore({
  audioFiles,
  clock,
  errorLog,
}: AppServices): ClipStore {
  // Locked per file, so that a preview does not wait for a whole rebuild.
  const mutex = new Mutex();
  let existingFileNames = new Set<string>();
  let lastImmediateUseMs = -Infinity;

  function refreshFileNames(): Promise<void> {
    return mutex.runExclusive(async () => {
      existingFileNames = new Set(await audioFiles.listClips());
    });
  }

  async function writeMissingClips(
    selection: VoiceSelection,
    minutesOfDay: number[],
  ): Promise<void> {
    const renderClip = createClipRenderer((path) =>
      audioFiles.readVoiceSegment(path),
    );
    for (const minuteOfDay of new Set(minutesOfDay)) {
      const fileName = getClipFileName(selection, minuteOfDay);
      await runOptionalStep(errorLog, `writeClip(${fileName})`, () =>
        mutex.runExclusive(async () => {
          if (!existingFileNames.has(fileName)) {
            await audioFiles.writeClip(
              fileName,
              await renderClip(selection, minuteOfDay),
            );
            existingFileNames.add(fileName);
          }
        }),
      );
    }
  }

  async function prepareClips(
    selection: VoiceSelection,
    minutesOfDay: number[],
  ): Promise<(minuteOfDay: number) => AudioSource> {
    await runOptionalStep(errorLog, "prepareClips", async () => {
      await refreshFileNames();
      await writeMissingClips(selection, minutesOfDay);
    });
    return (minuteOfDay) => {
      const fileName = getClipFileName(selection, minuteOfDay);
      return existingFileNames.has(fileName)
        ? { kind: "voice", fileName }
        : FALLBACK_SOURCE;
    };
  }

  function deleteClips(
    shouldDelete: (fileName: string) => boolean,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      for (const fileName of (await audioFiles.listClips()).filter(
        shouldDelete,
      )) {
        await audioFiles.deleteClip(fileName);
        existingFileNames.delete(fileName);
      }
    });
  }

  return {
    prepareClips,
    async prepareImmediateClip(selection, minuteOfDay) {
      lastImmediateUseMs = clock.getNowMs();
      const getSource = await prepareClips(selection, [minuteOfDay]);
      return getSource(minuteOfDay);
    },
    async deleteObsoleteClips(selection) {
      if (clock.getNowMs() - lastImmediateUseMs > IMMEDIATE_USE_MS) {
        const prefix = getClipPrefix(selection);
        await deleteClips((fileName) => !fileName.startsWith(prefix));
      }
    },
    deleteAllClips: () => deleteClips(() => true),
  };
}
