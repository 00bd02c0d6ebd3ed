/** Reads the device's current values on every call. */
export interface Clock {
  getNowMs(): number;
  /** IANA time zone name. */
  getTimeZone(): string;
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
}
