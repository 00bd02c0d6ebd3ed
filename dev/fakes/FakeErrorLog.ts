import type { ErrorLog } from "../../src/core/services/ErrorLog";
import { createStore, type Store } from "./Store";

interface ErrorLogState {
  reports: { operation: string; error: unknown }[];
}

export type FakeErrorLog = ErrorLog & Store<ErrorLogState>;

export function createFakeErrorLog(): FakeErrorLog {
  const store = createStore<ErrorLogState>({ reports: [] });
  return {
    ...store,
    report: (operation, error) =>
      store.setState({
        reports: [...store.getState().reports, { operation, error }],
      }),
  };
}
