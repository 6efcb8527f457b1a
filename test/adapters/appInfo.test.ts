import { Platform } from "react-native";

import { createDeviceAppInfo } from "../../src/services/device/appInfo";
import { setPlatform } from "./platform";

jest.mock("expo-application", () => ({
  nativeApplicationVersion: "1.2.0",
  nativeBuildVersion: "7",
}));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { feedbackAddress: "team@example.com" } },
}));

afterEach(() => {
  jest.restoreAllMocks();
});

it("reads the version, build number and feedback address", () => {
  expect(createDeviceAppInfo()).toMatchObject({
    appVersion: "1.2.0 (7)",
    feedbackAddress: "team@example.com",
  });
});

it("names the iOS version", () => {
  setPlatform("ios");
  jest.spyOn(Platform, "Version", "get").mockReturnValue("18.2");
  expect(createDeviceAppInfo().systemVersion).toBe("iOS 18.2");
});

it("names the Android release instead of the API level", () => {
  setPlatform("android");
  const constants = { ...Platform.constants, Version: 35, Release: "15" };
  jest.spyOn(Platform, "constants", "get").mockReturnValue(constants);
  expect(createDeviceAppInfo().systemVersion).toBe("Android 15");
});
