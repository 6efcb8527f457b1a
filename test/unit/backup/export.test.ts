import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { createSampleDiary } from "../../../dev/sample/sampleDiary";
import { deleteRecord } from "../../../src/db/repositories/records";
import type { Diary } from "../../../src/domain/diary";
import {
  createExportFile,
  type ExportRequest,
} from "../../../src/features/backup/export/createExportFile";
import { validatePassword } from "../../../src/features/backup/export/passwordValidation";
import { readBackup, readImportFile } from "../../../src/features/backup/import/readImportFile";
import { WrongPasswordError } from "../../../src/services/encryptedBackup";
import { buildItem, buildRecord } from "../../support/builders";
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
import { VERSION_1_DIARY, VERSION_1_PASSWORD } from "./version1Diary";

const BACKUP_REQUEST = { format: "backup", password: "long enough" } as const;

let services: ReturnType<typeof createStorageServices>;
beforeEach(() => {
  services = createStorageServices(createTemporaryDirectory());
});

async function exportDiary(diary: Partial<Diary>, request: ExportRequest): Promise<string> {
  const database = await openTestDatabase(diary);
  return (await createExportFile(database, services, request, NOW, ignoreProgress)).path;
}

describe("JSON", () => {
  test("holds the version and the diary, and nothing else", async () => {
    const path = await exportDiary(VERSION_1_DIARY, { format: "json" });
    expect(JSON.parse(readFileSync(path, "utf8"))).toEqual({
      format: "linen",
      version: 1,
      exportedAt: "2027-01-23T22:12:00.000Z",
      ...VERSION_1_DIARY,
    });
  });

  test("is a snapshot, although a record is deleted between two batches", async () => {
    const diary = createSampleDiary({ recordCount: 1200, dayCount: 900, now: NOW });
    const database = await openTestDatabase(diary);
    let deletion: Promise<void> | undefined;
    const { path } = await createExportFile(database, services, { format: "json" }, NOW, () => {
      deletion ??= deleteRecord(database, diary.records.at(-1)?.id ?? "");
    });
    await deletion;
    expect((JSON.parse(readFileSync(path, "utf8")) as Diary).records).toHaveLength(1200);
  });
});

describe("CSV", () => {
  test("is the canonical file, with a byte order mark and CRLF between rows", async () => {
    const database = await openTestDatabase();
    const canonicalText = readFixture("import/canonical.csv").toString();
    await importFile(database, canonicalText);
    const path = await exportDiary(await readStoredDiary(database), { format: "csv" });
    const expectedText = `\ufeff${canonicalText.replace(/\n(?!so I did)/g, "\r\n")}`;
    expect(readFileSync(path, "utf8")).toBe(expectedText);
  });

  test.each(["n/a", "—", "-"])("restores a partner and a place named %j", async (name) => {
    const [partner, place] = [buildItem("partner", name), buildItem("place", name)];
    const records = [buildRecord({ itemIds: [partner.id], locationId: place.id })];
    const path = await exportDiary({ items: [partner, place], records }, { format: "csv" });
    const { additions } = await importFile(await openTestDatabase(), readFileSync(path));
    expect(additions.items).toMatchObject([
      { kind: "partner", name },
      { kind: "place", name },
    ]);
  });

  test("escapes a formula, a separator and a quote, and appends the custom fields", async () => {
    const items = [buildItem("partner", "=1+1"), buildItem("partner", "Lee, Jo")];
    const field = { id: "field-1", label: "Sleep", type: "number", sortOrder: 0 } as const;
    const record = buildRecord({
      itemIds: items.map(({ id }) => id),
      notes: 'a, "b"\nc',
      customValues: { "field-1": "-1.5" },
    });
    const path = await exportDiary(
      { items, fields: [field], records: [record] },
      { format: "csv" },
    );
    const [header, row] = readFileSync(path, "utf8").split("\r\n");
    expect(header).toMatch(/,hr_max,Sleep \[number\]$/);
    expect(row).toBe(
      `2027-01-22T22:40:00+01:00,30,"'=1+1 | Lee\\, Jo",,none,,,,,"a, ""b""\nc",,,,-1.5`,
    );
  });
});

