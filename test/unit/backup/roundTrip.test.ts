import fc from "fast-check";
import { copyFileSync, mkdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { parse } from "papaparse";

import { writeDiary } from "../../../dev/sample/sampleDiary";
import { openDatabase } from "../../../src/db/openDatabase";
import { getSettings } from "../../../src/db/repositories/settings";
import type { Diary } from "../../../src/domain/diary";
import { formatDiaryCsv } from "../../../src/features/backup/csv/formatDiaryCsv";
import {
  createExportFile,
  type ExportRequest,
} from "../../../src/features/backup/export/createExportFile";
import { readBackup } from "../../../src/features/backup/import/readImportFile";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";
import { openTestDatabase } from "../../support/testDatabase";
import {
  getFixturePath,
  ignoreProgress,
  importFile,
  NOW,
  readFixture,
  readStoredDiary,
} from "../../support/transfer";
import { diaryArbitrary } from "./diaryArbitrary";
import { VERSION_1_DATABASE_KEY, VERSION_1_DIARY, VERSION_1_PASSWORD } from "./version1Diary";

/** Exports `diary`, deletes all data, imports the file and returns what is stored then. */
async function restoreAfterDeletion(diary: Diary, request: ExportRequest): Promise<Diary> {
  const directory = createTemporaryDirectory();
  const services = createStorageServices(directory);
  const originalDatabase = await openDatabase(services);
  await writeDiary(originalDatabase, diary);
  const file = await createExportFile(originalDatabase, services, request, NOW, ignoreProgress);
  const savedPath = join(directory, "saved");
  copyFileSync(file.path, savedPath);
  await originalDatabase.close();
  await services.databaseStorage.writeDeletionMarker();

  const database = await openDatabase(services);
  expect(await readStoredDiary(database)).toEqual({ items: [], fields: [], records: [] });
  const input =
    request.format === "backup"
      ? await readBackup(services, savedPath, request.password, ignoreProgress)
      : readFileSync(savedPath);
  await importFile(database, input);
  const restoredDiary = await readStoredDiary(database);
  await database.close();
  return restoredDiary;
}

/** The values that a CSV carries, with names in place of ids. */
function listCsvValues({ items, fields, records }: Diary): string[] {
  const names = new Map(items.map(({ id, kind, name }) => [id, `${kind}:${name}`]));
  const labels = new Map(fields.map(({ id, type, label }) => [id, `${type}:${label}`]));
  return records
    .map((record) =>
      JSON.stringify([
        Math.floor(Date.parse(record.startAt) / 1000),
        [record.durationMin, record.protection, record.rating, record.notes],
        [record.calories, record.hrAvg, record.hrMax],
        names.get(record.locationId ?? ""),
        record.itemIds.map((id) => names.get(id) ?? "").sort(),
        Object.entries(record.customValues)
          .map(([id, value]) => `${labels.get(id)}=${value}`)
          .sort(),
      ]),
    )
    .sort();
}

describe("export, Delete all data and restore", () => {
  test("give back an identical diary from JSON", async () => {
    await fc.assert(
      fc.asyncProperty(diaryArbitrary, async (diary) => {
        expect(await restoreAfterDeletion(diary, { format: "json" })).toEqual(diary);
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test("give back an identical diary from a backup", async () => {
    const passwordArbitrary = fc.string({ unit: "grapheme", minLength: 8 });
    await fc.assert(
      fc.asyncProperty(diaryArbitrary, passwordArbitrary, async (diary, password) => {
        expect(await restoreAfterDeletion(diary, { format: "backup", password })).toEqual(diary);
      }),
      { seed: 7, numRuns: 6 },
    );
  });

  test("give back every value that a CSV carries", async () => {
    await fc.assert(
      fc.asyncProperty(diaryArbitrary, async (diary) => {
        const restoredDiary = await restoreAfterDeletion(diary, { format: "csv" });
        expect(listCsvValues(restoredDiary)).toEqual(listCsvValues(diary));
      }),
      { seed: 7, numRuns: 120 },
    );
  });
});

test("importing a diary's own CSV finds every record present and equal", async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async (diary) => {
      const csv = await formatDiaryCsv(diary, ignoreProgress);
      expect(await importFile(await openTestDatabase(diary), csv)).toMatchObject({
        additions: { items: [], fields: [], records: [] },
        presentCount: diary.records.length,
        differingCount: 0,
      });
    }),
    { seed: 8, numRuns: 30 },
  );
});

test("no exported cell starts a formula", async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async (diary) => {
      const csv = await formatDiaryCsv(diary, ignoreProgress);
      const cells = parse<string[]>(csv, { delimiter: "," }).data.flat();
      const formulas = cells.filter(
        (cell) => /^\s*[=+\-@]/.test(cell) && Number.isNaN(Number(cell)),
      );
      expect(formulas).toEqual([]);
    }),
    { seed: 9 },
  );
});

describe("version 1", () => {
  test("the database opens whole", async () => {
    const services = createStorageServices(createTemporaryDirectory());
    const { databasePath } = services.databaseStorage;
    mkdirSync(dirname(databasePath));
    copyFileSync(getFixturePath("version1/linen.db"), databasePath);
    await services.secretStorage.set("databaseKey", VERSION_1_DATABASE_KEY);
    const database = await openDatabase(services);
    expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
    expect(await getSettings(database)).toMatchObject({ language: "de", theme: "ocean" });
    await database.close();
  });

  test("the JSON export restores whole", async () => {
    const database = await openTestDatabase();
    await importFile(database, readFixture("version1/export.json"));
    expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
  });

  test("the backup restores whole", async () => {
    const database = await openTestDatabase();
    const services = createStorageServices(createTemporaryDirectory());
    const path = getFixturePath("version1/backup.bin");
    await importFile(
      database,
      await readBackup(services, path, VERSION_1_PASSWORD, ignoreProgress),
    );
    expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
  });
});
