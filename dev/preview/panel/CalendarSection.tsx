import { TZDate } from "@date-fns/tz";
import { millisecondsInHour } from "date-fns/constants";
import { startOfHour } from "date-fns/startOfHour";
import type { ReactElement } from "react";

import type { FakeServices } from "../../fakes/createFakeServices";
import { type CalendarState, SAMPLE_CALENDARS } from "../../fakes/FakeCalendar";
import { changeSystemSetting } from "../device/deviceActions";
import { useStore } from "../useStore";
import {
  CheckboxField,
  DateTimeForm,
  Section,
  SelectField,
  TextList,
} from "./controls";
import { PERMISSION_OPTIONS, PROMPT_ANSWER_OPTIONS } from "./options";
import { formatDayAndTime } from "./panelText";

export function CalendarSection({
  services,
}: {
  services: FakeServices;
}): ReactElement {
  const { calendar, clock } = services;
  const { permission, promptAnswer, calendars, events } = useStore(calendar);
  const { timeZone } = useStore(clock);

  function changeCalendar(changes: Partial<CalendarState>): void {
    changeSystemSetting(services, () => calendar.setState(changes));
  }

  function addBusyEvent(startMs: number): void {
    const event = {
      calendarId: "work",
      startMs,
      endMs: startMs + millisecondsInHour,
    };
    changeCalendar({ events: [...events, event] });
  }

  return (
    <Section title="Calendar">
      <SelectField
        label="Calendar permission"
        value={permission}
        options={PERMISSION_OPTIONS}
        onChange={(value) => changeCalendar({ permission: value })}
      />
      <SelectField
        label="Calendar prompt"
        value={promptAnswer}
        options={PROMPT_ANSWER_OPTIONS}
        onChange={(value) => calendar.setState({ promptAnswer: value })}
      />
      <CheckboxField
        label="No calendars"
        value={calendars.length === 0}
        onChange={(isEmpty) =>
          changeCalendar({ calendars: isEmpty ? [] : SAMPLE_CALENDARS })
        }
      />
      <DateTimeForm
        label="One-hour busy event in Work"
        initialDate={startOfHour(new TZDate(clock.getNowMs(), timeZone))}
        submitLabel="Add"
        onSubmit={addBusyEvent}
      />
      {events.length > 0 && (
        <>
          <TextList
            label="Events"
            items={events.map(
              ({ startMs, endMs }) =>
                `${formatDayAndTime(startMs, timeZone)} to ${formatDayAndTime(endMs, timeZone)}`,
            )}
          />
          <button onClick={() => changeCalendar({ events: [] })}>
            Delete events
          </button>
        </>
      )}
    </Section>
  );
}
