import {
  CHIME_IDS,
  DEFAULT_CHIME_ID,
  DEFAULT_VOICE_ID,
  getChime,
  getVoice,
  VOICE_IDS,
} from "../../src/models/Sound";
import { THEME_IDS, THEMES } from "../../src/models/Theme";

describe.each([
  {
    kind: "chime",
    sounds: CHIME_IDS.map(getChime),
    defaultId: DEFAULT_CHIME_ID,
  },
  {
    kind: "voice",
    sounds: VOICE_IDS.map(getVoice),
    defaultId: DEFAULT_VOICE_ID,
  },
])("the $kind catalog", ({ sounds, defaultId }) => {
  const freeSounds = sounds.filter(({ tier }) => tier === "free");

  it("has 12 distinct files", () => {
    expect(new Set(sounds.map(({ fileBase }) => fileBase)).size).toBe(12);
  });

  it("has two free sounds", () => {
    expect(freeSounds).toHaveLength(2);
  });

  it("defaults to the first free sound", () => {
    expect(freeSounds[0]?.id).toBe(defaultId);
  });
});

it("has Dawn and Sunset as the free themes", () => {
  expect(THEME_IDS.filter((id) => THEMES[id].tier === "free")).toEqual([
    "dawn",
    "sunset",
  ]);
});
