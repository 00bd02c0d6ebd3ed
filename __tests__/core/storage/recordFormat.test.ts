import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import {
  readRecords,
  writeChangedRecords,
} from "../../../src/core/storage/recordPersistence";
import { createDefaultRecords } from "../../../src/models/AppRecords";
// Installed apps hold this format. Never edit the fixture: add one per format version.
import version1 from "./fixtures/version1.json";

const VERSION_1_ENTRIES = Object.fromEntries(
  Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]),
);
const VERSION_1_RECORDS = Object.fromEntries(
  Object.entries(version1).map(([key, { data }]) => [
    key.replace("emberbell.", ""),
    data,
  ]),
);

function createServices(replacedEntries = {}) {
  return createFakeServices({
    storage: { entries: { ...VERSION_1_ENTRIES, ...replacedEntries } },
  });
}

describe("format version 1", () => {
  it("reads every field of every record", async () => {
    expect(await readRecords(createServices())).toEqual(VERSION_1_RECORDS);
  });

  it("is the format that is written", async () => {
    const records = await readRecords(createServices());
    const services = createFakeServices();
    await writeChangedRecords(services, records, null);
    expect(services.storage.getState().entries).toEqual(VERSION_1_ENTRIES);
  });
});

describe("a corrupt record", () => {
  it.each(["", '{"version":1,"da', "null", "42", "[]", '{"version":1}'])(
    "%j takes its default and leaves the other records intact",
    async (text) => {
      const services = createServices({ "emberbell.hourMask": text });
      expect(await readRecords(services)).toEqual({
        ...VERSION_1_RECORDS,
        hourMask: createDefaultRecords("en").hourMask,
      });
    },
  );

  it("is logged", async () => {
    const services = createServices({ "emberbell.hourMask": "{" });
    await readRecords(services);
    expect(services.errorLog.getState().reports).toMatchObject([
      { operation: "decodeRecord(hourMask)" },
    ]);
  });
});

it("keeps the data of a record with an invalid version field", async () => {
  const text = JSON.stringify({
    ...version1["emberbell.settings"],
    version: "x",
  });
  const services = createServices({ "emberbell.settings": text });
  expect(await readRecords(services)).toEqual(VERSION_1_RECORDS);
});

it("rejects a record of a later format version", async () => {
  const services = createServices({
    "emberbell.settings": '{"version":2,"data":{}}',
  });
  await expect(readRecords(services)).rejects.toThrow("format version 2");
});
