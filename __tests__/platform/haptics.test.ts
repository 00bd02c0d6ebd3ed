import { triggerPattern } from "react-native-haptic-feedback";

import { haptics } from "../../src/platform/haptics";

jest.mock("react-native-haptic-feedback", () => ({
  triggerPattern: jest.fn(),
}));

it("previews the two pulses of the vibration channel", () => {
  haptics.playCuePattern();

  expect(jest.mocked(triggerPattern).mock.lastCall![0]).toMatchObject([
    { type: "continuous", time: 0, duration: 150 },
    { type: "continuous", time: 250, duration: 150 },
  ]);
});
