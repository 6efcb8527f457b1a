import { fireEvent, screen } from "expo-router/testing-library";
import { existsSync, readdirSync, readFileSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createSampleDiary } from "../../dev/sample/sampleDiary";
import { getSettings } from "../../src/db/repositories/settings";
import type { Diary } from "../../src/domain/diary";
import { buildRecord } from "../support/builders";
import { enterPasscode, renderUnlockedApp, setLifecycle } from "../support/lock";
import {
  advanceTime,
  getAppDatabase,
  getStoredRecords,
  launchApp,
  prepareServices,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/renderApp";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import type { TestServices } from "../support/testServices";
import { getFixturePath, NOW, readStoredDiary } from "../support/transfer";
import { VERSION_1_DIARY, VERSION_1_PASSWORD } from "../unit/backup/version1Diary";

function buildRecords(
  recordCount: number,
  createdAt = "2027-01-20T10:00:00.000Z",
): Diary["records"] {
  return Array.from({ length: recordCount }, () => buildRecord({ createdAt }));
}

function writeFile(content: string): string {
  const path = join(createTemporaryDirectory(), "diary.txt");
  writeFileSync(path, content);
  return path;
}

async function chooseFile(services: TestServices, path: string): Promise<void> {
  services.fileTransfer.pathToPick = path;
  await pressControl(/^Choose (a|another) file$/);
}

/** Returns a promise that a service can wait for, and the function that resolves it. */
function createGate(): [gate: Promise<void>, openGate: () => void] {
  let openGate = (): void => {};
  const gate = new Promise<void>((resolve) => {
    openGate = resolve;
  });
  return [gate, openGate];
}

describe("Your data", () => {
  test("shows the last export and the records that came since", async () => {
    const records = [...buildRecords(2, "2027-01-01T10:00:00.000Z"), ...buildRecords(3)];
    const settings = { lastExportedAt: "2027-01-03T10:00:00.000Z" };
    await renderApp({ url: "/data", diary: { records }, settings });
    expect(screen.getByText("5 records, on this phone only")).toBeOnTheScreen();
    expect(screen.getByText("Exported Jan 3 · 3 records since")).toBeOnTheScreen();
  });

  test("shares the JSON export and records its date", async () => {
    const { fileTransfer } = await renderApp({ url: "/data", diary: VERSION_1_DIARY });
    await pressControl("Export as JSON");
    const sharedText = readFileSync(fileTransfer.sharedPaths[0] ?? "", "utf8");
    expect(JSON.parse(sharedText)).toMatchObject(VERSION_1_DIARY);
    expect(screen.getByText("Exported Jan 23")).toBeOnTheScreen();
  });

  test("does not count a cancelled share", async () => {
    const services = await renderApp({ url: "/data" });
    services.fileTransfer.isShareCancelled = true;
    await pressControl("Export as JSON");
    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
    expect((await getSettings(getAppDatabase(services))).lastExportedAt).toBeNull();
  });

  test("shares once after a double tap", async () => {
    const { fileTransfer } = await renderApp({ url: "/data" });
    const row = screen.getByRole("button", { name: "Export as JSON" });
    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTime();
    expect(fileTransfer.sharedPaths).toHaveLength(1);
  });

  test("explains a full disk", async () => {
    const { fileTransfer } = await renderApp({ url: "/data" });
    fileTransfer.writeText = () => Promise.reject(new Error("No space left on device"));
    await pressControl("Export as spreadsheet, CSV");
    expect(screen.getByRole("alert")).toHaveTextContent(/out of storage/);
  });

  test("makes no backup when the passwords differ", async () => {
    const { fileTransfer } = await renderApp({ url: "/data" });
    await pressControl("Back up with a password");
    await typeText("Password", "long enough");
    await typeText("Repeat password", "long enouhg");
    await pressControl("Create backup");
    expect(screen.getByRole("alert")).toHaveTextContent("The passwords don’t match.");
    expect(fileTransfer.sharedPaths).toEqual([]);
  });

  test("shares a backup that opens with the typed password", async () => {
    const services = await renderApp({ url: "/data", diary: VERSION_1_DIARY });
    await pressControl("Back up with a password");
    await typeText("Password", "long enough");
    await typeText("Repeat password", "long enough");
    await pressControl("Create backup");
    const [path = ""] = services.fileTransfer.sharedPaths;
    const json = await services.databaseStorage.readEncryptedBackup(path, "long enough");
    expect(JSON.parse(json)).toMatchObject(VERSION_1_DIARY);
  });
});

describe("temporary files", () => {
  test("are removed at the next launch", async () => {
    const services = await renderApp({ url: "/data" });
    await pressControl("Export as JSON");
    await restartApp(services);
    expect(existsSync(services.fileTransfer.temporaryDirectory)).toBe(false);
  });

  test("do not fail the launch when they cannot be removed", async () => {
    const services = await prepareServices();
    services.fileTransfer.deleteTemporaryFiles = () => Promise.reject(new Error("Access denied"));
    await launchApp(services);
    expect(screen.getByText("No records yet")).toBeOnTheScreen();
  });
});

describe("with the lock on", () => {
  test.each(["Export as JSON", "Export as spreadsheet, CSV"])(
    "%s waits for the passcode",
    async (label) => {
      const { fileTransfer } = await renderUnlockedApp({ url: "/data" });
      await pressControl(label);
      expect(fileTransfer.sharedPaths).toHaveLength(0);
      await enterPasscode();
      expect(fileTransfer.sharedPaths).toHaveLength(1);
    },
  );

  test("a backup waits for the passcode", async () => {
    await renderUnlockedApp({ url: "/data" });
    await pressControl("Back up with a password");
    expect(screen.queryByLabelText("Repeat password", { includeHiddenElements: true })).toBeNull();
    await enterPasscode();
    expect(screen.getByLabelText("Repeat password")).toBeOnTheScreen();
  });

  test("a file that is ready while the app is locked is shared after unlocking", async () => {
    const services = await renderUnlockedApp({ url: "/data" });
    const { fileTransfer } = services;
    const [gate, openGate] = createGate();
    fileTransfer.deleteTemporaryFiles = () => gate;
    await pressControl("Export as JSON");
    await enterPasscode();
    await setLifecycle(services, "background");
    openGate();
    await advanceTime(1000);
    await setLifecycle(services, "active");
    expect(fileTransfer.sharedPaths).toHaveLength(0);
    await enterPasscode();
    expect(fileTransfer.sharedPaths).toHaveLength(1);
  });

  test("an import resumes after the picker has locked the app", async () => {
    const services = await renderUnlockedApp({ url: "/import" });
    const { fileTransfer } = services;
    const [gate, openGate] = createGate();
    const pickFile = fileTransfer.pickFile.bind(fileTransfer);
    fileTransfer.pickFile = (maxByteCount) => gate.then(() => pickFile(maxByteCount));
    await chooseFile(services, getFixturePath("import/canonical.csv"));
    await setLifecycle(services, "background");
    await advanceTime(1000);
    openGate();
    await setLifecycle(services, "active");
    expect(screen.queryByText("3 records to add")).toBeNull();
    await enterPasscode();
    expect(screen.getByText("3 records to add")).toBeOnTheScreen();
  });
});

describe("the reminder", () => {
  test("is absent at 19 records since the last export", async () => {
    const records = [...buildRecords(5, "2027-01-01T10:00:00.000Z"), ...buildRecords(19)];
    await renderApp({
      diary: { records },
      settings: { lastExportedAt: "2027-01-03T10:00:00.000Z" },
    });
    expect(screen.queryByText("Time for a backup?")).toBeNull();
  });

  test("leads to Your data at 20 records", async () => {
    await renderApp({ diary: { records: buildRecords(20) } });
    await pressControl("Back up");
    expect(screen.getByText("20 records, on this phone only")).toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    const services = await renderApp({ diary: { records: buildRecords(20) } });
    await pressControl("Later");
    await restartApp(services);
    expect(screen.queryByText("Time for a backup?")).toBeNull();
  });
});

describe("import", () => {
  async function openFile(path: string, diary?: Diary): Promise<TestServices> {
    const services = await renderApp({ url: "/import", diary });
    await chooseFile(services, path);
    return services;
  }

  test("restores a backup from the empty calendar, after a wrong password", async () => {
    const services = await renderApp();
    await pressControl("Restore a backup");
    await chooseFile(services, getFixturePath("version1/backup.bin"));
    await typeText("Password", "wrong password");
    await pressControl("Open backup");
    expect(screen.getByRole("alert")).toHaveTextContent(/password doesn’t open this file/);
    await typeText("Password", VERSION_1_PASSWORD);
    await pressControl("Open backup");
    await pressControl("Import 2 records");
    await pressControl("Go to the calendar");
    expect(screen.queryByText("No records yet")).toBeNull();
    expect(await readStoredDiary(getAppDatabase(services))).toEqual(VERSION_1_DIARY);
  });

  test.each(["import/canonical.csv", "import/windows-1252.csv"])(
    "deletes its copy of %s",
    async (fixture) => {
      const { fileTransfer } = await openFile(getFixturePath(fixture));
      expect(readdirSync(fileTransfer.temporaryDirectory)).toEqual([]);
    },
  );

  test("deletes its copy of a backup that is left unopened", async () => {
    const { fileTransfer } = await openFile(getFixturePath("version1/backup.bin"));
    await pressControl("Back");
    expect(readdirSync(fileTransfer.temporaryDirectory)).toEqual([]);
  });

  test("stays disabled until every question is answered", async () => {
    const services = await openFile(getFixturePath("import/ambiguous-dates.csv"));
    await pressControl("March 4, 2025", "radio");
    expect(screen.getByRole("button", { name: "Import 2 records" })).toBeDisabled();
    await pressControl("Condom", "radio");
    await pressControl("Import 2 records");
    expect(await getStoredRecords(services)).toMatchObject([
      { startAt: "2025-03-05T21:00:00.000Z", protection: "condom" },
      { startAt: "2025-03-04T20:30:00.000Z", protection: "condom" },
    ]);
  });

  test("lists each unreadable row with its field and reason", async () => {
    await openFile(getFixturePath("import/invalid-rows.csv"));
    await pressControl("Rows that can’t be read, 3");
    expect(screen.getByText("Row 5")).toBeOnTheScreen();
    expect(screen.getByText("Duration: 0")).toBeOnTheScreen();
    expect(screen.getByText("Enter whole minutes from 1 to 1,440.")).toBeOnTheScreen();
  });

  test("lists the items that it would create", async () => {
    await openFile(getFixturePath("import/canonical.csv"));
    await pressControl("New in your lists, 4");
    expect(screen.getByText("Hotel")).toBeOnTheScreen();
  });

  test("says that a differing record is kept", async () => {
    const records = VERSION_1_DIARY.records.map((record) => ({ ...record, rating: 4 as const }));
    await openFile(getFixturePath("version1/export.json"), { ...VERSION_1_DIARY, records });
    expect(screen.getByText("1 differs from the file. Your version is kept.")).toBeOnTheScreen();
  });

  test("applies a corrected column", async () => {
    const csv = "Date,Duration,Protection,Grade\n2025-03-04 21:30,30,none,5\n";
    const services = await openFile(writeFile(csv));
    await pressControl("Columns, Not imported: Grade, 3 of 4");
    await pressControl("Grade, 5, Not imported");
    await pressControl("Rating", "radio");
    await pressControl("Done");
    await pressControl("Import 1 record");
    expect(await getStoredRecords(services)).toMatchObject([{ rating: 5 }]);
  });

  test("says to save a Windows-1252 file as CSV UTF-8", async () => {
    await openFile(getFixturePath("import/windows-1252.csv"));
    expect(screen.getByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
  });

  test("refuses a file over 100 MB", async () => {
    const path = writeFile("");
    truncateSync(path, 100_000_001);
    await openFile(path);
    expect(screen.getByText(/larger than 100 MB/)).toBeOnTheScreen();
  });

  test("explains a full disk, and loses nothing", async () => {
    const diary = createSampleDiary({ recordCount: 400, dayCount: 900, now: NOW });
    const json = JSON.stringify({ format: "linen", version: 1, ...diary });
    const services = await openFile(writeFile(json), VERSION_1_DIARY);
    const database = getAppDatabase(services);
    // SQLite raises a limit below the current size to that size.
    await database.getAll("PRAGMA max_page_count = 1");
    await pressControl("Import 400 records");
    expect(screen.getByRole("alert")).toHaveTextContent(/out of storage, so nothing was changed/);
    expect(await readStoredDiary(database)).toEqual(VERSION_1_DIARY);
  });
});
