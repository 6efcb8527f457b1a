import { preventScreenCaptureAsync } from "expo-screen-capture";

import { createDeviceScreenPrivacy } from "../../src/services/device/screenPrivacy";
import { setPlatform } from "./platform";

jest.mock("expo-screen-capture", () => ({ preventScreenCaptureAsync: jest.fn() }));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it("uses a new key for each call on Android, because the library skips a repeated key", async () => {
  setPlatform("android");
  const screenPrivacy = createDeviceScreenPrivacy();
  await screenPrivacy.protectWindow();
  await screenPrivacy.protectWindow();
  const keys = jest.mocked(preventScreenCaptureAsync).mock.calls.map(([key]) => key);
  expect(new Set(keys).size).toBe(2);
});

it("does not block screen capture on iOS", async () => {
  setPlatform("ios");
  await createDeviceScreenPrivacy().protectWindow();
  expect(preventScreenCaptureAsync).not.toHaveBeenCalled();
});
