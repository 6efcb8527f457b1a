import type { Services } from "../services";
import { UnreadableDatabaseError } from "../services/databaseStorage";
import { createDatabase, type Database } from "./database";
import { migrateDatabase, MIGRATIONS } from "./migrations";

export type StorageServices = Pick<
  Services,
  "crypto" | "databaseStorage" | "fileTransfer" | "secretStorage"
>;

const KEY_BYTE_COUNT = 32;

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = OFF;
`;

/** Every step is idempotent and the marker goes last, so a later launch can repeat the sequence. */
async function finishDeletion(services: StorageServices): Promise<void> {
  await services.secretStorage.remove("databaseKey");
  await services.databaseStorage.deleteFiles();
  await services.secretStorage.remove("passcode");
  await services.fileTransfer.deleteTemporaryFiles();
  await services.databaseStorage.removeDeletionMarker();
}

async function resolveDatabaseKey(services: StorageServices): Promise<string> {
  const { crypto, databaseStorage, secretStorage } = services;
  const storedKey = await secretStorage.get("databaseKey");
  const fileState = await databaseStorage.getFileState();
  if (fileState === "empty") throw new UnreadableDatabaseError("The database file has 0 bytes.");
  // A stored key is never replaced: a file also looks absent after a failed permission check.
  if (storedKey !== null) return storedKey;
  if (fileState === "present") throw new UnreadableDatabaseError("The database key is missing.");

  const newKey = crypto.createRandomHex(KEY_BYTE_COUNT);
  await secretStorage.remove("passcode");
  await secretStorage.set("databaseKey", newKey);
  return newKey;
}

/** Finishes a pending deletion, then opens and migrates the diary, creating it on first launch. */
export async function openDatabase(
  services: StorageServices,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  if (await services.databaseStorage.hasDeletionMarker()) await finishDeletion(services);

  const connection = await services.databaseStorage.open(await resolveDatabaseKey(services));
  const database = createDatabase(connection);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(database, migrations);
    await connection.execute("PRAGMA foreign_keys = ON");
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
