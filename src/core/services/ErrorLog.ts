/** Writes to the device's own log. Nothing is transmitted. */
export interface ErrorLog {
  /** `operation` names what failed, such as "calendar.busyBlocks". */
  report(operation: string, error: unknown): void;
}
