import { writeDiary } from "../../dev/sample/sampleDiary";
import type { Database } from "../../src/db/database";
import { openDatabase } from "../../src/db/openDatabase";
import type { Diary } from "../../src/domain/diary";
import { createStorageServices } from "./storageServices";
import { createTemporaryDirectory } from "./temporaryDirectory";

const openDatabases: Database[] = [];

afterEach(async () => {
  await Promise.all(openDatabases.splice(0).map((database) => database.close()));
});

/** Opens a new encrypted database that holds `diary`. It is closed after the test. */
export async function openTestDatabase(diary: Partial<Diary> = {}): Promise<Database> {
  const database = await openDatabase(createStorageServices(createTemporaryDirectory()));
  openDatabases.push(database);
  await writeDiary(database, diary);
  return database;
}