describe("the import size limit", () => {
  test.each([{ format: "json" } as const, BACKUP_REQUEST])(
    "refuses and deletes a larger $format file",
    async (request) => {
      services.fileTransfer.getByteCount = async () => 100_000_001;
      await expect(exportDiary({}, request)).rejects.toMatchObject({ reason: "tooLarge" });
      expect(existsSync(services.fileTransfer.temporaryDirectory)).toBe(false);
    },
  );

  test.each([
    ["json", 100_000_000],
    ["csv", 100_000_001],
  ] as const)("allows a %s file of %d bytes", async (format, byteCount) => {
    services.fileTransfer.getByteCount = async () => byteCount;
    expect(existsSync(await exportDiary({}, { format }))).toBe(true);
  });
});

describe("temporary files", () => {
  test.each([
    [{ format: "json" } as const, "export-2027-01-23.json"],
    [{ format: "csv" } as const, "export-2027-01-23.csv"],
    [BACKUP_REQUEST, "backup-2027-01-23.bin"],
  ])("%j is named %s", async (request, expectedName) => {
    expect(basename(await exportDiary({}, request))).toBe(expectedName);
  });

  test("an export removes the one before it", async () => {
    await exportDiary({}, { format: "json" });
    await exportDiary({}, { format: "csv" });
    expect(readdirSync(services.fileTransfer.temporaryDirectory)).toEqual([
      "export-2027-01-23.csv",
    ]);
  });
});

describe("backup", () => {
  function openBackup(bytes: Uint8Array, password = VERSION_1_PASSWORD): Promise<unknown> {
    const path = join(createTemporaryDirectory(), "backup.bin");
    writeFileSync(path, bytes);
    return readBackup(services, path, password, ignoreProgress);
  }

  async function createLongBackup(): Promise<Buffer> {
    const diary = createSampleDiary({ recordCount: 50, dayCount: 90, now: NOW });
    return readFileSync(
      await exportDiary(diary, { format: "backup", password: VERSION_1_PASSWORD }),
    );
  }

  test("holds no plaintext", async () => {
    const text = readFileSync(await exportDiary(VERSION_1_DIARY, BACKUP_REQUEST), "latin1");
    expect(text).not.toMatch(/Bedroom|SQLite|diary_export/);
  });

  test("is recognized by its content", async () => {
    const bytes = readFixture("version1/backup.bin");
    expect(await readImportFile(bytes, [], ignoreProgress)).toBe("encrypted");
  });

  test("is deleted when it does not read back as written", async () => {
    services.databaseStorage.readEncryptedBackup = async () => "{}";
    await expect(exportDiary({}, BACKUP_REQUEST)).rejects.toThrow("The reopened backup differs");
    expect(existsSync(services.fileTransfer.temporaryDirectory)).toBe(false);
  });

  test.each(["creme brulee's", "", "x'00'"])("does not open with %j", async (password) => {
    const bytes = readFixture("version1/backup.bin");
    await expect(openBackup(bytes, password)).rejects.toBeInstanceOf(WrongPasswordError);
  });

  test("opens with the password in decomposed form", async () => {
    const path = getFixturePath("version1/backup.bin");
    const password = VERSION_1_PASSWORD.normalize("NFD");
    expect(await readBackup(services, path, password, ignoreProgress)).toMatchObject({
      source: { records: VERSION_1_DIARY.records },
    });
  });

  test("is reported as damaged when a byte of a later page changed", async () => {
    const bytes = await createLongBackup();
    bytes.writeUInt8(bytes.readUInt8(9000) ^ 1, 9000);
    await expect(openBackup(bytes)).rejects.toMatchObject({ reason: "damaged" });
  });

  test("is reported as damaged when pages are missing", async () => {
    const bytes = (await createLongBackup()).subarray(0, 8192);
    await expect(openBackup(bytes)).rejects.toMatchObject({ reason: "damaged" });
  });

  test.each(["", `x'${"ab".repeat(32)}'`])("is not written with %j", async (password) => {
    await expect(exportDiary({}, { format: "backup", password })).rejects.toThrow("password is");
  });
});

test.each([
  ["1234567", "1234567", "tooShort"],
  ["x'abcdef'", "x'abcdef'", "reserved"],
  ["12345678", "12345679", "mismatch"],
  ["déjà vu!", "déjà vu!".normalize("NFD"), null],
])("the password %j repeated as %j gives %s", (password, repetition, expectedError) => {
  expect(validatePassword(password, repetition)).toBe(expectedError);
});
