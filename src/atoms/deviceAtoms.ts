import { atom } from "jotai";

import { createFormatter } from "../core/i18n/createFormatter";
import { languageAtom } from "./recordAtoms";
import { createMirrorAtom, runtimeAtom } from "./runtimeAtoms";

export const deviceStateAtom = createMirrorAtom(
  ({ deviceState }) => deviceState,
);

export const isInForegroundAtom = atom(
  (get) => get(deviceStateAtom).isInForeground,
);
export const timeZoneAtom = atom((get) => get(deviceStateAtom).timeZone);
export const uses24HourClockAtom = atom(
  (get) => get(deviceStateAtom).uses24HourClock,
);

export const formatterAtom = atom((get) =>
  createFormatter(get(runtimeAtom).i18n.getFixedT(get(languageAtom)), {
    timeZone: get(timeZoneAtom),
    uses24HourClock: get(uses24HourClockAtom),
  }),
);
