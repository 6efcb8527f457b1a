import * as SecureStore from "expo-secure-store";

import { createDeviceSecretStorage } from "../../src/services/device/secretStorage";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 6 };
const secretStorage = createDeviceSecretStorage("linen.");

it("writes a prefixed key that stays on this device", async () => {
  await secretStorage.set("databaseKey", "00ff");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("linen.databaseKey", "00ff", OPTIONS);
});

it("reads the prefixed key", async () => {
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => `value of ${key}`);
  expect(await secretStorage.get("passcode")).toBe("value of linen.passcode");
});

it("removes the prefixed key", async () => {
  await secretStorage.remove("passcode");
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("linen.passcode", OPTIONS);
});

it("rejects a failed read instead of reporting a missing secret", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Interaction is not allowed"));
  await expect(secretStorage.get("databaseKey")).rejects.toThrow("Interaction is not allowed");
});
