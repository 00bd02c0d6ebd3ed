import { writeFileSync } from "node:fs";
import path from "node:path";

import { runTool, withTemporaryDirectory } from "../runTool";
import { readMonoSamples } from "../signal/sox";

/** Where Debian's fluid-soundfont-gm installs it. */
const SOUND_FONT_PATH = "/usr/share/sounds/sf2/FluidR3_GM.sf2";

export function renderMidi(midi: Buffer, sampleRateHz: number): Float32Array {
  return withTemporaryDirectory((directory) => {
    const midiPath = path.join(directory, "chime.mid");
    const wavPath = path.join(directory, "chime.wav");
    writeFileSync(midiPath, midi);
    runTool("fluidsynth", [
      "--no-shell",
      "--no-midi-in",
      "--chorus=0",
      "--reverb=0",
      "--gain=1",
      "--audio-file-format=float",
      `--fast-render=${wavPath}`,
      SOUND_FONT_PATH,
      midiPath,
    ]);
    return readMonoSamples(wavPath, sampleRateHz);
  });
}
