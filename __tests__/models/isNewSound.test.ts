import { isNewSound } from "../../src/models/isNewSound";
import { FIRST_RELEASE, getChime } from "../../src/models/Sound";
import { parseTime } from "../support/runtimeData";

it.each([
  ["2027-06-01T00:00", true],
  ["2027-06-30T23:59:59.999", true],
  ["2027-07-01T00:00", false],
])("at %s, returns %s for a sound added on 2027-06-01", (time, expected) => {
  const sound = { ...getChime("harp"), addedAt: "2027-06-01" };
  expect(isNewSound(sound, parseTime(time))).toBe(expected);
});

it("returns false for a sound of the first release", () => {
  expect(isNewSound(getChime("harp"), Date.parse(FIRST_RELEASE))).toBe(false);
});
