import { createSampleDiary, writeDiary } from "../../../dev/sample/sampleDiary";
import { isDiskFullError } from "../../../src/db/database";
import { MIGRATIONS, NewerDatabaseError } from "../../../src/db/migrations";
import { openDatabase } from "../../../src/db/openDatabase";
import { getLatestRecords } from "../../../src/db/repositories/records";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";

const diary = createSampleDiary({
  recordCount: 50,
  dayCount: 100,
  now: new Date("2027-01-23T22:00Z"),
});

const REBUILD_RECORD_TABLE = `
  CREATE TABLE record_copy AS SELECT * FROM record;
  DROP TABLE record;
  ALTER TABLE record_copy RENAME TO record;
  CREATE UNIQUE INDEX record_by_id ON record (id);`;

let services: ReturnType<typeof createStorageServices>;

beforeEach(async () => {
  services = createStorageServices(createTemporaryDirectory());
  const database = await openDatabase(services);
  await writeDiary(database, diary);
  await database.close();
});

async function readRecords(extraMigrations: string[] = []) {
  const database = await openDatabase(services, [...MIGRATIONS, ...extraMigrations]);
  const records = await getLatestRecords(database, 100);
  await database.close();
  return records.reverse();
}

test("rebuilding the record table keeps every tag and custom value", async () => {
  expect(await readRecords([REBUILD_RECORD_TABLE])).toEqual(diary.records);
});

test("a migration that throws halfway is rolled back", async () => {
  await expect(
    readRecords(["UPDATE record SET notes = 'lost'; SELECT missing FROM record"]),
  ).rejects.toMatchObject({ message: "no such column: missing" });
  expect(await readRecords()).toEqual(diary.records);
});

test("a migration that loses rows is rolled back", async () => {
  await expect(readRecords(["DELETE FROM record_tag"])).rejects.toThrow("changed a row count");
  expect(await readRecords()).toEqual(diary.records);
});

test("a migration that breaks a foreign key is rolled back", async () => {
  await expect(readRecords(["UPDATE record SET location_id = 'missing'"])).rejects.toThrow(
    "foreign key",
  );
  expect(await readRecords()).toEqual(diary.records);
});

test("a full disk during a migration is reported and loses nothing", async () => {
  const error = await readRecords([`PRAGMA max_page_count = 1; ${REBUILD_RECORD_TABLE}`]).catch(
    (reason) => reason,
  );
  expect(isDiskFullError(error)).toBe(true);
  expect(await readRecords()).toEqual(diary.records);
});

test("refuses a database from a later release", async () => {
  await readRecords(["CREATE TABLE later (id TEXT)"]);
  await expect(readRecords()).rejects.toBeInstanceOf(NewerDatabaseError);
});
