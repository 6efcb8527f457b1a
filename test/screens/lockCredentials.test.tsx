import { screen } from "expo-router/testing-library";

import { writePasscodeSecret } from "../../src/db/passcodeSecret";
import { getSettings } from "../../src/db/repositories/settings";
import {
  enterPasscode,
  enterWrongPasscodes,
  expectLocked,
  expectUnlocked,
  fillDisk,
  leaveAndReturn,
  prepareLockedServices,
  renderLockedApp,
  renderUnlockedApp,
  setLifecycle,
} from "../support/lock";
import {
  advanceTime,
  getAppDatabase,
  launchApp,
  pressControl,
  restartApp,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const INCLUDING_HIDDEN = { includeHiddenElements: true };

function getDigitKey() {
  return screen.getByRole("button", { name: "1" });
}

afterEach(() => jest.restoreAllMocks());

describe("cooldown", () => {
  test("a wrong passcode shows an error and stays locked", async () => {
    await renderLockedApp();
    await enterWrongPasscodes(1);
    expect(screen.getByText("Wrong passcode. Try again.")).toBeOnTheScreen();
    expectLocked();
  });

  test("acceptance check 8: five wrong passcodes block the keypad for 30 s", async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);
    expect(screen.getByText("Too many attempts. Try again in 0:30")).toBeOnTheScreen();

    await advanceTime(29_500);
    expect(screen.getByText("Too many attempts. Try again in 0:01")).toBeOnTheScreen();
    expect(getDigitKey()).toBeDisabled();
    await advanceTime(750);
    expect(getDigitKey()).toBeEnabled();
  });

  test("a correct fifth attempt unlocks and resets the stored count", async () => {
    const services = await renderLockedApp({ settings: { failedAttempts: 4 } });
    await enterPasscode();
    expectUnlocked();
    expect(await getSettings(getAppDatabase(services))).toMatchObject({
      failedAttempts: 0,
      lockoutUntil: null,
    });
  });

  test("continues after the clock was set forward and the app restarted", async () => {
    const services = await prepareLockedServices({ settings: { failedAttempts: 4 } });
    const getUptimeMs = jest.spyOn(services.clock, "getUptimeMs").mockReturnValue(100_000);
    await launchApp(services);
    await enterWrongPasscodes(1);
    jest.setSystemTime(Date.now() + 86_400_000);
    getUptimeMs.mockReturnValue(110_000);
    await restartApp(services);
    expect(screen.getByText("Too many attempts. Try again in 0:20")).toBeOnTheScreen();
  });

  test("starts again after a reboot, and then ends", async () => {
    await renderLockedApp({ settings: { failedAttempts: 6, lockoutStartUptimeMs: 9e9 } });
    expect(screen.getByText("Too many attempts. Try again in 1:00")).toBeOnTheScreen();
    await advanceTime(60_250);
    expect(getDigitKey()).toBeEnabled();
  });

  test("is shared between a verification and the lock screen", async () => {
    const services = await renderUnlockedApp({ url: "/settings" });
    await pressControl("Change passcode");
    await enterWrongPasscodes(5);
    await leaveAndReturn(services);
    expectLocked();
    expect(getDigitKey()).toBeDisabled();
  });

  test("stores the attempt before comparing the passcode", async () => {
    const services = await renderLockedApp();
    jest.spyOn(services.crypto, "computeSha256").mockReturnValue(new Promise(() => undefined));
    await enterPasscode();
    expect((await getSettings(getAppDatabase(services))).failedAttempts).toBe(1);
  });
});

describe("a full disk", () => {
  test("delays a correct passcode by 30 s", async () => {
    fillDisk(await renderLockedApp());
    await enterPasscode();
    await advanceTime(29_000);
    expect(screen.getByText(/checking takes 30 seconds/)).toBeOnTheScreen();
    await advanceTime(1000);
    expectUnlocked();
  });

  test("still starts the cooldown", async () => {
    fillDisk(await renderLockedApp({ settings: { failedAttempts: 4 } }));
    await enterWrongPasscodes(1);
    await advanceTime(30_000);
    expect(screen.getByText("Too many attempts. Try again in 0:30")).toBeOnTheScreen();
  });

  test("does not unlock when the app was left during the delay", async () => {
    const services = await renderLockedApp();
    fillDisk(services);
    await enterPasscode();
    await leaveAndReturn(services);
    await advanceTime(30_000);
    expectLocked();
  });
});

