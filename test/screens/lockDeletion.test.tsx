import { screen } from "expo-router/testing-library";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { buildRecord } from "../support/builders";
import { enterPasscode, leaveAndReturn, renderLockedApp, renderUnlockedApp } from "../support/lock";
import { getAppDatabase, pressControl, renderApp, restartApp } from "../support/renderApp";
import type { TestServices } from "../support/testServices";

const SETTINGS = { url: "/settings" };
const DIARY = { records: [buildRecord()] };

async function confirmDeletion(): Promise<void> {
  await pressControl("Continue");
  await pressControl("I understand that it’s permanent", "checkbox");
  await pressControl("Delete everything");
}

function expectAgeGate(): void {
  expect(screen.getByRole("checkbox", { name: "I am 18 or older" })).toBeOnTheScreen();
}

async function expectEmptyDiaryAfterOnboarding(): Promise<void> {
  await pressControl("I am 18 or older", "checkbox");
  await pressControl("Continue");
  await pressControl("Skip");
  expect(screen.getByText("No records yet")).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

describe("Delete all data", () => {
  test("acceptance check 12: Delete all data returns to the age gate and an empty diary", async () => {
    await renderUnlockedApp({ ...SETTINGS, diary: DIARY });
    await pressControl("Delete all data");
    await enterPasscode();
    await confirmDeletion();
    expectAgeGate();
    await expectEmptyDiaryAfterOnboarding();
  });

  test("removes the key, the passcode and temporary files", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    const oldKey = await services.secretStorage.get("databaseKey");
    const exportPath = join(services.fileTransfer.temporaryDirectory, "export.json");
    mkdirSync(services.fileTransfer.temporaryDirectory, { recursive: true });
    writeFileSync(exportPath, "{}");
    await pressControl("Delete all data");
    await enterPasscode();
    await confirmDeletion();
    expect(await services.secretStorage.get("databaseKey")).not.toBe(oldKey);
    expect(await services.secretStorage.get("passcode")).toBeNull();
    expect(existsSync(exportPath)).toBe(false);
  });

  test("accepts biometrics in place of the passcode", async () => {
    await renderLockedApp({
      ...SETTINGS,
      biometrics: "success",
      settings: { biometricsEnabled: true },
    });
    await pressControl("Delete all data");
    expect(screen.getByRole("heading", { name: "Delete all data?" })).toBeOnTheScreen();
  });

  test("a cancelled verification opens no confirmation", async () => {
    await renderUnlockedApp(SETTINGS);
    await pressControl("Delete all data");
    await pressControl("Cancel");
    expect(screen.queryByRole("heading", { name: "Delete all data?" })).toBeNull();
  });

  test("the second confirmation is disabled until its box is ticked", async () => {
    await renderApp(SETTINGS);
    await pressControl("Delete all data");
    await pressControl("Continue");
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test("a failed marker write shows an error and deletes nothing", async () => {
    const services = await renderApp({ ...SETTINGS, diary: DIARY });
    jest.spyOn(services.databaseStorage, "writeDeletionMarker").mockRejectedValue(new Error("I/O"));
    await pressControl("Delete all data");
    await confirmDeletion();
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(await getAppDatabase(services).getAll("SELECT id FROM record")).toHaveLength(1);
  });

  test.each<[string, (services: TestServices) => jest.SpyInstance]>([
    ["the key", ({ secretStorage }) => jest.spyOn(secretStorage, "remove")],
    ["the database", ({ databaseStorage }) => jest.spyOn(databaseStorage, "deleteFiles")],
    ["temporary files", ({ fileTransfer }) => jest.spyOn(fileTransfer, "deleteTemporaryFiles")],
    ["the marker", ({ databaseStorage }) => jest.spyOn(databaseStorage, "removeDeletionMarker")],
  ])("the next launch finishes a deletion that stopped at %s", async (_name, spyOnStep) => {
    const services = await renderUnlockedApp({ ...SETTINGS, diary: DIARY });
    const stalledStep = spyOnStep(services).mockReturnValue(new Promise(() => undefined));
    await pressControl("Delete all data");
    await enterPasscode();
    await confirmDeletion();
    expect(await services.databaseStorage.hasDeletionMarker()).toBe(true);
    stalledStep.mockRestore();
    await restartApp(services);
    await expectEmptyDiaryAfterOnboarding();
  });
});

describe("Forgot passcode", () => {
  async function requestReset(): Promise<void> {
    await pressControl("Forgot passcode?");
    await pressControl("Delete all data");
  }

  test.each(["success", "unavailable"] as const)(
    "erases the diary when device authentication gives %s",
    async (biometrics) => {
      await renderLockedApp({ biometrics, diary: DIARY });
      await requestReset();
      await confirmDeletion();
      await expectEmptyDiaryAfterOnboarding();
    },
  );

  test("offers no deletion when device authentication fails", async () => {
    await renderLockedApp({ biometrics: "failure" });
    await requestReset();
    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });

  test("continues when the device prompt sends the app to the background", async () => {
    const services = await renderLockedApp();
    jest
      .spyOn(services.biometrics, "authenticateDeviceOwner")
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, "success")));
    await requestReset();
    await leaveAndReturn(services, 6000);
    await confirmDeletion();
    expectAgeGate();
  });

  test("leaving the app after device authentication closes the confirmation", async () => {
    const services = await renderLockedApp({ biometrics: "success" });
    await requestReset();
    await leaveAndReturn(services);
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });

  test("with working biometrics, suggests unlocking and making a backup", async () => {
    await renderLockedApp({
      biometrics: "failure",
      settings: { biometricsEnabled: true },
    });
    await pressControl("Forgot passcode?");
    expect(screen.getByText(/make a backup in Settings/)).toBeOnTheScreen();
  });
});
