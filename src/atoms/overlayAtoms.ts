import { atom } from "jotai";

/** The number of open sheets and dialogs. */
export const overlayCountAtom = atom(0);
