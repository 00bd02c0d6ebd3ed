import { atom, type Getter } from "jotai";

import type { AudioSource } from "../core/services/AudioPlayer";
import type { Sound } from "../models/Sound";
import { formatterAtom } from "./deviceAtoms";
import { runActionAtom } from "./messageAtoms";
import { languageAtom } from "./recordAtoms";
import { runtimeAtom, servicesAtom } from "./runtimeAtoms";

/** Each playback has its own object, so that a superseded one can recognize itself. */
const playbackAtom = atom<{ soundId: Sound["id"] } | null>(null);

export const playingSoundIdAtom = atom(
  (get) => get(playbackAtom)?.soundId ?? null,
);

async function prepareSource(get: Getter, sound: Sound): Promise<AudioSource> {
  if (sound.kind === "chime") {
    return { kind: "chime", fileBase: sound.fileBase };
  }
  const { clipStore, services } = get(runtimeAtom);
  const { minuteOfDay } = get(formatterAtom).readWallClock(
    services.clock.getNowMs(),
  );
  return clipStore.prepareImmediateClip(
    { voiceId: sound.id, language: get(languageAtom) },
    minuteOfDay,
  );
}

export const stopPreviewAtom = atom(null, (get, set): void => {
  set(playbackAtom, null);
  get(servicesAtom).audioPlayer.stop();
});

export const previewSoundAtom = atom(
  null,
  async (get, set, sound: Sound): Promise<void> => {
    const playback = { soundId: sound.id };
    set(stopPreviewAtom);
    set(playbackAtom, playback);

    await set(runActionAtom, "errors.preview", async () => {
      const source = await prepareSource(get, sound);
      if (get(playbackAtom) === playback) {
        await get(servicesAtom).audioPlayer.play(source);
      }
    });
    if (get(playbackAtom) === playback) {
      set(playbackAtom, null);
    }
  },
);

export const previewVibrationAtom = atom(null, (get, set): void => {
  set(stopPreviewAtom);
  get(servicesAtom).haptics.playCuePattern();
});
