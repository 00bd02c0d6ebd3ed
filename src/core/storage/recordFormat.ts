import * as v from "valibot";

import type { RecordName } from "../../models/AppRecords";
import type { ErrorLog } from "../services/ErrorLog";

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({
  version: v.fallback(v.number(), FORMAT_VERSION),
  data: v.unknown(),
});

export function getStorageKey(recordName: RecordName): string {
  return `emberbell.${recordName}`;
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Returns the record's unvalidated data, or `undefined` if `text` is absent or
 * corrupt. Throws for a later format version, which must not be overwritten.
 */
export function decodeRecord(
  recordName: RecordName,
  text: string | null,
  errorLog: ErrorLog,
): unknown {
  if (text === null) {
    return undefined;
  }
  let envelope: v.InferOutput<typeof envelopeSchema>;
  try {
    envelope = v.parse(envelopeSchema, JSON.parse(text));
  } catch (error) {
    errorLog.report(`decodeRecord(${recordName})`, error);
    return undefined;
  }
  if (envelope.version > FORMAT_VERSION) {
    throw new Error(
      `Record ${recordName} has format version ${envelope.version}; the latest supported version is ${FORMAT_VERSION}`,
    );
  }
  return envelope.data;
}
