import * as v from "valibot";

import { type CustomField, parseCustomValue } from "../../../domain/customField";
import type { ListItem } from "../../../domain/listItem";
import type { DiaryRecord } from "../../../domain/record";
import { type ProgressListener, visitInBatches } from "../progress/progress";
import { FileError } from "../source/fileError";
import type { ImportSource } from "../source/importSource";
import {
  assertRecordValues,
  RowError,
  toUnreadableRow,
  type UnreadableRow,
} from "../source/rowError";
import { contentSchema, headerSchema, JSON_FORMAT_VERSION, recordSchema } from "./jsonFormat";

function parseContent(text: string): v.InferOutput<typeof contentSchema> {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    throw new FileError("damaged");
  }
  if (!v.is(headerSchema, document)) throw new FileError("foreign");
  if (document.version > JSON_FORMAT_VERSION) throw new FileError("newerVersion");
  const result = v.safeParse(contentSchema, document, { abortEarly: true });
  if (!result.success) throw new FileError("damaged");
  return result.output;
}

function indexById<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  if (entriesById.size !== entries.length) throw new FileError("damaged");
  return entriesById;
}

function parseRecord(entry: unknown): DiaryRecord {
  const result = v.safeParse(recordSchema, entry, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const field = v.getDotPath(issue);
    const text = typeof issue.input === "string" ? issue.input : JSON.stringify(issue.input);
    throw new RowError("invalidValue", field === null ? undefined : { field, text: text ?? "" });
  }
  const record = result.output;
  assertRecordValues(record, (field) => ({ field, text: String(record[field]) }));
  return record;
}

function assertItemReferences(record: DiaryRecord, items: Map<string, ListItem>): void {
  const { locationId, itemIds } = record;
  if (locationId !== null && items.get(locationId)?.kind !== "place") {
    throw new RowError("unknownReference", { field: "locationId", text: locationId });
  }
  for (const itemId of itemIds) {
    const item = items.get(itemId);
    if (!item || item.kind === "place") {
      throw new RowError("unknownReference", { field: "itemIds", text: itemId });
    }
  }
}

function assertCustomValues(record: DiaryRecord, fields: Map<string, CustomField>): void {
  for (const [fieldId, text] of Object.entries(record.customValues)) {
    const field = fields.get(fieldId);
    if (!field) throw new RowError("unknownReference", { field: "customValues", text: fieldId });
    const result = parseCustomValue(field.type, text, ".");
    if (result.status !== "valid" || result.value !== text) {
      throw new RowError("invalidValue", { field: field.label, text });
    }
  }
}

/** Validates a JSON export. Throws a `FileError` when it cannot be read at all. */
export async function parseDiaryJson(
  text: string,
  onProgress: ProgressListener,
): Promise<ImportSource> {
  const { items, fields, records: entries } = parseContent(text);
  const itemsById = indexById(items);
  const fieldsById = indexById(fields);
  const recordsById = new Map<string, DiaryRecord>();
  const unreadableRows: UnreadableRow[] = [];

  await visitInBatches(entries, onProgress, (entry, index) => {
    try {
      const record = parseRecord(entry);
      assertItemReferences(record, itemsById);
      assertCustomValues(record, fieldsById);
      if (recordsById.has(record.id)) {
        throw new RowError("duplicateId", { field: "id", text: record.id });
      }
      recordsById.set(record.id, record);
    } catch (error) {
      unreadableRows.push(toUnreadableRow(error, index + 1));
    }
  });
  return { format: "json", items, fields, records: [...recordsById.values()], unreadableRows };
}
