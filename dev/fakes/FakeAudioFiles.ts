import type { AudioFiles } from "../../src/core/services/AudioFiles";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

export interface AudioFilesState {
  /** WAV bytes by file name. */
  clips: Record<string, Uint8Array>;
  /** "reject" simulates a missing segment. */
  readFault: Fault;
  /** "reject" simulates a full disk. */
  writeFault: Fault;
}

export type FakeAudioFiles = AudioFiles & Store<AudioFilesState>;

export function createFakeAudioFiles(
  readVoiceSegment: AudioFiles["readVoiceSegment"],
  initial?: Partial<AudioFilesState>,
): FakeAudioFiles {
  const store = createStore<AudioFilesState>(
    { clips: {}, readFault: "none", writeFault: "none" },
    initial,
  );
  return {
    ...store,
    async readVoiceSegment(segmentPath) {
      await simulateCall(`Reading ${segmentPath}`, store.getState().readFault);
      return readVoiceSegment(segmentPath);
    },
    listClips: async () => Object.keys(store.getState().clips),
    async writeClip(fileName, bytes) {
      await simulateCall(`Writing ${fileName}`, store.getState().writeFault);
      store.setState({
        clips: { ...store.getState().clips, [fileName]: bytes },
      });
    },
    async deleteClip(fileName) {
      const clips = { ...store.getState().clips };
      delete clips[fileName];
      store.setState({ clips });
    },
  };
}
