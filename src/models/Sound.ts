import type { Tier } from "./Tier";

interface CatalogEntry {
  tier: Tier;
  /** The audio file (chime) or directory (voice) name under assets/audio. */
  fileBase: string;
  /** ISO date on which the sound was published. */
  addedAt: string;
}

export const FIRST_RELEASE = "2027-01-10";

const CHIME_CATALOG = {
  softBell: {
    tier: "free",
    fileBase: "chime_soft_bell",
    addedAt: FIRST_RELEASE,
  },
  marimba: { tier: "free", fileBase: "chime_marimba", addedAt: FIRST_RELEASE },
  singingBowl: {
    tier: "pro",
    fileBase: "chime_singing_bowl",
    addedAt: FIRST_RELEASE,
  },
  kalimba: { tier: "pro", fileBase: "chime_kalimba", addedAt: FIRST_RELEASE },
  harp: { tier: "pro", fileBase: "chime_harp", addedAt: FIRST_RELEASE },
  celesta: { tier: "pro", fileBase: "chime_celesta", addedAt: FIRST_RELEASE },
  musicBox: {
    tier: "pro",
    fileBase: "chime_music_box",
    addedAt: FIRST_RELEASE,
  },
  vibraphone: {
    tier: "pro",
    fileBase: "chime_vibraphone",
    addedAt: FIRST_RELEASE,
  },
  electricPiano: {
    tier: "pro",
    fileBase: "chime_electric_piano",
    addedAt: FIRST_RELEASE,
  },
  guitar: { tier: "pro", fileBase: "chime_guitar", addedAt: FIRST_RELEASE },
  steelPan: {
    tier: "pro",
    fileBase: "chime_steel_pan",
    addedAt: FIRST_RELEASE,
  },
  towerBell: {
    tier: "pro",
    fileBase: "chime_tower_bell",
    addedAt: FIRST_RELEASE,
  },
} satisfies Record<string, CatalogEntry>;

const VOICE_CATALOG = {
  amber: { tier: "free", fileBase: "amber", addedAt: FIRST_RELEASE },
  cedar: { tier: "free", fileBase: "cedar", addedAt: FIRST_RELEASE },
  willow: { tier: "pro", fileBase: "willow", addedAt: FIRST_RELEASE },
  oak: { tier: "pro", fileBase: "oak", addedAt: FIRST_RELEASE },
  lark: { tier: "pro", fileBase: "lark", addedAt: FIRST_RELEASE },
  sage: { tier: "pro", fileBase: "sage", addedAt: FIRST_RELEASE },
  flint: { tier: "pro", fileBase: "flint", addedAt: FIRST_RELEASE },
  fern: { tier: "pro", fileBase: "fern", addedAt: FIRST_RELEASE },
  basalt: { tier: "pro", fileBase: "basalt", addedAt: FIRST_RELEASE },
  moss: { tier: "pro", fileBase: "moss", addedAt: FIRST_RELEASE },
  iris: { tier: "pro", fileBase: "iris", addedAt: FIRST_RELEASE },
  reed: { tier: "pro", fileBase: "reed", addedAt: FIRST_RELEASE },
} satisfies Record<string, CatalogEntry>;

export type ChimeId = keyof typeof CHIME_CATALOG;
export type VoiceId = keyof typeof VOICE_CATALOG;

export interface Chime extends CatalogEntry {
  id: ChimeId;
  kind: "chime";
  nameKey: `sounds.${ChimeId}.name`;
}

export interface Voice extends CatalogEntry {
  id: VoiceId;
  kind: "voice";
  nameKey: `sounds.${VoiceId}.name`;
}

export type Sound = Chime | Voice;

export const CHIME_IDS = Object.keys(CHIME_CATALOG) as ChimeId[];
export const VOICE_IDS = Object.keys(VOICE_CATALOG) as VoiceId[];

export const DEFAULT_CHIME_ID: ChimeId = "softBell";
export const DEFAULT_VOICE_ID: VoiceId = "amber";

export function getChime(id: ChimeId): Chime {
  return {
    id,
    kind: "chime",
    nameKey: `sounds.${id}.name`,
    ...CHIME_CATALOG[id],
  };
}

export function getVoice(id: VoiceId): Voice {
  return {
    id,
    kind: "voice",
    nameKey: `sounds.${id}.name`,
    ...VOICE_CATALOG[id],
  };
}
