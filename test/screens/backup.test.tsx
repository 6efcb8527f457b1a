import { fireEvent, screen } from "expo-router/testing-library";
import { existsSync, readFileSync } from "node:fs";

import { getSettings } from "../../src/db/repositories/settings";
import type { Diary } from "../../src/domain/diary";
import { buildRecord } from "../support/builders";
import { createDeferred } from "../support/deferred";
import { enterPasscode, leaveAndReturn, renderUnlockedApp, setLifecycle } from "../support/lock";
import {
  advanceTime,
  getAppDatabase,
  launchApp,
  prepareServices,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/renderApp";
import { VERSION_1_DIARY } from "../unit/backup/version1Diary";

function buildRecords(
  recordCount: number,
  createdAt = "2027-01-20T10:00:00.000Z",
): Diary["records"] {
  return Array.from({ length: recordCount }, () => buildRecord({ createdAt }));
}

async function submitPassword(): Promise<void> {
  await typeText("Password", "long enough");
  await typeText("Repeat password", "long enough");
  await pressControl("Create backup");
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

  test("explains that a file is too large to restore", async () => {
    const { fileTransfer } = await renderApp({ url: "/data" });
    fileTransfer.getByteCount = async () => 100_000_001;
    await pressControl("Export as JSON");
    expect(screen.getByRole("alert")).toHaveTextContent(/100 MB, the most that Linen can restore/);
  });

  test("offers Delete all data only after the export is prepared", async () => {
    const { fileTransfer } = await renderApp({ url: "/data" });
    const [promise, resolve] = createDeferred();
    fileTransfer.deleteTemporaryFiles = () => promise;
    await pressControl("Export as JSON");
    expect(screen.queryByText("Delete all data")).toBeNull();
    resolve();
    await advanceTime();
    expect(screen.getByText("Delete all data")).toBeOnTheScreen();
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
    await submitPassword();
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

  test("a backup asks for the passcode once while the app stays in the foreground", async () => {
    const { fileTransfer } = await renderUnlockedApp({ url: "/data" });
    await pressControl("Back up with a password");
    await enterPasscode();
    await submitPassword();
    expect(fileTransfer.sharedPaths).toHaveLength(1);
  });

  test("a backup asks for the passcode again after a background period", async () => {
    const services = await renderUnlockedApp({ url: "/data", settings: { lockAfterSeconds: 300 } });
    await pressControl("Back up with a password");
    await enterPasscode();
    await leaveAndReturn(services, 240_000);
    await submitPassword();
    expect(services.fileTransfer.sharedPaths).toHaveLength(0);
    await enterPasscode();
    expect(services.fileTransfer.sharedPaths).toHaveLength(1);
  });

  test("a running export writes nothing after an erasure from the lock screen", async () => {
    const services = await renderUnlockedApp({ url: "/data" });
    const { fileTransfer } = services;
    const [promise, resolve] = createDeferred();
    const createPath = fileTransfer.createTemporaryPath.bind(fileTransfer);
    fileTransfer.createTemporaryPath = (fileName) => promise.then(() => createPath(fileName));
    await pressControl("Export as JSON");
    await enterPasscode();
    await leaveAndReturn(services);
    await pressControl("Forgot passcode?");
    await pressControl("Delete all data");
    await pressControl("Continue");
    await pressControl("I understand that it’s permanent", "checkbox");
    await pressControl("Delete everything");
    resolve();
    await advanceTime();
    expect(existsSync(fileTransfer.temporaryDirectory)).toBe(false);
  });

  test("a file that is ready while the app is locked is shared after unlocking", async () => {
    const services = await renderUnlockedApp({ url: "/data" });
    const { fileTransfer } = services;
    const [promise, resolve] = createDeferred();
    fileTransfer.deleteTemporaryFiles = () => promise;
    await pressControl("Export as JSON");
    await enterPasscode();
    await setLifecycle(services, "background");
    resolve();
    await advanceTime(1000);
    await setLifecycle(services, "active");
    expect(fileTransfer.sharedPaths).toHaveLength(0);
    await enterPasscode();
    expect(fileTransfer.sharedPaths).toHaveLength(1);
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
