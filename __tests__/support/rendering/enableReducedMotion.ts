// Reanimated's native side sets this global, and its JavaScript reads it once, on import.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });
