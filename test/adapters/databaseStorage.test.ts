import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { readFileSync } from "node:fs";

import {
  type DatabaseStorage,
  type SqlValue,
  UnreadableDatabaseError,
} from "../../src/services/databaseStorage";
import { createDeviceDatabaseStorage } from "../../src/services/device/databaseStorage";
import { WrongPasswordError } from "../../src/services/encryptedBackup";
import { openSqlCipherFile } from "../support/nodeDatabaseStorage";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { Directory, File, Paths, resetPaths } from "./expoFileSystem";
import { deviceSecurityModule } from "./nativeModules";
import { setPlatform } from "./platform";

jest.mock("expo", () => require("./nativeModules").expoMock);
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const KEY = "ab".repeat(32);

let storage: DatabaseStorage;
let hasSqlCipher: boolean;
let statements: string[];
let openConnectionCount: number;

/** expo-sqlite's interface on a real encrypted file. Only `cipher_version` is simulated. */
function openNativeDatabase(name: string, directoryUri?: string): SQLiteDatabase {
  const connection = openSqlCipherFile(directoryUri ? new File(directoryUri, name).path : name);
  openConnectionCount += 1;
  return {
    execAsync(sql: string) {
      statements.push(sql);
      return connection.execute(sql);
    },
    runAsync: async (sql: string, parameters: SqlValue[]) => ({
      changes: await connection.run(sql, parameters),
    }),
    async getAllAsync(sql: string, parameters: SqlValue[]) {
      statements.push(sql);
      if (sql !== "PRAGMA cipher_version") return connection.getAll(sql, parameters);
      return hasSqlCipher ? [{ cipher_version: "4.7.0 community" }] : [];
    },
    closeAsync() {
      openConnectionCount -= 1;
      return connection.close();
    },
  } as unknown as SQLiteDatabase;
}

beforeEach(() => {
  hasSqlCipher = true;
  statements = [];
  openConnectionCount = 0;
  jest
    .mocked(openDatabaseAsync)
    .mockImplementation(async (name, _options, directory) => openNativeDatabase(name, directory));
  resetPaths(createTemporaryDirectory());
  storage = createDeviceDatabaseStorage("linen");
});

async function createDatabaseFile(): Promise<void> {
  const connection = await storage.open(KEY);
  await connection.execute("CREATE TABLE note (text); INSERT INTO note VALUES ('private')");
  await connection.close();
}

describe("opening", () => {
  it("applies the raw key, checks the cipher and reads the schema, in that order", async () => {
    await (await storage.open(KEY)).close();
    expect(statements).toEqual([
      `PRAGMA key = "x'${KEY}'"`,
      "PRAGMA cipher_version",
      "SELECT count(*) FROM sqlite_master",
    ]);
  });

  it("reads back what it stored", async () => {
    await createDatabaseFile();
    const connection = await storage.open(KEY);
    expect(await connection.getAll("SELECT text FROM note", [])).toEqual([{ text: "private" }]);
    await connection.close();
  });

  it("excludes the directory from iCloud backups", async () => {
    setPlatform("ios");
    await createDatabaseFile();
    expect(deviceSecurityModule.excludeFromBackup).toHaveBeenCalledWith(`${Paths.document}/linen`);
  });

  it("rejects a wrong key and closes the connection", async () => {
    await createDatabaseFile();
    await expect(storage.open("cd".repeat(32))).rejects.toBeInstanceOf(UnreadableDatabaseError);
    expect(openConnectionCount).toBe(0);
  });

  it("rejects a key that is not 64 hexadecimal digits before running any SQL", async () => {
    await expect(storage.open("secret")).rejects.toThrow("64 hexadecimal digits");
    expect(statements).toEqual([]);
  });

  it("rejects a build without SQLCipher", async () => {
    hasSqlCipher = false;
    await expect(storage.open(KEY)).rejects.toThrow("without SQLCipher");
  });
});

describe("the file state", () => {
  it("is absent at first", async () => {
    expect(await storage.getFileState()).toBe("absent");
  });

  it("is empty for a file of 0 bytes", async () => {
    new Directory(Paths.document, "linen").create();
    new File(Paths.document, "linen", "linen.db").create();
    expect(await storage.getFileState()).toBe("empty");
  });

  it("is present after a write", async () => {
    await createDatabaseFile();
    expect(await storage.getFileState()).toBe("present");
  });
});

describe("deletion", () => {
  it("removes the journal files too, and can be repeated", async () => {
    await createDatabaseFile();
    new File(Paths.document, "linen", "linen.db-wal").create();
    await storage.deleteFiles();
    await storage.deleteFiles();
    expect(new Directory(Paths.document).list()).toEqual([]);
  });

  it("keeps the marker until it is removed", async () => {
    await storage.writeDeletionMarker();
    await storage.deleteFiles();
    expect(await storage.hasDeletionMarker()).toBe(true);
    await storage.removeDeletionMarker();
    expect(await storage.hasDeletionMarker()).toBe(false);
  });
});

describe("a backup", () => {
  const getBackupFile = (): File => new File(Paths.cache, "100% mine.bin");

  it("is encrypted at the path that its URI names, and reads back", async () => {
    const { uri, path } = getBackupFile();
    await storage.writeEncryptedBackup(uri, `it's "long"`, "private");
    expect(readFileSync(path, "latin1")).not.toContain("private");
    expect(await storage.readEncryptedBackup(uri, `it's "long"`)).toBe("private");
  });

  it("rejects a wrong password and closes the connection", async () => {
    const { uri } = getBackupFile();
    await storage.writeEncryptedBackup(uri, "long enough", "private");
    await expect(storage.readEncryptedBackup(uri, "other")).rejects.toThrow(WrongPasswordError);
    expect(openConnectionCount).toBe(0);
  });

  it("is not written by a build without SQLCipher", async () => {
    hasSqlCipher = false;
    const file = getBackupFile();
    await expect(storage.writeEncryptedBackup(file.uri, "long enough", "private")).rejects.toThrow(
      "without SQLCipher",
    );
    expect(file.exists).toBe(false);
  });
});
