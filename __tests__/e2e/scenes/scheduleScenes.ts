import type { ParseKeys } from "i18next";

import type { Scenario } from "../support/Scenario";
import type { Scene } from "./Scene";

function createScheduleScene(
  name: string,
  textKey: ParseKeys,
  scenario: Scenario = {},
): Scene {
  return {
    name,
    scenario,
    async navigate({ t, press, showText }) {
      await press(t("schedule.title"));
      await showText(t(textKey));
    },
  };
}

const NIGHT_RULE = {
  id: "weekday",
  enabled: true,
  start: "22:00",
  end: "07:00",
} as const;
const SYNC_SETTINGS = { calendarSync: true, calendarIds: ["work"] };
const LUNCH_PAUSES = [2, 3, 4, 5, 8].map((day) => ({
  at: `2027-03-0${day}T13:10:00.000Z`,
  minutesPaused: 30,
}));

export const SCHEDULE_SCENES: Scene[] = [
  createScheduleScene("schedule-free", "interval.title"),
  createScheduleScene("schedule-pro", "interval.title", {
    isPro: true,
    settings: { intervalMin: 45, ...SYNC_SETTINGS },
    calendar: { permission: "granted" },
    records: {
      hourMask: {
        hours: Array.from({ length: 24 }, (_, hour) => hour > 5 && hour !== 12),
      },
      quietRules: [NIGHT_RULE],
      pauseLog: LUNCH_PAUSES,
    },
  }),
  createScheduleScene("schedule-no-cues", "interval.noCues", {
    settings: { themeId: "sunset" },
    records: { hourMask: { hours: Array(24).fill(false) } },
  }),
  createScheduleScene("schedule-no-calendars", "calendar.empty", {
    isPro: true,
    settings: SYNC_SETTINGS,
    calendar: { permission: "granted", calendars: [] },
  }),
  createScheduleScene("schedule-calendar-failed", "errors.calendar", {
    isPro: true,
    settings: SYNC_SETTINGS,
    calendar: { permission: "granted", fault: "reject" },
  }),
  createScheduleScene("schedule-calendar-revoked", "calendar.revoked", {
    isPro: true,
    settings: { themeId: "forest", ...SYNC_SETTINGS },
    calendar: { permission: "denied" },
  }),
  {
    name: "schedule-calendar-denied",
    scenario: { isPro: true, calendar: { permission: "denied" } },
    async navigate({ t, press, showText }) {
      await press(t("schedule.title"));
      await press(t("calendar.title"));
      await showText(t("calendar.denied"));
    },
  },
  {
    name: "schedule-equal-times",
    scenario: {
      records: {
        quietRules: [{ ...NIGHT_RULE, start: "10:00", end: "11:00" }],
      },
    },
    async navigate({ t, press, showText, preview }) {
      await press(t("schedule.title"));
      await press(`${t("schedule.rules.weekday")}, ${t("schedule.end")}`);
      await preview.phone.getByRole("combobox").first().selectOption("10");
      await preview.phone
        .getByRole("button", { name: t("actions.save") })
        .click();
      await showText(t("schedule.equalTimes"));
    },
  },
];
