import * as SplashScreen from "expo-splash-screen";

import { createDeviceAppLifecycle } from "../../src/services/device/appLifecycle";
import { deviceSecurityModule } from "./nativeModules";
import { mockAppState, setPlatform } from "./platform";

jest.mock("expo", () => require("./nativeModules").expoMock);
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const listener = jest.fn();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe("splash screen", () => {
  it("stays visible after creation", () => {
    createDeviceAppLifecycle();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it("hides on request", () => {
    createDeviceAppLifecycle().hideSplashScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

describe("state changes", () => {
  it.each([
    ["active", "active"],
    ["inactive", "inactive"],
    ["background", "background"],
    ["unknown", "inactive"],
  ] as const)("reports %s as %s", (status, expected) => {
    const emitAppState = mockAppState();
    createDeviceAppLifecycle().subscribeToState(listener);
    emitAppState(status);
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it("reports nothing after unsubscribing", () => {
    const emitAppState = mockAppState();
    createDeviceAppLifecycle().subscribeToState(listener)();
    emitAppState("background");
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("privacy policy requests", () => {
  it("reports the request that launched the app", () => {
    setPlatform("android");
    deviceSecurityModule.consumePrivacyPolicyLaunch.mockReturnValue(true);
    createDeviceAppLifecycle().subscribeToPrivacyPolicyRequests(listener)();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("reports a later request only while subscribed", () => {
    setPlatform("android");
    const unsubscribe = createDeviceAppLifecycle().subscribeToPrivacyPolicyRequests(listener);
    deviceSecurityModule.emit("onPrivacyPolicyRequest");
    unsubscribe();
    deviceSecurityModule.emit("onPrivacyPolicyRequest");
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("calls no Android-only function on iOS", () => {
    setPlatform("ios");
    createDeviceAppLifecycle().subscribeToPrivacyPolicyRequests(listener)();
    expect(deviceSecurityModule.consumePrivacyPolicyLaunch).not.toHaveBeenCalled();
  });
});
