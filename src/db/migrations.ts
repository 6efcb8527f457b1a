import type { Database, Transaction } from "./database";
import { SCHEMA_VERSION_1 } from "./schemaVersion1";

/** The script at index N upgrades the schema from version N to version N + 1. */
export const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1];

const DIARY_TABLES = ["record", "record_tag", "list_item", "custom_field", "custom_value"];

/** A later release wrote the database. */
export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";
}

async function getRowCounts(transaction: Transaction): Promise<string> {
  const columns = DIARY_TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return JSON.stringify(await transaction.getFirst(`SELECT ${columns.join(", ")}`));
}

async function applyMigration(
  transaction: Transaction,
  script: string,
  targetVersion: number,
): Promise<void> {
  const expectedRowCounts = targetVersion > 1 ? await getRowCounts(transaction) : null;
  await transaction.execute(script);
  if (expectedRowCounts !== null && (await getRowCounts(transaction)) !== expectedRowCounts) {
    throw new Error(`The migration to version ${targetVersion} changed a row count.`);
  }
  if (await transaction.getFirst("PRAGMA foreign_key_check")) {
    throw new Error(`The migration to version ${targetVersion} violates a foreign key.`);
  }
  await transaction.execute(`PRAGMA user_version = ${targetVersion}`);
}

/**
 * Applies each pending migration and its version number in one transaction. Foreign keys must be
 * off: with them on, rebuilding a table cascades and deletes every tag.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const versionRow = await database.getFirst<{ user_version: number }>("PRAGMA user_version");
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`Schema version ${storedVersion} exceeds ${migrations.length}.`);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) => applyMigration(transaction, script, index + 1));
  }
}
