import type { AudioData } from "../../fakes/AudioOutput";

export async function readVoiceSegment(
  segmentPath: string,
): Promise<Uint8Array> {
  const response = await fetch(`/audio/voices/${segmentPath}`);
  if (!response.ok) {
    throw new Error(
      `Reading ${segmentPath} failed with HTTP status ${response.status}`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

export async function playAudio(
  data: AudioData,
  signal?: AbortSignal,
): Promise<void> {
  if (data.kind === "chime") {
    return playUrl(`/audio/chimes/${data.fileBase}.wav`, signal);
  }
  const url = URL.createObjectURL(createWavBlob(data.bytes));
  await playUrl(url, signal).finally(() => URL.revokeObjectURL(url));
}

export function createWavBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)], { type: "audio/wav" });
}

function playUrl(url: string, signal?: AbortSignal): Promise<void> {
  const audio = new Audio(url);
  return new Promise((resolve, reject) => {
    signal?.addEventListener("abort", () => {
      audio.pause();
      resolve();
    });
    audio.addEventListener("ended", () => resolve());
    audio.addEventListener("error", () =>
      reject(new Error(`Playing ${url} failed: ${audio.error?.message}`)),
    );
    audio.play().catch(reject);
  });
}
