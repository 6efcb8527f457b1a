import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler, Keyboard } from "react-native";

import { buildRecord } from "../support/builders";
import {
  enterPasscode,
  expectLocked,
  expectUnlocked,
  leaveAndReturn,
  renderLockedApp,
  renderUnlockedApp,
  setLifecycle,
} from "../support/lock";
import { advanceTime, launchApp, pressControl, renderApp, typeText } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const INCLUDING_HIDDEN = { includeHiddenElements: true };
const ONE_MINUTE_DELAY = { settings: { lockAfterSeconds: 60 } } as const;
const RECORD = buildRecord({ notes: "A private note" });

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
