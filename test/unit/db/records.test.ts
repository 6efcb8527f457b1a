import { getDayRecords, getDaySummaries } from "../../../src/db/repositories/calendar";
import { getDraft, saveDraft } from "../../../src/db/repositories/draft";
import { deleteRecord, getRecord, saveRecord } from "../../../src/db/repositories/records";
import { getMonthRange } from "../../../src/domain/dates";
import { createEditDraft } from "../../../src/domain/recordDraft";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";
import { setTimeZone } from "../../support/timeZone";

const alex = buildItem("partner", "Alex");
const sam = buildItem("partner", "Sam");
const bedroom = buildItem("place", "Bedroom");
const field = { id: "field", label: "Sleep", type: "number", sortOrder: 0 } as const;
const lists = { items: [alex, sam, bedroom], fields: [field] };
const record = buildRecord({
  itemIds: [alex.id],
  locationId: bedroom.id,
  protection: "condom",
  rating: 4,
  notes: `It's "quoted"; DROP TABLE record; -- 🌙\n{"a": 1}`,
  calories: 0,
  hrAvg: 100,
  hrMax: 130,
  healthSource: "manual",
  customValues: { field: "0" },
});

test("reads back every saved value", async () => {
  const database = await openTestDatabase(lists);
  await saveRecord(database, record);
  expect(await getRecord(database, record.id)).toEqual(record);
});

test("an edit replaces the tags and custom values", async () => {
  const database = await openTestDatabase({ ...lists, records: [record] });
  const editedRecord = { ...record, itemIds: [sam.id], customValues: {}, rating: null };
  await saveRecord(database, editedRecord);
  expect(await getRecord(database, record.id)).toEqual(editedRecord);
});

test("a tag's start and rating follow its record", async () => {
  const database = await openTestDatabase({ ...lists, records: [record] });
  await database.runTransaction((transaction) =>
    transaction.run("UPDATE record SET rating = 1, start_at = '2020-01-01T00:00:00.000Z'"),
  );
  expect(await database.getAll("SELECT start_at, rating FROM record_tag")).toEqual([
    { start_at: "2020-01-01T00:00:00.000Z", rating: 1 },
  ]);
});

test("deleting a record leaves no tag or custom value", async () => {
  const database = await openTestDatabase({ ...lists, records: [record] });
  await deleteRecord(database, record.id);
  expect(
    await database.getAll(
      "SELECT record_id FROM record_tag UNION SELECT record_id FROM custom_value",
    ),
  ).toEqual([]);
});

test("saving removes the draft", async () => {
  const database = await openTestDatabase(lists);
  await saveDraft(database, createEditDraft(record, [field], "."));
  await saveRecord(database, record);
  expect(await getDraft(database)).toBeNull();
});

test("a save that fails at its last statement leaves the stored record as it was", async () => {
  const database = await openTestDatabase({ ...lists, records: [record] });
  const invalidRecord = { ...record, notes: "Edited", itemIds: [], customValues: { missing: "1" } };
  await expect(saveRecord(database, invalidRecord)).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_FOREIGNKEY",
  });
  expect(await getRecord(database, record.id)).toEqual(record);
});

test("a failing transaction does not affect one that overlaps it", async () => {
  const database = await openTestDatabase(lists);
  const results = await Promise.allSettled([
    saveRecord(database, buildRecord({ durationMin: 0 })),
    saveRecord(database, record),
  ]);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});

test("closing waits for a queued write", async () => {
  const database = await openTestDatabase(lists);
  const results = await Promise.allSettled([saveRecord(database, record), database.close()]);
  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "fulfilled"]);
});

describe("calendar", () => {
  test("averages a day's ratings without the unrated records", async () => {
    const records = ([5, 2, null] as const).map((rating) => buildRecord({ rating }));
    const database = await openTestDatabase({ records });
    expect(await getDaySummaries(database, getMonthRange("2027-01"))).toEqual({
      "2027-01-22": { recordCount: 3, averageRating: 3.5 },
    });
  });

  test("keeps records on their local day when DST ends", async () => {
    const records = ["2025-10-26T23:30", "2025-10-27T00:00", "2025-10-31T23:59"].map((startAt) =>
      buildRecord({ startAt }),
    );
    const summaries = await getDaySummaries(
      await openTestDatabase({ records }),
      getMonthRange("2025-10"),
    );
    expect(Object.keys(summaries)).toEqual(["2025-10-26", "2025-10-27", "2025-10-31"]);
  });

  test("groups by the device's current time zone", async () => {
    const database = await openTestDatabase({
      records: [buildRecord({ startAt: "2027-02-01T00:30+01:00" })],
    });
    setTimeZone("America/Los_Angeles");
    expect(Object.keys(await getDaySummaries(database, getMonthRange("2027-01")))).toEqual([
      "2027-01-31",
    ]);
  });

  test("lists a day's records with their partners and place", async () => {
    const [summary] = await getDayRecords(
      await openTestDatabase({ ...lists, records: [record] }),
      "2027-01-22",
    );
    expect(summary?.items.map(({ name }) => name)).toEqual(["Alex", "Bedroom"]);
  });

  test("reads a month from the covering index", async () => {
    const database = await openTestDatabase();
    const getAll = jest.spyOn(database, "getAll");
    await getDaySummaries(database, getMonthRange("2027-01"));
    const [sql, parameters] = getAll.mock.calls[0]!;
    expect(
      JSON.stringify(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    ).toContain("SEARCH record USING COVERING INDEX record_by_start");
  });
});
