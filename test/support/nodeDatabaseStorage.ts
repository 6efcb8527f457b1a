import SqliteDatabase from "better-sqlite3-multiple-ciphers";
import { existsSync, mkdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import {
  assertReadable,
  type DatabaseStorage,
  type SqlConnection,
  type SqlValue,
} from "../../src/services/databaseStorage";
import { readBackupFile, writeBackupFile } from "../../src/services/encryptedBackup";

/** better-sqlite3 treats `?1` as a named parameter, while expo-sqlite binds it by position. */
function toBindings(sql: string, parameters: SqlValue[]): unknown {
  if (!/\?\d/.test(sql)) return parameters;
  return Object.fromEntries(parameters.map((value, index) => [index + 1, value]));
}

/** Opens a file in SQLCipher 4's format. Like expo-sqlite, it prepares each statement anew. */
export function openSqlCipherFile(path: string): SqlConnection {
  const database = new SqliteDatabase(path);
  database.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  return {
    async execute(script) {
      database.exec(script);
    },
    run: async (sql, parameters) => database.prepare(sql).run(toBindings(sql, parameters)).changes,
    getAll: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.prepare(sql).all(toBindings(sql, parameters)) as Row[],
    async close() {
      database.close();
    },
  };
}

export interface NodeDatabaseStorage extends DatabaseStorage {
  databasePath: string;
  /** The connection that was opened last, for injecting faults. */
  getConnection(): SqlConnection;
}

/** Stores an encrypted database under `rootDirectory`, for tests and benchmarks. */
export function createNodeDatabaseStorage(rootDirectory: string): NodeDatabaseStorage {
  const databaseDirectory = join(rootDirectory, "database");
  const databasePath = join(databaseDirectory, "linen.db");
  const markerPath = join(rootDirectory, "deleting");
  let lastConnection: SqlConnection | undefined;

  return {
    databasePath,
    getConnection() {
      if (!lastConnection) throw new Error("No connection has been opened.");
      return lastConnection;
    },
    async getFileState() {
      const statistics = statSync(databasePath, { throwIfNoEntry: false });
      if (!statistics) return "absent";
      return statistics.size === 0 ? "empty" : "present";
    },
    async open(key) {
      mkdirSync(databaseDirectory, { recursive: true });
      const connection = openSqlCipherFile(databasePath);
      try {
        await connection.execute(`PRAGMA key = "x'${key}'"`);
        await assertReadable(connection);
      } catch (error) {
        await connection.close();
        throw error;
      }
      lastConnection = connection;
      return connection;
    },
    deleteFiles: async () => rmSync(databaseDirectory, { recursive: true, force: true }),
    hasDeletionMarker: async () => existsSync(markerPath),
    writeDeletionMarker: async () => writeFileSync(markerPath, ""),
    removeDeletionMarker: async () => rmSync(markerPath),
    writeEncryptedBackup: (path, password, content) =>
      writeBackupFile(openSqlCipherFile(":memory:"), path, password, content),
    readEncryptedBackup: (path, password) =>
      readBackupFile(openSqlCipherFile(":memory:"), path, password),
  };
}
