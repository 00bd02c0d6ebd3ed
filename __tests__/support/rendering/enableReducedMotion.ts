// Reanimated's native side sets this global, and its JavaScript reads it once, on import.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });

// The import also logs a development notice that the setting is enabled.
const warnSpy = jest.spyOn(console, "warn").mockImplementation();
require("react-native-reanimated");
warnSpy.mockRestore();
