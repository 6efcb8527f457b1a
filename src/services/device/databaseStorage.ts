import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { excludeFromBackup } from "../../../modules/device-security";
import { assertReadable, type DatabaseStorage, type SqlConnection } from "../databaseStorage";
import { readBackupFile, writeBackupFile } from "../encryptedBackup";
import { toSqlConnection } from "./sqliteConnection";

const DATABASE_FILE_NAME = "linen.db";

/** Plain SQLite ignores a key without an error and would store the diary unencrypted. */
async function assertSqlCipher(connection: SqlConnection): Promise<void> {
  const versionRows = await connection.getAll("PRAGMA cipher_version", []);
  if (versionRows.length === 0) throw new Error("expo-sqlite was built without SQLCipher.");
}

async function applyKey(connection: SqlConnection, key: string): Promise<void> {
  if (!/^[0-9a-f]{64}$/.test(key)) throw new Error("key must be 64 hexadecimal digits.");
  await connection.execute(`PRAGMA key = "x'${key}'"`);
  await assertSqlCipher(connection);
}

/** A backup is attached to a connection of its own, so a foreign file never meets the diary. */
async function openBackupConnection(): Promise<SqlConnection> {
  const connection = toSqlConnection(
    await openDatabaseAsync(":memory:", { useNewConnection: true }),
  );
  try {
    await assertSqlCipher(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** ATTACH takes a file system path, and expo-file-system gives percent-encoded URIs. */
function toFileSystemPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

/** Keeps the database in `directoryName`, inside the app's documents directory. */
export function createDeviceDatabaseStorage(directoryName: string): DatabaseStorage {
  const directory = new Directory(Paths.document, directoryName);
  const databaseFile = new File(directory, DATABASE_FILE_NAME);
  const deletionMarker = new File(Paths.document, `${directoryName}.deleting`);

  return {
    async getFileState() {
      if (!databaseFile.exists) return "absent";
      return databaseFile.size === 0 ? "empty" : "present";
    },
    async open(key) {
      directory.create({ idempotent: true });
      await excludeFromBackup(directory.uri);
      const connection = toSqlConnection(
        await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }, directory.uri),
      );
      try {
        await applyKey(connection, key);
        await assertReadable(connection);
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
    async deleteFiles() {
      if (directory.exists) directory.delete();
    },
    hasDeletionMarker: async () => deletionMarker.exists,
    writeDeletionMarker: async () => deletionMarker.create({ overwrite: true }),
    removeDeletionMarker: async () => deletionMarker.delete(),
    writeEncryptedBackup: async (path, password, content) =>
      writeBackupFile(await openBackupConnection(), toFileSystemPath(path), password, content),
    readEncryptedBackup: async (path, password) =>
      readBackupFile(await openBackupConnection(), toFileSystemPath(path), password),
  };
}
