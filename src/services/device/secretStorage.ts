import * as SecureStore from "expo-secure-store";

import type { SecretStorage } from "../secretStorage";

const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** `keyPrefix` namespaces the secrets. It may contain letters, digits, ".", "-" and "_". */
export function createDeviceSecretStorage(keyPrefix: string): SecretStorage {
  return {
    get: (name) => SecureStore.getItemAsync(keyPrefix + name, OPTIONS),
    set: (name, value) => SecureStore.setItemAsync(keyPrefix + name, value, OPTIONS),
    remove: (name) => SecureStore.deleteItemAsync(keyPrefix + name, OPTIONS),
  };
}
