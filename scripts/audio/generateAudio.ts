import { parseArgs } from "node:util";

import { LANGUAGES } from "../../src/models/Language";
import { CHIME_IDS, VOICE_IDS } from "../../src/models/Sound";
import { generateChime, generateSilence } from "./chimes/generateChimes";
import { generateVoice } from "./voices/generateVoice";

const USAGE =
  "Usage: npm run audio:generate -- <lingware directory> [sound id...]";

async function generateAudio(): Promise<void> {
  const [lingwareDirectory, ...requestedIds] = parseArgs({
    allowPositionals: true,
  }).positionals;
  if (lingwareDirectory === undefined) {
    throw new Error(USAGE);
  }
  const catalogIds: string[] = [...CHIME_IDS, ...VOICE_IDS];
  const unknownId = requestedIds.find((id) => !catalogIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(`Unknown sound id "${unknownId}". ${USAGE}`);
  }
  const isRequested = (id: string): boolean =>
    requestedIds.length === 0 || requestedIds.includes(id);

  generateSilence();
  for (const chimeId of CHIME_IDS.filter(isRequested)) {
    generateChime(chimeId);
    console.log(`Generated ${chimeId}`);
  }
  for (const voiceId of VOICE_IDS.filter(isRequested)) {
    for (const language of LANGUAGES) {
      await generateVoice({ voiceId, language }, lingwareDirectory);
      console.log(`Generated ${voiceId} (${language})`);
    }
  }
}

generateAudio().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
