import type { MeetingBlock } from "../../models/MeetingBlock";

export interface DeviceCalendar {
  id: string;
  name: string;
  /** The account that the calendar belongs to; may be empty. */
  accountName: string;
}

export interface Calendar {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Resolves to whether read access is granted. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Timed events that overlap the range and are not marked free. Empty `calendarIds` yields none. */
  busyBlocks(
    fromMs: number,
    toMs: number,
    calendarIds: string[],
  ): Promise<MeetingBlock[]>;
}
