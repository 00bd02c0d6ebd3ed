import type { ErrorLog } from "../core/services/ErrorLog";

export const errorLog: ErrorLog = {
  report: (operation, error) => console.error(`${operation} failed`, error),
};
