import { excludeFromBackup } from "../../modules/device-security";
import { createDeviceClock } from "../../src/services/device/clock";
import { deviceSecurityModule } from "./nativeModules";
import { setPlatform } from "./platform";

jest.mock("expo", () => require("./nativeModules").expoMock);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it("reads the uptime from the native clock", () => {
  deviceSecurityModule.getUptimeMs.mockReturnValue(86_400_123);
  expect(createDeviceClock().getUptimeMs()).toBe(86_400_123);
});

it("excludes a directory from backup on iOS", async () => {
  setPlatform("ios");
  await excludeFromBackup("file:///Documents/SQLite/");
  expect(deviceSecurityModule.excludeFromBackup).toHaveBeenCalledWith("file:///Documents/SQLite/");
});

it("leaves backup exclusion to the manifest on Android", async () => {
  setPlatform("android");
  await excludeFromBackup("file:///files/SQLite/");
  expect(deviceSecurityModule.excludeFromBackup).not.toHaveBeenCalled();
});
