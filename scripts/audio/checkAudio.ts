import { LANGUAGES } from "../../src/models/Language";
import { CHIME_IDS, VOICE_IDS } from "../../src/models/Sound";
import { measureChime } from "./check/measureChime";
import {
  formatRange,
  formatTable,
  isWithinLimits,
  type Measurement,
} from "./check/measurements";
import { measureRecognition, measureVoice } from "./check/measureVoice";

const MIN_MEAN_RECOGNIZED_PERCENT = 95;

async function checkAudio(): Promise<void> {
  reportMeasurements(CHIME_IDS.flatMap(measureChime));
  await checkRecognition();
  for (const voiceId of VOICE_IDS) {
    const measurements = await Promise.all(
      LANGUAGES.map((language) => measureVoice({ voiceId, language })),
    );
    reportMeasurements(measurements.flat());
  }
}

async function checkRecognition(): Promise<void> {
  const measurements: Measurement[] = [];
  for (const voiceId of VOICE_IDS) {
    measurements.push(await measureRecognition(voiceId));
  }
  const percentages = measurements.flatMap(({ values }) => values);
  const sum = percentages.reduce((total, percentage) => total + percentage, 0);
  reportMeasurements([
    ...measurements,
    {
      subject: "mean",
      metric: "recognized (%)",
      values: [sum / percentages.length],
      limits: { min: MIN_MEAN_RECOGNIZED_PERCENT },
    },
  ]);
}

/** Prints `measurements`, and sets a failing exit code if one is outside its limits. */
function reportMeasurements(measurements: Measurement[]): void {
  console.table(formatTable(measurements));
  const failures = measurements.filter(
    (measurement) => !isWithinLimits(measurement),
  );
  for (const { subject, metric, values, limits } of failures) {
    console.error(
      `${subject}: ${metric} is ${formatRange(values)}, expected ${JSON.stringify(limits)}`,
    );
    process.exitCode = 1;
  }
}

checkAudio().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
