import { runTool } from "../runTool";

export const TARGET_LOUDNESS_LUFS = -20;

export interface Loudness {
  integratedLufs: number;
  truePeakDbtp: number;
}

/** Measures a WAV file by EBU R 128, with ffmpeg. */
export function measureLoudness(wav: Uint8Array): Loudness {
  const filter = "ebur128=metadata=1:peak=true,ametadata=print:file=-";
  const args = ["-f", "wav", "-i", "-", "-af", filter, "-f", "null", "-"];
  const report = runTool("ffmpeg", args, wav).toString();
  return {
    integratedLufs: parseLastValue(report, "lavfi.r128.I"),
    truePeakDbtp:
      20 * Math.log10(parseLastValue(report, "lavfi.r128.true_peaks_ch0")),
  };
}

function parseLastValue(report: string, key: string): number {
  const values = report
    .split("\n")
    .filter((line) => line.startsWith(`${key}=`))
    .map((line) => Number(line.slice(key.length + 1)));
  const lastValue = values.at(-1);
  if (lastValue === undefined) {
    throw new Error(`ffmpeg reported no ${key}`);
  }
  return lastValue;
}
