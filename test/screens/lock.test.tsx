import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler, Keyboard } from "react-native";

import { writePasscodeSecret } from "../../src/db/passcodeSecret";
import { getSettings } from "../../src/db/repositories/settings";
import { buildRecord } from "../support/builders";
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
  renderApp,
  restartApp,
  typeText,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const INCLUDING_HIDDEN = { includeHiddenElements: true };
const ONE_MINUTE_DELAY = { settings: { lockAfterSeconds: 60 } } as const;
const RECORD = buildRecord({ notes: "A private note" });

function getDigitKey() {
  return screen.getByRole("button", { name: "1" });
}

afterEach(() => jest.restoreAllMocks());

describe("locking", () => {
  test("acceptance check 7: the app is covered in the background and locks after the delay", async () => {
    const services = await renderUnlockedApp(ONE_MINUTE_DELAY);
    await setLifecycle(services, "inactive");
    expect(screen.getByTestId("privacy-cover", INCLUDING_HIDDEN)).toBeOnTheScreen();

    await leaveAndReturn(services, 61_000);
    expectLocked();
    expect(screen.queryByTestId("privacy-cover", INCLUDING_HIDDEN)).toBeNull();
  });

  test("stays unlocked after a return within the delay", async () => {
    await leaveAndReturn(await renderUnlockedApp(ONE_MINUTE_DELAY), 59_000);
    expectUnlocked();
  });

  test("locks when the clock was set back in the background", async () => {
    const services = await renderUnlockedApp(ONE_MINUTE_DELAY);
    await setLifecycle(services, "background");
    jest.setSystemTime(Date.now() - 300_000);
    await setLifecycle(services, "active");
    expectLocked();
  });

  test("covers the app switcher with the lock off", async () => {
    await setLifecycle(await renderApp(), "inactive");
    expect(screen.getByTestId("privacy-cover", INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  test("protects the window with the lock off", async () => {
    const services = await renderApp();
    expect(services.screenPrivacy.isWindowProtected()).toBe(true);
  });

  test("discards a partly typed passcode in the background", async () => {
    const services = await renderLockedApp();
    await enterPasscode("123");
    await leaveAndReturn(services);
    expect(screen.getByRole("img", { name: "Digits entered: 0 of 4" })).toBeOnTheScreen();
  });

  test("the delete key removes the last digit", async () => {
    await renderLockedApp();
    await enterPasscode("129");
    await pressControl("Delete last digit");
    await enterPasscode("34");
    expectUnlocked();
  });

  test("shows the disclaimer while locked", async () => {
    await renderLockedApp();
    await pressControl("Disclaimer");
    expect(screen.getByText("No medical advice")).toBeOnTheScreen();
  });

  test.each([
    ["while locked", renderLockedApp],
    ["while unlocked", renderUnlockedApp],
    [
      "before onboarding",
      async () => {
        const services = createTestServices();
        await launchApp(services);
        return services;
      },
    ],
  ])("shows the privacy policy on request %s", async (_name, startApp) => {
    const services = await startApp();
    act(() => services.appLifecycle.requestPrivacyPolicy());
    expect(await screen.findByText("Health data")).toBeOnTheScreen();
  });
});

describe("hidden content", () => {
  test("a launch through a record link mounts nothing of it until unlocked", async () => {
    await renderLockedApp({ diary: { records: [RECORD] }, url: `/record/${RECORD.id}` });
    expect(screen.queryByText("A private note", INCLUDING_HIDDEN)).toBeNull();
    await enterPasscode();
    expect(screen.getByText("A private note")).toBeOnTheScreen();
  });

  test("a record link that arrives while locked stays hidden", async () => {
    await leaveAndReturn(await renderUnlockedApp({ diary: { records: [RECORD] } }));
    act(() => router.navigate(`/record/${RECORD.id}`));
    await advanceTime();
    expectLocked();
    expect(screen.queryByText("A private note")).toBeNull();
  });

  test("hides the editor and its dialog, and restores both after unlocking", async () => {
    const services = await renderUnlockedApp();
    await pressControl("Add record");
    await typeText("Notes", "A private note");
    await pressControl("Close");
    await leaveAndReturn(services);
    expect(screen.getAllByRole("heading")).toHaveLength(1);
    expectLocked();

    await enterPasscode();
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("A private note");
  });

  test("dismisses the keyboard", async () => {
    const services = await renderUnlockedApp({ url: "/record/new" });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
    await leaveAndReturn(services);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("a hidden text input cannot take focus", async () => {
    await leaveAndReturn(await renderUnlockedApp({ url: "/record/new" }));
    expect(screen.getByLabelText("Notes", INCLUDING_HIDDEN)).toHaveProp("editable", false);
  });

  test("an announcement from hidden content waits until the app is unlocked", async () => {
    const message = "This is the draft you hadn’t saved yet.";
    const services = await renderUnlockedApp({ url: "/record/new" });
    await typeText("Notes", "A private note");
    await leaveAndReturn(services);
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
    act(() => router.push("/record/new"));
    await advanceTime();
    expect(announce).not.toHaveBeenCalledWith(message);

    await enterPasscode();
    expect(announce).toHaveBeenCalledWith(message);
  });
});

describe("Android Back", () => {
  type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
  let listeners: BackListener[] = [];

  /** Calls the listeners as React Native does: newest first, until one returns `true`. */
  async function pressBack(): Promise<void> {
    act(() => void listeners.findLast((listener) => listener({} as never)));
    await advanceTime();
  }

  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
      listeners.push(listener);
      return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  test("leaves the app locked and the hidden stack unchanged", async () => {
    const services = await renderUnlockedApp({ diary: { records: [RECORD] } });
    act(() => router.navigate(`/record/${RECORD.id}`));
    await leaveAndReturn(services);
    await pressBack();
    expectLocked();
    await enterPasscode();
    expect(screen.getByRole("button", { name: "Edit" })).toBeOnTheScreen();
  });

  test("cancels a verification", async () => {
    await renderUnlockedApp({ url: "/settings" });
    await pressControl("App lock", "switch");
    await pressBack();
    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
  });
});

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
    const authenticate = jest.spyOn(services.biometrics, "authenticate");
    authenticate.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1000, true)),
    );
    await launchApp(services);
    await setLifecycle(services, "inactive");
    await advanceTime(1000);
    await setLifecycle(services, "active");
    expect(authenticate).toHaveBeenCalledTimes(1);
    expectUnlocked();
  });

  test("does not prompt again after a failure", async () => {
    const services = await renderLockedApp({ ...ENABLED, biometrics: "failure" });
    const authenticate = jest.spyOn(services.biometrics, "authenticate");
    await setLifecycle(services, "inactive");
    await setLifecycle(services, "active");
    expect(authenticate).not.toHaveBeenCalled();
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
