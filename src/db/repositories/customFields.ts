import type { CustomField } from "../../domain/customField";
import type { SqlReader, Transaction } from "../database";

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
