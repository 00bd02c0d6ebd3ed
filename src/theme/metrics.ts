/** A 4-point scale. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  screen: 20,
  lg: 24,
  xl: 32,
} as const;

export const radius = { field: 16, card: 24, pill: 30 } as const;

export const sizes = {
  /** Android's minimum, which also satisfies the 44 points of iOS. */
  touchTarget: 48,
  iconDisc: 44,
  button: 60,
  outline: 2,
} as const;

export const FADE_DURATION_MS = 250;
