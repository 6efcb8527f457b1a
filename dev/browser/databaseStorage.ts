import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseStorage } from "../../src/services/databaseStorage";
import { toSqlConnection } from "../../src/services/device/sqliteConnection";
import { readEncryptedBackup, writeEncryptedBackup } from "./encryptedBackup";

const DATABASE_NAME = "linen-preview.db";
const FILE_FLAG = "linen.hasDatabase";
const DELETION_MARKER = "linen.deleting";

/** Real SQLite as WebAssembly. That build has no SQLCipher, so the key is ignored. */
export function createBrowserDatabaseStorage(): DatabaseStorage {
  return {
    getFileState: async () => (localStorage.getItem(FILE_FLAG) ? "present" : "absent"),
    async open() {
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      localStorage.setItem(FILE_FLAG, "true");
      return toSqlConnection(database);
    },
    async deleteFiles() {
      await deleteDatabaseAsync(DATABASE_NAME);
      localStorage.removeItem(FILE_FLAG);
    },
    hasDeletionMarker: async () => localStorage.getItem(DELETION_MARKER) !== null,
    writeDeletionMarker: async () => localStorage.setItem(DELETION_MARKER, "true"),
    removeDeletionMarker: async () => localStorage.removeItem(DELETION_MARKER),
    writeEncryptedBackup,
    readEncryptedBackup,
  };
}
