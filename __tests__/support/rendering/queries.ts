import { tz } from "@date-fns/tz";
import { screen } from "@testing-library/react-native";
import { format } from "date-fns/format";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";

export function getHeading(name: string | RegExp) {
  return screen.getByRole("heading", { name });
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

export function listTriggers(services: FakeServices) {
  return services.notifications.getState().triggers;
}

/** The local times of the pending triggers, ascending, such as "Tue 15:00". */
export function listTriggerTimes(services: FakeServices) {
  const timeZone = tz(services.clock.getTimeZone());
  return listTriggers(services).map(({ dueAtMs }) =>
    format(dueAtMs, "EEE HH:mm", { in: timeZone }),
  );
}

export function listOpenedPages(services: FakeServices) {
  return services.systemSettings.getState().openedPages;
}
