import type { FakeServices } from "../../fakes/createFakeServices";
import type { AudioFilesState } from "../../fakes/FakeAudioFiles";
import { createWavBlob } from "./browserAudio";

/** Clips exceed the quota of localStorage, so they persist in Cache Storage. */
const CACHE_NAME = "emberbell-clips";

export async function loadClips(): Promise<AudioFilesState["clips"]> {
  const cache = await caches.open(CACHE_NAME);
  const clips: AudioFilesState["clips"] = {};
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response !== undefined) {
      const fileName = new URL(request.url).pathname.slice(1);
      clips[fileName] = new Uint8Array(await response.arrayBuffer());
    }
  }
  return clips;
}

export async function saveClipsOnChange({
  audioFiles,
}: FakeServices): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  audioFiles.subscribe(async ({ clips }, previous) => {
    const writes = Object.entries(clips)
      .filter(([fileName, bytes]) => previous.clips[fileName] !== bytes)
      .map(([fileName, bytes]) =>
        cache.put(`/${fileName}`, new Response(createWavBlob(bytes))),
      );
    const deletions = Object.keys(previous.clips)
      .filter((fileName) => !(fileName in clips))
      .map((fileName) => cache.delete(`/${fileName}`));
    await Promise.all([...writes, ...deletions]);
  });
}

export async function deleteClips(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
