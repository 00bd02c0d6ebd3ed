import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runTool, withTemporaryDirectory } from "../runTool";

/** Where Debian's pocketsphinx-en-us installs it. */
const MODEL_DIRECTORY = "/usr/share/pocketsphinx/model/en-us";
const WAV_HEADER_BYTES = 44;

const NUMBERS_BELOW_20 =
  "oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = ["oh", "ten", "twenty", "thirty", "forty", "fifty"];

/** Returns the transcript of a correct English announcement of `minuteOfDay`. */
export function getExpectedTranscript(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 12 || 12;
  return `it's ${NUMBERS_BELOW_20[hour]} ${spellMinute(minuteOfDay % 60)}`;
}

/** Transcribes 16 kHz WAV `clips` with pocketsphinx and a grammar of all 720 clock times. */
export function recognizeTimes(clips: Uint8Array[]): string[] {
  return withTemporaryDirectory((directory) => {
    const grammarPath = path.join(directory, "times.gram");
    const controlPath = path.join(directory, "clips.ctl");
    const hypothesisPath = path.join(directory, "clips.hyp");
    writeFileSync(grammarPath, formatGrammar());
    writeFileSync(controlPath, clips.map((_, index) => `${index}\n`).join(""));
    clips.forEach((clip, index) =>
      writeFileSync(path.join(directory, `${index}.wav`), clip),
    );
    const options = {
      "-hmm": path.join(MODEL_DIRECTORY, "en-us"),
      "-dict": path.join(MODEL_DIRECTORY, "cmudict-en-us.dict"),
      "-jsgf": grammarPath,
      "-ctl": controlPath,
      "-cepdir": directory,
      "-cepext": ".wav",
      "-adcin": "yes",
      "-adchdr": String(WAV_HEADER_BYTES),
      "-hyp": hypothesisPath,
    };
    runTool("pocketsphinx_batch", Object.entries(options).flat());
    // Each line is "<transcript> (<clip name> <score>)".
    return readFileSync(hypothesisPath, "utf8")
      .trimEnd()
      .split("\n")
      .map((line) => line.replace(/ ?\(.*\)$/, ""));
  });
}

function formatGrammar(): string {
  const hours = NUMBERS_BELOW_20.slice(1, 13);
  const minutes = Array.from({ length: 60 }, (_, minute) =>
    spellMinute(minute),
  );
  return `#JSGF V1.0;
grammar times;
public <time> = it's (${hours.join(" | ")}) (${minutes.join(" | ")});
`;
}

function spellMinute(minute: number): string {
  if (minute === 0) {
    return "o'clock";
  }
  if (minute >= 10 && minute < 20) {
    return `${NUMBERS_BELOW_20[minute]}`;
  }
  const tens = TENS[Math.floor(minute / 10)];
  return minute % 10 === 0
    ? `${tens}`
    : `${tens} ${NUMBERS_BELOW_20[minute % 10]}`;
}
