import type { ErrorLog } from "./ErrorLog";

/** Runs a step whose failure must not stop its caller, and logs the failure. */
export async function runOptionalStep(
  errorLog: ErrorLog,
  operation: string,
  step: () => Promise<void>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    errorLog.report(operation, error);
  }
}
