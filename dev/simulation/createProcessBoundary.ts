import type { Unsubscribe } from "../../src/core/services/Unsubscribe";

/** Separates one process of the app from the device, which outlives it. */
interface ProcessBoundary {
  isAlive(): boolean;
  /** Removes the process's listeners, and makes its later calls reject without effect. */
  kill(): void;
  guardService<Service extends object>(service: Service): Service;
}

/** These methods return synchronously and are not steps of a rebuild. */
const SYNCHRONOUS_METHOD_PATTERN = /^(on[A-Z]|set\w+Handler$|isInForeground$)/;

/** `beforeCall` runs before each asynchronous call, and may kill the process. */
export function createProcessBoundary(
  beforeCall: (methodName: string) => void,
): ProcessBoundary {
  const unsubscribers: Unsubscribe[] = [];
  let isAlive = true;

  function callMethod(methodName: string, call: () => unknown): unknown {
    if (SYNCHRONOUS_METHOD_PATTERN.test(methodName)) {
      const result = call();
      if (typeof result === "function") {
        unsubscribers.push(result as Unsubscribe);
      }
      return result;
    }
    if (isAlive) {
      beforeCall(methodName);
    }
    return isAlive
      ? call()
      : Promise.reject(new Error(`A killed process called ${methodName}`));
  }

  return {
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    guardService: <Service extends object>(service: Service) =>
      Object.fromEntries(
        Object.entries(service).map(([methodName, method]) => [
          methodName,
          (...args: unknown[]) => callMethod(methodName, () => method(...args)),
        ]),
      ) as Service,
  };
}
