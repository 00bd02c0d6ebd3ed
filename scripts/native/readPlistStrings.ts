import { listCaptures } from "./listCaptures";

/** Returns the string, or array of strings, of each `key` at any depth of an XML plist. */
export function readPlistStrings(plist: string, key: string): string[] {
  const entry = new RegExp(
    `<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`,
    "gs",
  );
  return listCaptures(plist, entry).flatMap((value) =>
    listCaptures(value, /<string>(.*?)<\/string>/g),
  );
}
