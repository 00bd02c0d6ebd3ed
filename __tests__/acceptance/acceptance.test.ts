import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { getAudioData } from "../../dev/fakes/FakeAudioPlayer";
import { readRecords } from "../../src/core/storage/recordPersistence";
import { createClipRenderer } from "../../src/core/voice/createClipRenderer";
import {
  finishSheetAnimation,
  openSheet,
  pressButton,
  pressControl,
  runInBackground,
  selectTime,
} from "../support/rendering/actions";
import {
  getButton,
  getHeading,
  listTriggers,
  listTriggerTimes,
} from "../support/rendering/queries";
import {
  readStoredSettings,
  readVoiceSegment,
  renderApp,
} from "../support/rendering/renderApp";

const SOFT_BELL = { kind: "chime", fileBase: "chime_soft_bell" };

it("acceptance check 1: First launch", async () => {
  const services = await renderApp({ isFirstLaunch: true });

  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Allow notifications");

  expect(getHeading("Next cue at 15:00")).toBeOnTheScreen();
  const triggerTimes = listTriggerTimes(services);
  expect(triggerTimes).toHaveLength(48);
  expect(triggerTimes[0]).toBe("Tue 15:00");
  expect(triggerTimes.at(-1)).toBe("Thu 14:00");
  expect(listTriggers(services)[0].sound).toEqual(SOFT_BELL);
});

it("acceptance check 2: Interval change", async () => {
  const services = await renderApp({ time: "2027-03-09T14:07" });

  await pressButton("Schedule");
  await pressControl("radio", "15 min");
  await pressButton("Back");

  expect(getHeading("Next cue at 14:15")).toBeOnTheScreen();
  expect(listTriggerTimes(services)[0]).toBe("Tue 14:15");
});

it("acceptance check 3: Hour mask", async () => {
  const services = await renderApp({ settings: { intervalMin: 30 } });

  await pressButton("Schedule");
  await pressControl("checkbox", "15:00");

  expect(screen.getByRole("checkbox", { name: "15:00" })).not.toBeChecked();
  const triggerTimes = listTriggerTimes(services);
  expect(triggerTimes.slice(0, 2)).toEqual(["Tue 14:30", "Tue 16:00"]);
  expect(triggerTimes.filter((time) => time.includes(" 15:"))).toEqual([]);
});

it("acceptance check 4: Overnight quiet hours", async () => {
  const services = await renderApp({
    time: "2027-03-09T20:30",
    records: {
      quietRules: [
        { id: "weekday", enabled: false, start: "12:00", end: "13:00" },
      ],
    },
  });

  await pressButton("Schedule");
  await pressControl("switch", "Weekdays");
  await selectTime(/^Weekdays, From/, "22:00");
  await selectTime(/^Weekdays, Until/, "07:00");

  expect(listTriggerTimes(services).slice(0, 2)).toEqual([
    "Tue 21:00",
    "Wed 07:00",
  ]);
});

it("acceptance check 5: Invalid quiet hours", async () => {
  const services = await renderApp();
  await pressButton("Schedule");
  await pressControl("switch", "Weekdays");
  await selectTime(/^Weekdays, From/, "09:00");

  await selectTime(/^Weekdays, Until/, "09:00");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Start and end must differ",
  );
  const [weekdayRule] = (await readRecords(services)).quietRules;
  expect(weekdayRule).toMatchObject({ start: "09:00", end: "07:00" });
});

it("acceptance check 6: Widget pause (Home's state)", async () => {
  const services = await renderApp();

  await runInBackground(services, services.widget.pressButton);

  expect(screen.getByText("Paused")).toBeOnTheScreen();
  expect(getButton("Resume")).toBeOnTheScreen();
});

it("acceptance check 7: Locked sound", async () => {
  const services = await renderApp();
  const initialSettings = await readStoredSettings(services);

  await pressButton("Sound");
  await pressControl("tab", "Voices");
  await pressButton(/^Willow, .*Locked/);

  expect(getButton("Start 7-day free trial")).toBeOnTheScreen();
  expect(await readStoredSettings(services)).toEqual(initialSettings);
});

it("acceptance check 8: Calendar pause", async () => {
  const services = await renderApp({ time: "2027-03-09T09:30", isPro: true });
  await pressButton("Schedule");
  await pressControl("switch", "Quiet during meetings");
  expect(listTriggerTimes(services)[0]).toBe("Tue 10:00");

  const busyEvent = {
    calendarId: "work",
    startMs: Date.parse("2027-03-09T10:00Z"),
    endMs: Date.parse("2027-03-09T11:00Z"),
  };
  await runInBackground(services, () =>
    services.calendar.setState({ events: [busyEvent] }),
  );

  expect(listTriggerTimes(services)[0]).toBe("Tue 11:00");
});

it("acceptance check 9: Lapsed Pro", async () => {
  const services = await renderApp({
    isPro: true,
    settings: { chimeId: "harp", themeId: "midnight" },
  });
  const { expiresAtMs } = services.billing.getState().subscription!;

  await runInBackground(services, () =>
    jest.setSystemTime(expiresAtMs + 3 * millisecondsInDay + 1),
  );

  expect(screen.getAllByText("Pro has ended")).toHaveLength(1);
  await pressButton("OK");
  expect(getButton("Sound, Soft bell")).toBeOnTheScreen();
  expect(listTriggers(services)[0].sound).toEqual(SOFT_BELL);
  await pressButton("Settings");
  expect(screen.getByRole("radio", { name: "Dawn" })).toBeChecked();
});

it("acceptance check 10: Language", async () => {
  const services = await renderApp({ time: "2027-03-09T14:22" });
  await pressButton("Settings");
  await openSheet("Language");
  await pressControl("radio", "Deutsch");
  await finishSheetAnimation();
  await pressButton("Zurück");
  expect(getHeading("Nächstes Signal um 15:00")).toBeOnTheScreen();

  await pressButton("Ton");
  await pressControl("tab", "Stimmen");
  const readSegment = jest.spyOn(services.audioFiles, "readVoiceSegment");
  await pressButton("Bernstein ausprobieren");

  expect(readSegment.mock.calls).toEqual([
    ["amber/de/hour_14.qoa"],
    ["amber/de/minute_22.qoa"],
  ]);
  const [playedSource] = services.audioPlayer.getState().playedSources;
  const expectedBytes = await createClipRenderer(readVoiceSegment)(
    { voiceId: "amber", language: "de" },
    14 * 60 + 22,
  );
  expect(getAudioData(services.audioFiles, playedSource)).toEqual({
    kind: "clip",
    bytes: expectedBytes,
  });
});

it("acceptance check 12: Reset", async () => {
  const services = await renderApp();
  expect(listTriggers(services)).toHaveLength(48);

  await pressButton("Settings");
  await pressButton("Reset everything");
  await pressButton("Reset");

  expect(getHeading("Pick your rhythm")).toBeOnTheScreen();
  expect(listTriggers(services)).toEqual([]);
});
