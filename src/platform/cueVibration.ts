/** The vibration-only cue is two pulses. Android fixes these values when it creates the channel. */
export const PULSE_DURATION_MS = 150;
export const PULSE_GAP_MS = 100;
