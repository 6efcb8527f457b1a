import { readFileSync, writeFileSync } from "node:fs";

import { writeDiary } from "../../../dev/sample/sampleDiary";
import { openDatabase } from "../../../src/db/openDatabase";
import { getLatestRecords } from "../../../src/db/repositories/records";
import { UnreadableDatabaseError } from "../../../src/services/databaseStorage";
import { buildRecord } from "../../support/builders";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";

type StorageServices = ReturnType<typeof createStorageServices>;

const record = buildRecord({ notes: "A private sentence" });

async function createStoredDiary() {
  const services = createStorageServices(createTemporaryDirectory());
  const database = await openDatabase(services);
  await writeDiary(database, { records: [record] });
  await database.close();
  return services;
}

async function readRecords(services: StorageServices) {
  const database = await openDatabase(services);
  const records = await getLatestRecords(database, 10);
  await database.close();
  return records;
}

test("reopens a stored diary", async () => {
  expect(await readRecords(await createStoredDiary())).toEqual([record]);
});

test("stores no plain text in the file", async () => {
  const { databaseStorage } = await createStoredDiary();
  expect(readFileSync(databaseStorage.databasePath, "latin1")).not.toMatch(
    /private sentence|SQLite format/,
  );
});

test("commits durably with foreign keys on", async () => {
  const database = await openDatabase(await createStoredDiary());
  const pragmas = await database.getFirst(
    "SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys",
  );
  await database.close();
  expect(pragmas).toEqual({ journal_mode: "wal", synchronous: 2, foreign_keys: 1 });
});

test("a rejected key read creates no key and no file", async () => {
  const services = createStorageServices(createTemporaryDirectory());
  jest.spyOn(services.secretStorage, "get").mockRejectedValueOnce(new Error("Keychain locked"));
  await expect(openDatabase(services)).rejects.toThrow("Keychain locked");
  expect(await services.secretStorage.get("databaseKey")).toBeNull();
  expect(await services.databaseStorage.getFileState()).toBe("absent");
});

test("a fresh install clears a passcode that outlived the key", async () => {
  const services = createStorageServices(createTemporaryDirectory());
  await services.secretStorage.set("passcode", "stale");
  await readRecords(services);
  expect(await services.secretStorage.get("passcode")).toBeNull();
});

test("never replaces a stored key when the file looks absent", async () => {
  const services = await createStoredDiary();
  jest.spyOn(services.databaseStorage, "getFileState").mockResolvedValueOnce("absent");
  expect(await readRecords(services)).toEqual([record]);
});

test.each<[string, (services: StorageServices) => unknown]>([
  ["a missing key", ({ secretStorage }) => secretStorage.remove("databaseKey")],
  ["a wrong key", ({ secretStorage }) => secretStorage.set("databaseKey", "ab".repeat(32))],
  [
    "a damaged file",
    ({ databaseStorage }) => writeFileSync(databaseStorage.databasePath, Buffer.alloc(8192, 7)),
  ],
  ["a file of 0 bytes", ({ databaseStorage }) => writeFileSync(databaseStorage.databasePath, "")],
])("reports %s as unreadable and leaves the file as it is", async (_name, injectFault) => {
  const services = await createStoredDiary();
  await injectFault(services);
  const expectedBytes = readFileSync(services.databaseStorage.databasePath);
  await expect(openDatabase(services)).rejects.toBeInstanceOf(UnreadableDatabaseError);
  expect(readFileSync(services.databaseStorage.databasePath).equals(expectedBytes)).toBe(true);
});

test("a launch finishes a deletion that stopped after removing the key", async () => {
  const services = await createStoredDiary();
  await services.databaseStorage.writeDeletionMarker();
  jest
    .spyOn(services.databaseStorage, "deleteFiles")
    .mockRejectedValueOnce(new Error("Interrupted"));
  await expect(openDatabase(services)).rejects.toThrow("Interrupted");

  expect(await readRecords(services)).toEqual([]);
  expect(await services.databaseStorage.hasDeletionMarker()).toBe(false);
});
