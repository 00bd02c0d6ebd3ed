import { Platform } from "react-native";
import { check, request } from "react-native-permissions";

import { calendar } from "../../../src/platform/calendar/calendar";

const mockLibrary = { findCalendars: jest.fn(), fetchAllEvents: jest.fn() };
const mockLoadLibrary = jest.fn(() => ({ default: mockLibrary }));

jest.mock("react-native-calendar-events", () => mockLoadLibrary());
jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);

const FROM = "2027-01-11T09:00:00.000Z";
const TO = "2027-01-13T09:00:00.000Z";

function createEvent(start: string, end: string, changes: object = {}) {
  return {
    id: "event-1",
    title: "Therapy",
    location: "Room 4",
    startDate: `2027-01-${start}:00.000Z`,
    endDate: `2027-01-${end}:00.000Z`,
    allDay: false,
    availability: "busy",
    calendar: { id: "work", title: "Work" },
    ...changes,
  };
}

function createBlock(start: string, end: string) {
  const { startDate, endDate } = createEvent(start, end);
  return { start: startDate, end: endDate, calendarId: "work" };
}

function readBlocks(events: object[], calendarIds = ["work"]) {
  mockLibrary.fetchAllEvents.mockResolvedValue(events);
  return calendar.busyBlocks(Date.parse(FROM), Date.parse(TO), calendarIds);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(check).mockResolvedValue("granted");
});

describe("permission", () => {
  it.each([
    ["ios", "ios.permission.CALENDARS"],
    ["android", "android.permission.READ_CALENDAR"],
  ] as const)("requests read access on %s", async (platformName, expected) => {
    jest.replaceProperty(Platform, "OS", platformName);

    expect(await calendar.requestPermission()).toBe(true);
    expect(request).toHaveBeenCalledWith(expected);
  });

  it.each(["denied", "blocked", "unavailable"] as const)(
    "reports status %s as no permission",
    async (status) => {
      jest.mocked(check).mockResolvedValue(status);

      expect(await calendar.hasPermission()).toBe(false);
    },
  );

  it("does not load the library before the grant", async () => {
    jest.resetModules();
    require("react-native-permissions").check.mockResolvedValue("denied");
    const adapter = require("../../../src/platform/calendar/calendar").calendar;

    await expect(adapter.listCalendars()).rejects.toThrow("is not granted");

    expect(mockLoadLibrary).not.toHaveBeenCalled();
  });
});

it("lists calendars, with empty strings for unset names", async () => {
  mockLibrary.findCalendars.mockResolvedValue([
    { id: "1", title: "Work", source: "me@example.com", color: "#FFFFFF" },
    { id: "2", title: null, source: null },
  ]);

  expect(await calendar.listCalendars()).toEqual([
    { id: "1", name: "Work", accountName: "me@example.com" },
    { id: "2", name: "", accountName: "" },
  ]);
});

describe("busyBlocks", () => {
  it("queries the range in the library's date format", async () => {
    await readBlocks([]);

    expect(mockLibrary.fetchAllEvents).toHaveBeenCalledWith(FROM, TO, ["work"]);
  });

  it("returns only the start, end and calendar id", async () => {
    expect(
      await readBlocks([createEvent("11T10:00", "11T11:00")]),
    ).toStrictEqual([createBlock("11T10:00", "11T11:00")]);
  });

  it.each(["tentative", "unavailable", "notSupported"])(
    "counts availability %s as busy",
    async (availability) => {
      const event = createEvent("11T10:00", "11T11:00", { availability });

      expect(await readBlocks([event])).toHaveLength(1);
    },
  );

  it.each([
    ["an all-day event", { allDay: true }],
    ["a free event", { availability: "free" }],
    ["an event without an end", { endDate: "" }],
    ["an event that ends at the start of the range", { endDate: FROM }],
    ["an event of an unselected calendar", { calendar: { id: "family" } }],
  ])("ignores %s", async (_, changes) => {
    const event = createEvent("11T08:00", "11T11:00", changes);

    expect(await readBlocks([event])).toEqual([]);
  });

  it.each([
    ["an overnight event", [["11T23:00", "12T01:30"]]],
    ["an event that began before the range", [["10T20:00", "11T09:30"]]],
    [
      "overlapping events",
      [
        ["11T10:00", "11T11:00"],
        ["11T10:30", "11T12:00"],
      ],
    ],
    [
      "each occurrence of a recurring event",
      [
        ["11T10:00", "11T10:15"],
        ["12T10:00", "12T10:15"],
      ],
    ],
  ])("keeps %s", async (_, periods) => {
    const events = periods.map(([start, end]) => createEvent(start, end));

    expect(await readBlocks(events)).toEqual(
      periods.map(([start, end]) => createBlock(start, end)),
    );
  });

  it("does not query the library without a selected calendar", async () => {
    expect(await readBlocks([], [])).toEqual([]);
    expect(mockLibrary.fetchAllEvents).not.toHaveBeenCalled();
  });
});
