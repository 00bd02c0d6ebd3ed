import { getSegmentText } from "../../../scripts/audio/voices/phrases";
import { listSegments } from "../../../src/core/voice/segments";
import type { Language } from "../../../src/models/Language";

function getPhrase(language: Language, time: string) {
  const [hour, minute] = time.split(":").map(Number);
  return listSegments(language, hour * 60 + minute)
    .map((segment) => getSegmentText(language, segment))
    .join(" ");
}

describe("English", () => {
  it.each([
    ["00:00", "It's 12 o'clock"],
    ["01:00", "It's 1 o'clock"],
    ["12:00", "It's 12 o'clock"],
    ["15:15", "It's 3 15"],
    ["21:01", "It's 9 oh 1"],
    ["21:05", "It's 9 oh 5"],
    ["21:10", "It's 9 10"],
  ])("announces %s as %s", (time, expected) => {
    expect(getPhrase("en", time)).toBe(expected);
  });
});

describe("Spanish", () => {
  it.each([
    ["00:00", "Son las 12 en punto"],
    ["01:00", "Es la una en punto"],
    ["12:00", "Son las 12 en punto"],
    ["13:15", "Es la una y cuarto"],
    ["14:30", "Son las 2 y media"],
    ["14:45", "Son las 2 y 45"],
    ["21:01", "Son las 9 y uno"],
    ["21:05", "Son las 9 y 5"],
  ])("announces %s as %s", (time, expected) => {
    expect(getPhrase("es", time)).toBe(expected);
  });
});

describe("German", () => {
  it.each([
    ["00:00", "Es ist 0 Uhr"],
    ["01:00", "Es ist ein Uhr"],
    ["01:05", "Es ist ein Uhr 5"],
    ["12:00", "Es ist 12 Uhr"],
    ["13:00", "Es ist 13 Uhr"],
    ["21:01", "Es ist 21 Uhr 1"],
    ["21:05", "Es ist 21 Uhr 5"],
  ])("announces %s as %s", (time, expected) => {
    expect(getPhrase("de", time)).toBe(expected);
  });
});

describe("French", () => {
  it.each([
    ["00:00", "Il est minuit"],
    ["00:05", "Il est minuit 5"],
    ["01:00", "Il est une heure"],
    ["12:00", "Il est midi"],
    ["18:31", "Il est 18 heures trente-et-une"],
    ["21:01", "Il est vingt-et-une heures une"],
    ["21:05", "Il est vingt-et-une heures 5"],
  ])("announces %s as %s", (time, expected) => {
    expect(getPhrase("fr", time)).toBe(expected);
  });
});
