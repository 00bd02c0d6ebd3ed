import type {
  AudioPlayer,
  AudioSource,
} from "../../src/core/services/AudioPlayer";
import type { AudioData, AudioOutput } from "./AudioOutput";
import type { FakeAudioFiles } from "./FakeAudioFiles";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

export interface AudioPlayerState {
  /** The source of every `play` call, oldest first. */
  playedSources: AudioSource[];
  currentSource: AudioSource | null;
  /** With "hang", a playback lasts until it is stopped. */
  fault: Fault;
}

export type FakeAudioPlayer = AudioPlayer & Store<AudioPlayerState>;

export function createFakeAudioPlayer(
  audioFiles: FakeAudioFiles,
  playAudio: AudioOutput,
  initial?: Partial<AudioPlayerState>,
): FakeAudioPlayer {
  const store = createStore<AudioPlayerState>(
    { playedSources: [], currentSource: null, fault: "none" },
    initial,
  );
  let controller = new AbortController();

  function stop(): void {
    controller.abort();
    store.setState({ currentSource: null });
  }

  async function loadAndPlay(
    source: AudioSource,
    signal: AbortSignal,
  ): Promise<void> {
    await simulateCall("audioPlayer.play", store.getState().fault);
    if (!signal.aborted) {
      await playAudio(getAudioData(audioFiles, source), signal);
    }
  }

  return {
    ...store,
    stop,
    async play(source) {
      stop();
      controller = new AbortController();
      const { signal } = controller;
      store.setState({
        currentSource: source,
        playedSources: [...store.getState().playedSources, source],
      });
      try {
        await Promise.race([loadAndPlay(source, signal), waitForAbort(signal)]);
      } finally {
        if (!signal.aborted) {
          stop();
        }
      }
    },
  };
}

/** Throws if `source` names a clip that `audioFiles` does not hold. */
export function getAudioData(
  audioFiles: FakeAudioFiles,
  source: AudioSource,
): AudioData {
  if (source.kind === "chime") {
    return source;
  }
  const bytes = audioFiles.getState().clips[source.fileName];
  if (bytes === undefined) {
    throw new Error(`No clip has fileName "${source.fileName}"`);
  }
  return { kind: "clip", bytes };
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) =>
    signal.addEventListener("abort", () => resolve()),
  );
}
