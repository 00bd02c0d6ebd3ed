import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from "react-native-localize";

import type { Clock } from "../core/services/Clock";

/** react-native-localize queries the OS on each call, whereas Hermes caches the time zone. */
export const clock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone,
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  uses24HourClock,
};
