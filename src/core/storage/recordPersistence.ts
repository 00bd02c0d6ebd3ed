import {
  type AppRecords,
  createDefaultRecords,
  parseRecords,
  type RecordName,
} from "../../models/AppRecords";
import { selectLanguage } from "../../models/Language";
import type { AppServices } from "../services/AppServices";
import { decodeRecord, encodeRecord, getStorageKey } from "./recordFormat";

export type StorageServices = Pick<
  AppServices,
  "clock" | "errorLog" | "storage"
>;

const RECORD_NAMES = Object.keys(createDefaultRecords("en")) as RecordName[];

export async function readRecords({
  clock,
  errorLog,
  storage,
}: StorageServices): Promise<AppRecords> {
  const texts = await storage.getMany(RECORD_NAMES.map(getStorageKey));
  const entries = RECORD_NAMES.map((name) => [
    name,
    decodeRecord(name, texts[getStorageKey(name)] ?? null, errorLog),
  ]);
  return parseRecords(
    Object.fromEntries(entries),
    selectLanguage(clock.getLanguageCodes()),
  );
}

/** Writes the records that are not identical to those in `savedRecords`, in one call. */
export async function writeChangedRecords(
  { storage }: StorageServices,
  records: AppRecords,
  savedRecords: AppRecords | null,
): Promise<void> {
  const entries = RECORD_NAMES.filter(
    (name) => records[name] !== savedRecords?.[name],
  ).map((name) => [getStorageKey(name), encodeRecord(records[name])]);
  if (entries.length > 0) {
    await storage.setMany(Object.fromEntries(entries));
  }
}
