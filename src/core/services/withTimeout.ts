import pTimeout from "p-timeout";

/** Together these stay below the 30 seconds that iOS grants a background task. */
const TIMEOUTS_MS = { billing: 10_000, calendar: 5_000, widget: 3_000 };

/** Rejects if `call` does not settle within the service's timeout. */
export function withTimeout<Result>(
  serviceName: keyof typeof TIMEOUTS_MS,
  call: Promise<Result>,
): Promise<Result> {
  const milliseconds = TIMEOUTS_MS[serviceName];
  return pTimeout(call, {
    milliseconds,
    message: `The ${serviceName} service did not respond within ${milliseconds} ms`,
  });
}
