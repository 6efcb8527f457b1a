import { randomBytes } from "node:crypto";

import { createSampleDiary } from "../../../dev/sample/sampleDiary";
import { isDiskFullError } from "../../../src/db/database";
import { updateListItem } from "../../../src/db/repositories/listItems";
import { saveRecord } from "../../../src/db/repositories/records";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";
import { importFile, NOW, previewFile, readFixture, readStoredDiary } from "../../support/transfer";
import { VERSION_1_DIARY } from "./version1Diary";

const EXPORT_BYTES = readFixture("version1/export.json");
const NO_ADDITIONS = { items: [], fields: [], records: [] };

function createJson(overrides: object): string {
  return JSON.stringify({ format: "linen", version: 1, ...NO_ADDITIONS, ...overrides });
}

describe("a file is refused", () => {
  const item = buildItem("partner", "Sam");

  test.each([
    ["when it is empty", "", "empty"],
    ["when it is truncated", EXPORT_BYTES.subarray(0, 300), "damaged"],
    [
      "when it is truncated inside a character",
      EXPORT_BYTES.subarray(0, EXPORT_BYTES.indexOf("🌙") + 1),
      "damaged",
    ],
    ["when it is another app's JSON", '{"entries":[]}', "foreign"],
    ["when it is a JSON array", '[{"date":"2025-03-04"}]', "foreign"],
    ["when it is other binary data", randomBytes(5000), "foreign"],
    ["when it is prose", "Dear diary\nNothing happened.", "noTable"],
    ["when its version is newer", '{"format":"linen","version":2}', "newerVersion"],
    [
      "for a color that is not hexadecimal",
      createJson({ items: [{ ...item, color: "url(x)" }] }),
      "damaged",
    ],
    ["for an item id with a comma", createJson({ items: [{ ...item, id: "a-1,b-2" }] }), "damaged"],
    [
      "for two items with one id",
      createJson({ items: [item, { ...item, name: "Jo" }] }),
      "damaged",
    ],
  ])("%s", async (_description, input, reason) => {
    await expect(previewFile(await openTestDatabase(), input)).rejects.toMatchObject({ reason });
  });
});

test.each([
  [{ id: "new" }, "invalidValue", "id"],
  [{ id: "../settings" }, "invalidValue", "id"],
  [{ startAt: "2025-02-30T10:00:00.000Z" }, "invalidValue", "startAt"],
  [{ startAt: "0001-01-01T10:00:00.000Z" }, "invalidValue", "startAt"],
  [{ rating: 6 }, "invalidValue", "rating"],
  [{ notes: undefined }, "invalidValue", "notes"],
  [{ durationMin: 0 }, "durationMin", "durationMin"],
  [{ hrAvg: 120, hrMax: 90 }, "belowAverage", "hrMax"],
  [{ itemIds: ["item-99"] }, "unknownReference", "itemIds"],
  [{ itemIds: ["item-3"] }, "unknownReference", "itemIds"],
  [{ locationId: "item-1" }, "unknownReference", "locationId"],
  [{ customValues: { "field-2": "many" } }, "invalidValue", "Hours of sleep"],
  [{ id: "record-1" }, "duplicateId", "id"],
])("a record with %j is listed, and the other is offered", async (overrides, reason, field) => {
  const validRecord = buildRecord({ id: "record-1" });
  const records = [validRecord, { ...buildRecord(), ...overrides }];
  const json = createJson({ ...VERSION_1_DIARY, records });
  const { source, plan } = await previewFile(await openTestDatabase(), json);
  expect(source.unreadableRows).toMatchObject([{ rowNumber: 2, reason, location: { field } }]);
  expect(plan.additions.records).toEqual([validRecord]);
});

test("restores a record that looks future", async () => {
  const records = [buildRecord({ startAt: "2031-05-01T20:00" })];
  const plan = await importFile(await openTestDatabase(), createJson({ records }));
  expect(plan.additions.records).toEqual(records);
});

