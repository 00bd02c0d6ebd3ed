import type {
  Calendar,
  DeviceCalendar,
} from "../../src/core/services/Calendar";
import { type Fault, simulateCall } from "./Fault";
import {
  type Permission,
  type PromptAnswer,
  resolvePrompt,
} from "./Permission";
import { createStore, type Store } from "./Store";

interface CalendarEvent {
  calendarId: string;
  startMs: number;
  endMs: number;
  isAllDay?: boolean;
  isFree?: boolean;
}

export interface CalendarState {
  permission: Permission;
  promptAnswer: PromptAnswer;
  calendars: DeviceCalendar[];
  events: CalendarEvent[];
  /** `fault` and `delayMs` apply to `listCalendars` and `busyBlocks`. */
  fault: Fault;
  delayMs: number;
}

export type FakeCalendar = Calendar & Store<CalendarState>;

export const SAMPLE_CALENDARS: DeviceCalendar[] = [
  { id: "work", name: "Work", accountName: "Work account" },
  { id: "personal", name: "Personal", accountName: "" },
];

export function createFakeCalendar(
  initial?: Partial<CalendarState>,
): FakeCalendar {
  const store = createStore<CalendarState>(
    {
      permission: "undetermined",
      promptAnswer: "granted",
      calendars: SAMPLE_CALENDARS,
      events: [],
      fault: "none",
      delayMs: 0,
    },
    initial,
  );

  async function simulateRead(operation: string): Promise<void> {
    const { fault, delayMs, permission } = store.getState();
    await simulateCall(operation, fault, delayMs);
    if (permission !== "granted") {
      throw new Error(`${operation} failed: permission is "${permission}"`);
    }
  }

  return {
    ...store,
    hasPermission: async () => store.getState().permission === "granted",
    async requestPermission() {
      const permission = resolvePrompt(store.getState());
      store.setState({ permission });
      return permission === "granted";
    },
    async listCalendars() {
      await simulateRead("calendar.listCalendars");
      return store.getState().calendars;
    },
    async busyBlocks(fromMs, toMs, calendarIds) {
      await simulateRead("calendar.busyBlocks");
      return store
        .getState()
        .events.filter((event) => !event.isAllDay && !event.isFree)
        .filter((event) => calendarIds.includes(event.calendarId))
        .filter((event) => event.startMs < toMs && event.endMs > fromMs)
        .map(({ startMs, endMs, calendarId }) => ({
          start: new Date(startMs).toISOString(),
          end: new Date(endMs).toISOString(),
          calendarId,
        }));
    },
  };
}
