import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { servicesAtom } from "../atoms/runtimeAtoms";

type RequestState<Value> =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "loaded"; value: Value };

/** Calls `load` on mount and on `retry`. `load` must keep its identity between renders. */
export function useRequest<Value>(
  operation: string,
  load: () => Promise<Value>,
): [state: RequestState<Value>, retry: () => void] {
  const { errorLog } = useAtomValue(servicesAtom);
  const [state, setState] = useState<RequestState<Value>>({
    status: "loading",
  });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (isLoading) {
      load().then(
        (value) => setState({ status: "loaded", value }),
        (error: unknown) => {
          errorLog.report(operation, error);
          setState({ status: "failed" });
        },
      );
    }
  }, [errorLog, isLoading, load, operation]);

  return [state, () => setState({ status: "loading" })];
}
