export type SqlValue = string | number | null;

/** A raw connection. It does not serialize calls; `db/database.ts` does. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and resolves with the number of changed rows. */
  run(sql: string, parameters: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type DatabaseFileState = "absent" | "empty" | "present";

/** The database file exists but cannot be decrypted or parsed. */
export class UnreadableDatabaseError extends Error {
  override name = "UnreadableDatabaseError";
}

export interface DatabaseStorage {
  getFileState(): Promise<DatabaseFileState>;
  /**
   * Opens or creates the database with `key`, 64 hexadecimal digits.
   * Rejects with `UnreadableDatabaseError` for a wrong key or a damaged file.
   */
  open(key: string): Promise<SqlConnection>;
  /** Removes the database and its journal files. The connection must be closed. */
  deleteFiles(): Promise<void>;
  hasDeletionMarker(): Promise<boolean>;
  writeDeletionMarker(): Promise<void>;
  removeDeletionMarker(): Promise<void>;
  /** Creates a backup at `path`, which comes from `FileTransfer` and must not exist yet. */
  writeEncryptedBackup(path: string, password: string, content: string): Promise<void>;
  /** Rejects with `WrongPasswordError` or `DamagedBackupError`. */
  readEncryptedBackup(path: string, password: string): Promise<string>;
}

/**
 * Reads the schema, which is the first point at which a wrong key or a damaged file fails. Maps
 * SQLITE_NOTADB and SQLITE_CORRUPT to `UnreadableDatabaseError`; other errors may be transient.
 */
export async function assertReadable(connection: SqlConnection): Promise<void> {
  try {
    await connection.getAll("SELECT count(*) FROM sqlite_master", []);
  } catch (error) {
    if (!/not a database|malformed/.test(String(error))) throw error;
    throw new UnreadableDatabaseError("The key is wrong or the file is damaged.", { cause: error });
  }
}
