import { screen } from "expo-router/testing-library";

import { getSettings } from "../../src/db/repositories/settings";
import { buildRecord } from "../support/builders";
import {
  enterPasscode,
  enterWrongPasscodes,
  expectLocked,
  expectUnlocked,
  fillDisk,
  leaveAndReturn,
  renderLockedApp,
  renderUnlockedApp,
} from "../support/lock";
import {
  type AppOptions,
  getAppDatabase,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/renderApp";
import type { TestServices } from "../support/testServices";

const SETTINGS = { url: "/settings" };
const DIARY = { records: [buildRecord()] };

function renderLockOffer(options: AppOptions = {}): Promise<TestServices> {
  return renderApp({ ...options, settings: { lockOffer: "onboarding" } });
}

async function choosePasscode(passcode: string): Promise<void> {
  await enterPasscode(passcode);
  await enterPasscode(passcode);
}

afterEach(() => jest.restoreAllMocks());

describe("setup", () => {
  test.each([
    ["4 digits", "2580"],
    ["6 digits", "135790"],
  ])("a passcode of %s protects the next launch", async (lengthLabel, passcode) => {
    const services = await renderLockOffer();
    await pressControl(lengthLabel, "radio");
    await choosePasscode(passcode);
    expectUnlocked();
    await restartApp(services);
    expectLocked();
    await enterPasscode(passcode);
    expectUnlocked();
  });

  test("stores a salted hash, not the passcode", async () => {
    const services = await renderLockOffer();
    await choosePasscode("2580");
    expect(JSON.parse(String(await services.secretStorage.get("passcode")))).toEqual({
      passcodeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      salt: expect.stringMatching(/^[0-9a-f]{32}$/),
      digitCount: 4,
    });
  });

  test("a mismatch says so and starts again", async () => {
    await renderLockOffer();
    await enterPasscode("2580");
    await enterPasscode("2581");
    expect(screen.getByText(/The passcodes didn’t match/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Choose a passcode" })).toBeOnTheScreen();
  });

  test("biometrics that are accepted unlock the next launch", async () => {
    const services = await renderLockOffer({ biometrics: "success" });
    await choosePasscode("2580");
    await pressControl("Use fingerprint");
    await restartApp(services);
    expectUnlocked();
  });

  test("biometrics that are declined stay off", async () => {
    const services = await renderLockOffer({ biometrics: "success" });
    await choosePasscode("2580");
    await pressControl("Not now");
    await restartApp(services);
    expectLocked();
  });

  test("a failed secret write shows an error and leaves the lock off", async () => {
    const services = await renderLockOffer();
    jest.spyOn(services.secretStorage, "set").mockRejectedValue(new Error("Failed"));
    await choosePasscode("2580");
    expect(screen.getByText(/That couldn’t be saved/)).toBeOnTheScreen();
    expect((await getSettings(getAppDatabase(services))).lockEnabled).toBe(false);
  });

  test("a failed settings write repeats the offer at the next launch", async () => {
    const services = await renderLockOffer();
    fillDisk(services);
    await choosePasscode("2580");
    await restartApp(services);
    expect(screen.getByRole("heading", { name: "Choose a passcode" })).toBeOnTheScreen();
  });
});

describe("the second offer", () => {
  const SKIPPED = { diary: DIARY, settings: { lockOffer: "reminder" } } as const;

  test("appears after a skip once the first record is saved", async () => {
    await renderLockOffer();
    await pressControl("Skip");
    expect(screen.queryByRole("button", { name: "Set a passcode" })).toBeNull();
    await pressControl("Add record");
    await typeText("Duration", "30");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "Set a passcode" })).toBeOnTheScreen();
  });

  test("does not return after it is dismissed", async () => {
    const services = await renderApp(SKIPPED);
    await pressControl("Not now");
    await restartApp(services);
    expect(screen.queryByRole("button", { name: "Set a passcode" })).toBeNull();
  });

  test("turns the lock on", async () => {
    const services = await renderApp(SKIPPED);
    await pressControl("Set a passcode");
    await choosePasscode("2580");
    await leaveAndReturn(services);
    expectLocked();
  });
});

describe("Settings", () => {
  test("turning the lock off takes the passcode and removes the secret", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    await pressControl("App lock", "switch");
    await enterPasscode();
    await restartApp(services);
    expectUnlocked();
    expect(await services.secretStorage.get("passcode")).toBeNull();
  });

  test("a wrong passcode leaves the lock on", async () => {
    await renderUnlockedApp(SETTINGS);
    await pressControl("App lock", "switch");
    await enterWrongPasscodes(1);
    await pressControl("Cancel");
    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
  });

  test("biometrics cannot turn the lock off", async () => {
    await renderLockedApp({
      ...SETTINGS,
      biometrics: "success",
      settings: { biometricsEnabled: true },
    });
    await pressControl("App lock", "switch");
    expect(screen.getByRole("heading", { name: "Confirm it’s you" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Use fingerprint" })).toBeNull();
  });

  test("locking cancels a verification, so unlocking does not complete it", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    await pressControl("App lock", "switch");
    await leaveAndReturn(services);
    await enterPasscode();
    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
  });

  test("a changed passcode replaces the old one", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    await pressControl("Change passcode");
    await enterPasscode();
    await choosePasscode("2580");
    expect(screen.getByText("Your passcode has been changed.")).toBeOnTheScreen();
    await restartApp(services);
    await enterPasscode();
    expectLocked();
    await enterPasscode("2580");
    expectUnlocked();
  });

  test("an interrupted change keeps the old passcode", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    await pressControl("Change passcode");
    await enterPasscode();
    await enterPasscode("2580");
    await leaveAndReturn(services);
    await enterPasscode();
    expectUnlocked();
  });

  test("turning biometrics on takes the passcode", async () => {
    await renderUnlockedApp({ ...SETTINGS, biometrics: "success" });
    await pressControl("Fingerprint", "switch");
    await enterPasscode();
    expect(screen.getByRole("switch", { name: "Fingerprint" })).toBeChecked();
  });

  test("biometrics stay off when their prompt fails", async () => {
    await renderUnlockedApp({ ...SETTINGS, biometrics: "failure" });
    await pressControl("Fingerprint", "switch");
    await enterPasscode();
    expect(screen.getByText(/You weren’t recognized/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Fingerprint" })).not.toBeChecked();
  });

  test("a new delay applies at once", async () => {
    const services = await renderUnlockedApp(SETTINGS);
    await pressControl("Lock after, Immediately");
    await pressControl("30 seconds", "radio");
    await leaveAndReturn(services, 20_000);
    expectUnlocked();
  });
});
