import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runTool, withTemporaryDirectory } from "../runTool";

export const TARGET_LOUDNESS_LUFS = -20;

export interface Loudness {
  integratedLufs: number;
  truePeakDbtp: number;
}

/** Measures WAV files by EBU R 128, in one ffmpeg process because it starts slowly. */
export function measureLoudness(wavs: Uint8Array[]): Loudness[] {
  return withTemporaryDirectory((directory) => {
    const getPath = (index: number, extension: string): string =>
      path.join(directory, `${index}.${extension}`);
    wavs.forEach((wav, index) => writeFileSync(getPath(index, "wav"), wav));
    const inputs = wavs.flatMap((_, index) => ["-i", getPath(index, "wav")]);
    const outputs = wavs.flatMap((_, index) => {
      const filter = `ebur128=metadata=1:peak=true,ametadata=print:file=${getPath(index, "txt")}`;
      return ["-map", `${index}`, "-af", filter, "-f", "null", "-"];
    });
    runTool("ffmpeg", ["-filter_threads", "1", ...inputs, ...outputs]);
    return wavs.map((_, index) =>
      parseReport(readFileSync(getPath(index, "txt"), "utf8")),
    );
  });
}

function parseReport(report: string): Loudness {
  const truePeak = parseLastValue(report, "lavfi.r128.true_peaks_ch0");
  return {
    integratedLufs: parseLastValue(report, "lavfi.r128.I"),
    truePeakDbtp: 20 * Math.log10(truePeak),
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
