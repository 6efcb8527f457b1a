import type {
  CountedCustomField,
  CustomField,
  CustomFieldDefinition,
} from "../../domain/customField";
import type { Database, SqlReader, Transaction } from "../database";

export function getCustomFields(reader: SqlReader): Promise<CustomField[]> {
  return reader.getAll<CustomField>(
    "SELECT id, label, type, sort_order AS sortOrder FROM custom_field ORDER BY sort_order",
  );
}

export async function insertCustomField(
  transaction: Transaction,
  field: CustomField,
): Promise<void> {
  await transaction.run(
    "INSERT INTO custom_field (id, label, type, sort_order) VALUES (?, ?, ?, ?)",
    [field.id, field.label, field.type, field.sortOrder],
  );
}

export function getCountedCustomFields(reader: SqlReader): Promise<CountedCustomField[]> {
  return reader.getAll<CountedCustomField>(
    `SELECT id, label, type, sort_order AS sortOrder, record_count AS recordCount
     FROM custom_field ORDER BY sort_order`,
  );
}

/** Appends a new field or renames an existing one. The type of an existing field never changes. */
export async function saveCustomField(
  database: Database,
  { id, label, type }: CustomFieldDefinition,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run(
      `INSERT INTO custom_field (id, label, type, sort_order)
       VALUES (?, ?, ?, (SELECT coalesce(max(sort_order) + 1, 0) FROM custom_field))
       ON CONFLICT (id) DO UPDATE SET label = excluded.label`,
      [id, label, type],
    ),
  );
}

/** Deletes the field and its value in every record. */
export async function deleteCustomField(database: Database, fieldId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run("DELETE FROM custom_field WHERE id = ?", [fieldId]),
  );
}
