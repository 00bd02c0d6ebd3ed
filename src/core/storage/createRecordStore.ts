import { Mutex } from "async-mutex";

import type { AppRecords } from "../../models/AppRecords";
import { createObservable, type Observable } from "../state/createObservable";
import {
  readRecords,
  type StorageServices,
  writeChangedRecords,
} from "./recordPersistence";

export type RecordsUpdater = (records: AppRecords) => AppRecords;

/** The records' only owner. Storage errors set `failure`; they never reject. */
export interface RecordStore {
  /** `null` until a read has succeeded. */
  records: Observable<AppRecords | null>;
  failure: Observable<"read" | "write" | null>;
  /** Reads the records unless they are loaded. Resolves to whether they are. */
  loadRecords(): Promise<boolean>;
  /** Throws if the records are not loaded. */
  getRecords(): AppRecords;
  /** Applies `updater` synchronously, then saves. */
  updateRecords(updater: RecordsUpdater): Promise<void>;
  /** Writes all unsaved changes, including those of a failed write. */
  saveRecords(): Promise<void>;
}

export function createRecordStore(services: StorageServices): RecordStore {
  const records = createObservable<AppRecords | null>(null);
  const failure = createObservable<"read" | "write" | null>(null);
  const mutex = new Mutex();
  let savedRecords: AppRecords | null = null;

  function accessStorage(
    operation: "read" | "write",
    access: () => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await access();
        failure.setValue(null);
      } catch (error) {
        services.errorLog.report(`storage.${operation}`, error);
        failure.setValue(operation);
      }
    });
  }

  async function loadRecords(): Promise<boolean> {
    if (records.getValue() === null) {
      await accessStorage("read", async () => {
        // A concurrent call may have loaded the records in the meantime.
        savedRecords ??= await readRecords(services);
        records.setValue(records.getValue() ?? savedRecords);
      });
    }
    return records.getValue() !== null;
  }

  function getRecords(): AppRecords {
    const currentRecords = records.getValue();
    if (currentRecords === null) {
      throw new Error("getRecords requires a successful loadRecords call");
    }
    return currentRecords;
  }

  function saveRecords(): Promise<void> {
    return accessStorage("write", async () => {
      const currentRecords = getRecords();
      await writeChangedRecords(services, currentRecords, savedRecords);
      savedRecords = currentRecords;
    });
  }

  function updateRecords(updater: RecordsUpdater): Promise<void> {
    records.setValue(updater(getRecords()));
    return saveRecords();
  }

  return {
    records,
    failure,
    loadRecords,
    getRecords,
    updateRecords,
    saveRecords,
  };
}
