import type { KeyValueStorage } from "../../src/core/services/KeyValueStorage";
import { type Fault, simulateCall } from "./Fault";
import { createStore, type Store } from "./Store";

export interface StorageState {
  entries: Record<string, string>;
  readFault: Fault;
  writeFault: Fault;
  delayMs: number;
}

export type FakeStorage = KeyValueStorage & Store<StorageState>;

export function createFakeStorage(
  initial?: Partial<StorageState>,
): FakeStorage {
  const store = createStore<StorageState>(
    { entries: {}, readFault: "none", writeFault: "none", delayMs: 0 },
    initial,
  );
  return {
    ...store,
    async getMany(keys) {
      const { readFault, delayMs } = store.getState();
      await simulateCall("storage.getMany", readFault, delayMs);
      const { entries } = store.getState();
      return Object.fromEntries(keys.map((key) => [key, entries[key] ?? null]));
    },
    async setMany(entries) {
      const { writeFault, delayMs } = store.getState();
      await simulateCall("storage.setMany", writeFault, delayMs);
      store.setState({ entries: { ...store.getState().entries, ...entries } });
    },
  };
}
