import { cleanup } from "@testing-library/react-native";

let consoleSpies: jest.SpyInstance[] = [];

// The test renderer has no native views, and the sheet warns about a scroll view without a handle.
jest
  .spyOn(jest.requireActual("react-native"), "findNodeHandle", "get")
  .mockReturnValue(() => 1);

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  consoleSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
});

afterEach(() => {
  cleanup();
  // Reanimated requests no further frame until its pending one has run.
  jest.runOnlyPendingTimers();
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});
