import { fireEvent, screen } from "expo-router/testing-library";
import { readdirSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createSampleDiary } from "../../dev/sample/sampleDiary";
import type { Diary } from "../../src/domain/diary";
import { createDeferred } from "../support/deferred";
import { enterPasscode, renderUnlockedApp, setLifecycle } from "../support/lock";
import {
  advanceTime,
  getAppDatabase,
  getStoredRecords,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import type { TestServices } from "../support/testServices";
import { getFixturePath, NOW, readStoredDiary } from "../support/transfer";
import { VERSION_1_DIARY, VERSION_1_PASSWORD } from "../unit/backup/version1Diary";

function writeFile(content: string): string {
  const path = join(createTemporaryDirectory(), "diary.txt");
  writeFileSync(path, content);
  return path;
}

async function chooseFile(services: TestServices, path: string): Promise<void> {
  services.fileTransfer.pathToPick = path;
  await pressControl(/^Choose (a|another) file$/);
}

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

  test("counts imported records as not exported, whatever their creation time", async () => {
    const settings = { lastExportedAt: "2027-01-03T10:00:00.000Z" };
    const services = await renderApp({ url: "/data", settings });
    await pressControl("Restore or import a file");
    await chooseFile(services, getFixturePath("version1/export.json"));
    await pressControl("Import 2 records");
    await pressControl("Back");
    expect(screen.getByText("Exported Jan 3 · 2 records since")).toBeOnTheScreen();
  });

  test("reports the added records after a double tap", async () => {
    await openFile(getFixturePath("import/canonical.csv"));
    const button = screen.getByRole("button", { name: "Import 3 records" });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(screen.getByText("3 records added")).toBeOnTheScreen();
  });

  test("asks for the date column in its heading", async () => {
    await openFile(writeFile("Partner,Notes\nAlex,Sunday\n"));
    expect(screen.getByRole("heading", { name: "Choose the date column" })).toBeOnTheScreen();
  });

  test("asks for an answer in its heading while no record is readable without one", async () => {
    await openFile(writeFile("Date,Duration,Protection\n01/02/2027 21:30,30,none\n"));
    expect(screen.getByRole("heading", { name: "Your answer is needed" })).toBeOnTheScreen();
  });
});

test("an import resumes after the picker has locked the app", async () => {
  const services = await renderUnlockedApp({ url: "/import" });
  const { fileTransfer } = services;
  const [promise, resolve] = createDeferred();
  const pickFile = fileTransfer.pickFile.bind(fileTransfer);
  fileTransfer.pickFile = (maxByteCount) => promise.then(() => pickFile(maxByteCount));
  await chooseFile(services, getFixturePath("import/canonical.csv"));
  await setLifecycle(services, "background");
  await advanceTime(1000);
  resolve();
  await setLifecycle(services, "active");
  expect(screen.queryByText("3 records to add")).toBeNull();
  await enterPasscode();
  expect(screen.getByText("3 records to add")).toBeOnTheScreen();
});