test("reads an export that an editor saved with a byte order mark and CRLF", async () => {
  const text = `\ufeff${EXPORT_BYTES.toString().replaceAll("\n", "\r\n")}`;
  expect((await importFile(await openTestDatabase(), text)).additions).toEqual(VERSION_1_DIARY);
});

test("a preview writes nothing", async () => {
  const database = await openTestDatabase();
  await previewFile(database, EXPORT_BYTES);
  expect(await readStoredDiary(database)).toEqual(NO_ADDITIONS);
});

test("a truncated file, then a valid file twice, gives one import", async () => {
  const database = await openTestDatabase();
  await expect(importFile(database, EXPORT_BYTES.subarray(0, -20))).rejects.toThrow("damaged");
  expect(await readStoredDiary(database)).toEqual(NO_ADDITIONS);
  await importFile(database, EXPORT_BYTES);
  await importFile(database, EXPORT_BYTES);
  expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
});

test("a renamed partner's old name does not come back", async () => {
  const database = await openTestDatabase(VERSION_1_DIARY);
  await updateListItem(database, buildItem("partner", "Zo", { id: "item-1" }));
  expect(await importFile(database, EXPORT_BYTES)).toMatchObject({
    additions: NO_ADDITIONS,
    presentCount: 2,
    differingCount: 0,
  });
});

test("keeps a stored record that differs from the file's, and counts it", async () => {
  const record = buildRecord({ notes: "Before" });
  const database = await openTestDatabase({ records: [record] });
  await saveRecord(database, { ...record, notes: "After" });
  const plan = await importFile(database, createJson({ records: [record] }));
  expect(plan).toMatchObject({ presentCount: 1, differingCount: 1 });
  expect((await readStoredDiary(database)).records).toMatchObject([{ notes: "After" }]);
});

test("matches an item with another id by name, ignoring case", async () => {
  const storedItem = buildItem("partner", "Émile");
  const fileItem = buildItem("partner", "émile");
  const json = createJson({
    items: [fileItem],
    records: [buildRecord({ itemIds: [fileItem.id] })],
  });
  const { additions } = await importFile(await openTestDatabase({ items: [storedItem] }), json);
  expect(additions).toMatchObject({ items: [], records: [{ itemIds: [storedItem.id] }] });
});

test("tags a record once when two of its items match one stored item", async () => {
  const storedItem = buildItem("partner", "Alex");
  const items = [{ ...storedItem, name: "Sam" }, buildItem("partner", "Alex")];
  const json = createJson({
    items,
    records: [buildRecord({ itemIds: items.map(({ id }) => id) })],
  });
  const { additions } = await importFile(await openTestDatabase({ items: [storedItem] }), json);
  expect(additions.records).toMatchObject([{ itemIds: [storedItem.id] }]);
});

test("appends new items behind the stored ones", async () => {
  const database = await openTestDatabase({
    items: [buildItem("partner", "Jo", { sortOrder: 7 })],
  });
  await importFile(database, EXPORT_BYTES);
  const partners = (await readStoredDiary(database)).items.filter(({ kind }) => kind === "partner");
  expect(partners.map(({ name }) => name)).toEqual(["Jo", "Zoë", "Sam"]);
});

test("does not put values into a stored field of another type", async () => {
  const field = { id: "field-2", label: "Hours of sleep", type: "bool", sortOrder: 0 } as const;
  const database = await openTestDatabase({ fields: [field] });
  await importFile(database, EXPORT_BYTES);
  const { fields, records } = await readStoredDiary(database);
  const numberField = fields.find(({ type }) => type === "number");
  expect(records[0]?.customValues[numberField?.id ?? ""]).toBe("7.5");
  expect(records[0]?.customValues[field.id]).toBeUndefined();
});

test("a full disk rolls the whole import back", async () => {
  const database = await openTestDatabase(VERSION_1_DIARY);
  await database.getAll("PRAGMA max_page_count = 250");
  const json = createJson(createSampleDiary({ recordCount: 3000, dayCount: 900, now: NOW }));
  expect(await importFile(database, json).catch(isDiskFullError)).toBe(true);
  expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
});
