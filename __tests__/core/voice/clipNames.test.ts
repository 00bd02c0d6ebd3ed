import {
  getClipFileName,
  getClipPrefix,
} from "../../../src/core/voice/clipNames";
import { LANGUAGES } from "../../../src/models/Language";
import { VOICE_IDS } from "../../../src/models/Sound";

const SELECTION = { voiceId: "amber", language: "de" } as const;

describe("getClipPrefix", () => {
  it("holds the voice, the language and the asset version", () => {
    expect(getClipPrefix(SELECTION)).toMatch(/^voice_amber_de_v\d+_$/);
  });

  it("never starts with the prefix of another selection", () => {
    const prefixes = VOICE_IDS.flatMap((voiceId) =>
      LANGUAGES.map((language) => getClipPrefix({ voiceId, language })),
    );

    for (const prefix of prefixes) {
      expect(prefixes.filter((other) => other.startsWith(prefix))).toHaveLength(
        1,
      );
    }
  });
});

describe("getClipFileName", () => {
  it.each([
    [0, "0000.wav"],
    [65, "0105.wav"],
    [780, "1300.wav"],
    [1439, "2359.wav"],
  ])("ends minute %i with %s", (minuteOfDay, suffix) => {
    expect(getClipFileName(SELECTION, minuteOfDay)).toBe(
      getClipPrefix(SELECTION) + suffix,
    );
  });
});
