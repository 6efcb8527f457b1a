import type { SqlConnection } from "./databaseStorage";

/** SQLCipher 4's page size. The size of a backup is a multiple of it. */
export const BACKUP_PAGE_BYTE_COUNT = 4096;

/** The first page does not decrypt: the password is wrong, or the file is not a backup. */
export class WrongPasswordError extends Error {
  override name = "WrongPasswordError";
}

/** The password is right, but the content is incomplete or fails authentication. */
export class DamagedBackupError extends Error {
  override name = "DamagedBackupError";
}

/** SQLCipher writes plaintext for an empty key and skips key derivation for `x'...'`. */
export function isUsablePassword(password: string): boolean {
  return password !== "" && !/^x'.*'$/is.test(password);
}

function attachBackup(connection: SqlConnection, path: string, password: string): Promise<number> {
  // Unlike PRAGMA key, ATTACH binds the password as a parameter.
  return connection.run("ATTACH ? AS backup KEY ?", [path, password.normalize("NFC")]);
}

/** Writes `content` to a new SQLCipher file at `path`, then closes `connection`. */
export async function writeBackupFile(
  connection: SqlConnection,
  path: string,
  password: string,
  content: string,
): Promise<void> {
  try {
    if (!isUsablePassword(password)) throw new Error("password is empty or shaped like a raw key.");
    await attachBackup(connection, path, password);
    await connection.execute("CREATE TABLE backup.diary_export (content TEXT NOT NULL)");
    await connection.run("INSERT INTO backup.diary_export (content) VALUES (?)", [content]);
  } finally {
    await connection.close();
  }
}

async function unlockBackup(
  connection: SqlConnection,
  path: string,
  password: string,
): Promise<void> {
  if (!isUsablePassword(password)) throw new WrongPasswordError("No backup has this password.");
  try {
    await attachBackup(connection, path, password);
    await connection.getAll("SELECT count(*) FROM backup.sqlite_master", []);
  } catch (error) {
    if (!/not a database/.test(String(error))) throw error;
    throw new WrongPasswordError("The first page does not decrypt.", { cause: error });
  }
}

/** Returns the content of the SQLCipher file at `path`, then closes `connection`. */
export async function readBackupFile(
  connection: SqlConnection,
  path: string,
  password: string,
): Promise<string> {
  try {
    await unlockBackup(connection, path, password);
    const [row] = await connection.getAll<{ content: string }>(
      "SELECT content FROM backup.diary_export",
      [],
    );
    if (!row) throw new DamagedBackupError("The table diary_export has no row.");
    return row.content;
  } catch (error) {
    // A page that fails authentication is reported as one of the first three.
    if (!/malformed|not a database|logic error|no such table/.test(String(error))) throw error;
    throw new DamagedBackupError("The backup cannot be read to its end.", { cause: error });
  } finally {
    await connection.close();
  }
}
