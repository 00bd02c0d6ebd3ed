import { millisecondsInHour } from "date-fns/constants";

import {
  type AppRecords,
  changeNotices,
  changeSettings,
} from "../../models/AppRecords";
import type { MeetingBlock } from "../../models/MeetingBlock";
import { SEARCH_DURATION_MS } from "../cues/findCues";
import type { AppServices } from "../services/AppServices";
import { withTimeout } from "../services/withTimeout";
import type { RecordStore } from "../storage/createRecordStore";

/** Covers the cues that came due just before the rebuild. */
const LOOKBEHIND_MS = millisecondsInHour;

function setMeetingBlocks(
  records: AppRecords,
  meetingBlocks: MeetingBlock[],
): AppRecords {
  const isUnchanged =
    JSON.stringify(meetingBlocks) === JSON.stringify(records.meetingBlocks);
  return isUnchanged ? records : { ...records, meetingBlocks };
}

function revokeCalendarSync(records: AppRecords): AppRecords {
  const withoutSync = changeSettings(records, { calendarSync: false });
  return changeNotices(setMeetingBlocks(withoutSync, []), {
    calendarAccess: "revoked",
  });
}

/** Re-reads the busy times. Rejects, leaving the cached blocks, if the calendar fails or is slow. */
export async function refreshMeetingBlocks(
  { calendar, clock }: AppServices,
  recordStore: RecordStore,
): Promise<void> {
  const { calendarSync, calendarIds } = recordStore.getRecords().settings;
  if (!calendarSync) {
    return recordStore.updateRecords((records) =>
      setMeetingBlocks(records, []),
    );
  }
  if (!(await withTimeout("calendar", calendar.hasPermission()))) {
    return recordStore.updateRecords(revokeCalendarSync);
  }
  const nowMs = clock.getNowMs();
  const blocks = await withTimeout(
    "calendar",
    calendar.busyBlocks(
      nowMs - LOOKBEHIND_MS,
      nowMs + SEARCH_DURATION_MS,
      calendarIds,
    ),
  );
  return recordStore.updateRecords((records) =>
    setMeetingBlocks(records, blocks),
  );
}
