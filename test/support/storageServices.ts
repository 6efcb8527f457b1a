import { createHash, randomBytes, randomUUID } from "node:crypto";

import { createMemoryStorage } from "../../dev/fakes/memoryStorage";
import { createFakeSecretStorage } from "../../dev/fakes/secretStorage";
import type { CryptoService } from "../../src/services/crypto";
import { createNodeDatabaseStorage } from "./nodeDatabaseStorage";
import { createNodeFileTransfer } from "./nodeFileTransfer";

const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  createRandomHex: (byteCount) => randomBytes(byteCount).toString("hex"),
  computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
};

/** The services that `openDatabase` needs, on real files under `rootDirectory`. */
export function createStorageServices(rootDirectory: string) {
  return {
    crypto: nodeCrypto,
    databaseStorage: createNodeDatabaseStorage(rootDirectory),
    fileTransfer: createNodeFileTransfer(rootDirectory),
    secretStorage: createFakeSecretStorage(createMemoryStorage()),
  };
}
