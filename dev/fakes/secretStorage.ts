import type { SecretStorage } from "../../src/services/secretStorage";
import type { KeyValueStorage } from "../previewParameters";

export function createFakeSecretStorage(storage: KeyValueStorage): SecretStorage {
  return {
    get: async (name) => storage.getItem(`linen.${name}`),
    set: async (name, value) => storage.setItem(`linen.${name}`, value),
    remove: async (name) => storage.removeItem(`linen.${name}`),
  };
}
