import { saveRecord } from "../../../src/db/repositories/records";
import { countRecordsInsertedAfter } from "../../../src/db/repositories/transfer";
import { openTestDatabase } from "../../support/testDatabase";
import { importFile, readFixture } from "../../support/transfer";
import { VERSION_1_DIARY } from "./version1Diary";

test("an edit keeps the insertion time of an imported record", async () => {
  const database = await openTestDatabase();
  await importFile(database, readFixture("version1/export.json"));
  for (const record of VERSION_1_DIARY.records)
    await saveRecord(database, { ...record, rating: 1 });
  expect(await countRecordsInsertedAfter(database, "2027-01-01T00:00:00.000Z")).toBe(2);
});