describe("biometrics", () => {
  const ENABLED = { settings: { biometricsEnabled: true } };

  test("prompts once although the prompt makes the app inactive", async () => {
    const services = await prepareLockedServices({ ...ENABLED, biometrics: "success" });
    const authenticateBiometric = jest.spyOn(services.biometrics, "authenticateBiometric");
    authenticateBiometric.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, true)),
    );
    await launchApp(services);
    await setLifecycle(services, "inactive");
    await advanceTime(1000);
    await setLifecycle(services, "active");
    expect(authenticateBiometric).toHaveBeenCalledTimes(1);
    expectUnlocked();
  });

  test("does not prompt again after a failure", async () => {
    const services = await renderLockedApp({ ...ENABLED, biometrics: "failure" });
    const authenticateBiometric = jest.spyOn(services.biometrics, "authenticateBiometric");
    await setLifecycle(services, "inactive");
    await setLifecycle(services, "active");
    expect(authenticateBiometric).not.toHaveBeenCalled();
    expectLocked();
  });

  test("waits with the prompt until the app is active", async () => {
    const services = await renderLockedApp({ ...ENABLED, biometrics: "success" });
    await setLifecycle(services, "background");
    expectLocked();
    await setLifecycle(services, "active");
    expectUnlocked();
  });

  test("the keypad's key prompts again", async () => {
    const services = await renderLockedApp({ ...ENABLED, biometrics: "failure" });
    services.biometrics.setMode("success");
    await pressControl("Use fingerprint");
    expectUnlocked();
  });

  test("a changed enrollment turns them off, says why and requires the passcode", async () => {
    const services = await renderLockedApp({ ...ENABLED, biometrics: "changed" });
    expectLocked();
    expect(screen.getByText(/fingerprints or faces on this phone changed/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Use fingerprint" })).toBeNull();
    expect((await getSettings(getAppDatabase(services))).biometricsEnabled).toBe(false);
  });

  test("a removed enrollment is reported too", async () => {
    const services = await prepareLockedServices({ ...ENABLED, biometrics: "unavailable" });
    jest.spyOn(services.biometrics, "hasEnrollmentChanged").mockResolvedValue(true);
    await launchApp(services);
    expect(screen.getByText(/fingerprints or faces on this phone changed/)).toBeOnTheScreen();
  });

  test("a failed enrollment check falls back to the passcode", async () => {
    const services = await prepareLockedServices({ ...ENABLED, biometrics: "success" });
    jest.spyOn(services.biometrics, "hasEnrollmentChanged").mockRejectedValue(new Error("Failed"));
    await launchApp(services);
    expectLocked();
  });
});

describe("the passcode secret", () => {
  test.each([
    ["absent", null],
    ["malformed", "{"],
  ])("never opens and explains the reset when it is %s", async (_name, storedValue) => {
    const services = await prepareLockedServices({
      biometrics: "success",
      settings: { biometricsEnabled: true },
    });
    if (storedValue === null) await services.secretStorage.remove("passcode");
    else await services.secretStorage.set("passcode", storedValue);
    await launchApp(services);
    expect(screen.getByText(/the only way back in is to delete all data/)).toBeOnTheScreen();
    expect(screen.queryByRole("tab", INCLUDING_HIDDEN)).toBeNull();
  });

  test("Retry reads it again after a failed read", async () => {
    const services = await prepareLockedServices();
    jest
      .spyOn(services.secretStorage, "get")
      .mockResolvedValueOnce(await services.secretStorage.get("databaseKey"))
      .mockRejectedValueOnce(new Error("User interaction is not allowed."));
    await launchApp(services);
    expect(screen.getByText("The passcode can’t be checked")).toBeOnTheScreen();
    await pressControl("Retry");
    await enterPasscode();
    expectUnlocked();
  });

  test("keychain entries from an earlier installation give a clean first launch", async () => {
    const services = createTestServices();
    await services.secretStorage.set("databaseKey", "c".repeat(64));
    await writePasscodeSecret(services, "9876");
    await launchApp(services);
    expect(screen.getByRole("checkbox", { name: "I am 18 or older" })).toBeOnTheScreen();
  });
});
