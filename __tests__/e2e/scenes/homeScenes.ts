import type { ParseKeys } from "i18next";

import type { Scenario } from "../support/Scenario";
import type { Scene } from "./Scene";

/** A scene that needs no press: it is ready once the text of `textKey` appears. */
function createHomeScene(
  name: string,
  textKey: ParseKeys,
  scenario: Scenario = {},
): Scene {
  return {
    name,
    scenario,
    navigate: ({ t, showText }) => showText(t(textKey)),
  };
}

const MEETING = {
  calendarId: "work",
  startMs: Date.parse("2027-03-09T14:00Z"),
  endMs: Date.parse("2027-03-09T15:30Z"),
};
const EXPIRED = "2027-03-01T00:00:00.000Z";

export const HOME_SCENES: Scene[] = [
  createHomeScene("home-dawn-analog", "states.active"),
  createHomeScene("home-sunset-digital", "states.active", {
    settings: { themeId: "sunset", clockStyle: "digital", cueType: "voice" },
  }),
  createHomeScene("home-midnight-minimal", "states.active", {
    isPro: true,
    settings: {
      themeId: "midnight",
      clockStyle: "minimal",
      intervalMin: 180,
      chimeId: "electricPiano",
    },
  }),
  createHomeScene("home-paused-until", "states.paused", {
    isPro: true,
    settings: { themeId: "lavender", clockStyle: "digital" },
    records: {
      pauseState: { paused: true, until: "2027-03-09T15:22:00.000Z" },
    },
  }),
  createHomeScene("home-paused", "status.paused", {
    records: { pauseState: { paused: true, until: null } },
  }),
  createHomeScene("home-quiet", "states.quiet", {
    isPro: true,
    settings: { themeId: "forest" },
    records: {
      quietRules: [
        { id: "weekday", enabled: true, start: "13:00", end: "17:00" },
      ],
    },
  }),
  createHomeScene("home-meeting", "states.meeting", {
    isPro: true,
    settings: {
      themeId: "ocean",
      clockStyle: "minimal",
      calendarSync: true,
      calendarIds: ["work"],
    },
    calendar: { permission: "granted", events: [MEETING] },
  }),
  createHomeScene("home-cue-in-days", "states.quiet", {
    records: {
      quietRules: [
        { id: "weekday", enabled: true, start: "00:00", end: "23:59" },
      ],
    },
  }),
  createHomeScene("home-no-cues", "status.noCues", {
    records: { hourMask: { hours: Array(24).fill(false) } },
  }),
  createHomeScene(
    "home-notifications-denied",
    "problems.notificationsDenied.title",
    { notifications: { permission: "denied" } },
  ),
  createHomeScene(
    "home-notifications-not-requested",
    "onboarding.permission.allow",
    {
      notifications: { permission: "undetermined" },
      records: { hasRequestedNotifications: false },
    },
  ),
  createHomeScene("home-channel-blocked", "problems.channelBlocked.title", {
    settings: { themeId: "sunset" },
    notifications: { isChannelBlocked: true },
  }),
  createHomeScene(
    "home-exact-alarms-denied",
    "problems.exactAlarmsDenied.title",
    { notifications: { canScheduleExactly: false } },
  ),
  createHomeScene("home-scheduling-failed", "problems.schedulingFailed.title", {
    notifications: { createFault: "reject" },
  }),
  createHomeScene("home-pro-lapsed", "lapse.title", {
    settings: { cueType: "haptic" },
    records: {
      entitlement: {
        pro: true,
        trialEndsAt: null,
        expiresAt: EXPIRED,
        lastVerified: EXPIRED,
      },
    },
  }),
  createHomeScene("storage-read-failed", "errors.readTitle", {
    storage: { readFault: "reject" },
  }),
  createHomeScene("storage-write-failed", "errors.write", {
    storage: { writeFault: "reject" },
  }),
  {
    name: "home-pause-sheet",
    navigate: ({ t, press }) => press(t("home.pauseFor")),
  },
];
