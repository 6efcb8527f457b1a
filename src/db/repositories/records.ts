import type { DiaryRecord } from "../../domain/record";
import { foldForSearch } from "../../domain/text";
import type { Database, SqlReader, Transaction } from "../database";
import { RECORD_COLUMNS, type RecordRow, toDiaryRecord } from "./recordRows";

export async function getRecord(reader: SqlReader, recordId: string): Promise<DiaryRecord | null> {
  const row = await reader.getFirst<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM record WHERE id = ?`,
    [recordId],
  );
  return row && toDiaryRecord(row);
}

export async function getLatestRecords(reader: SqlReader, limit: number): Promise<DiaryRecord[]> {
  const rows = await reader.getAll<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM record ORDER BY start_at DESC, id DESC LIMIT ?`,
    [limit],
  );
  return rows.map(toDiaryRecord);
}

/** Returns the start of the earliest record, or `null` for an empty diary. */
export async function getFirstRecordStart(reader: SqlReader): Promise<string | null> {
  const row = await reader.getFirst<{ startAt: string | null }>(
    "SELECT min(start_at) AS startAt FROM record",
  );
  return row?.startAt ?? null;
}

/** Bounds the size of the JSON parameter of one statement. */
const WRITE_BATCH_SIZE = 500;

// REPLACE would delete the row first and cascade to its tags, so an edit is an upsert.
const UPSERT_RECORDS = `
  INSERT INTO record (
    id, start_at, time_zone, duration_min, location_id, protection, rating, notes, notes_folded,
    calories, hr_avg, hr_max, health_source, created_at, updated_at, inserted_at, has_partner)
  SELECT
    value ->> 'id', value ->> 'startAt', value ->> 'timeZone', value ->> 'durationMin',
    value ->> 'locationId', value ->> 'protection', value ->> 'rating', value ->> 'notes',
    value ->> 'notesFolded', value ->> 'calories', value ->> 'hrAvg', value ->> 'hrMax',
    value ->> 'healthSource', value ->> 'createdAt', value ->> 'updatedAt', value ->> 'insertedAt',
    EXISTS (
      SELECT 1 FROM json_each(entry.value, '$.itemIds') AS tag
      CROSS JOIN list_item ON list_item.id = tag.value AND kind = 'partner')
  FROM json_each(?) AS entry WHERE true
  ON CONFLICT (id) DO UPDATE SET
    start_at = excluded.start_at, time_zone = excluded.time_zone,
    duration_min = excluded.duration_min, location_id = excluded.location_id,
    protection = excluded.protection, rating = excluded.rating, notes = excluded.notes,
    notes_folded = excluded.notes_folded, calories = excluded.calories, hr_avg = excluded.hr_avg,
    hr_max = excluded.hr_max, health_source = excluded.health_source,
    updated_at = excluded.updated_at, has_partner = excluded.has_partner`;

const INSERT_TAGS = `
  INSERT INTO record_tag (record_id, item_id, start_at, rating)
  SELECT entry.value ->> 'id', tag.value, entry.value ->> 'startAt', entry.value ->> 'rating'
  FROM json_each(?) AS entry, json_each(entry.value, '$.itemIds') AS tag`;

const INSERT_CUSTOM_VALUES = `
  INSERT INTO custom_value (record_id, field_id, value)
  SELECT entry.value ->> 'id', field.key, field.value
  FROM json_each(?) AS entry, json_each(entry.value, '$.customValues') AS field`;

/**
 * Writes `records` with their tags and custom values, three statements per batch. A record that
 * is already stored must have no tags or custom values left; `saveRecord` handles that case.
 * `insertedAt` defaults to each record's `createdAt`, and an update keeps the stored value.
 */
export async function writeRecords(
  transaction: Transaction,
  records: readonly DiaryRecord[],
  insertedAt?: string,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += WRITE_BATCH_SIZE) {
    const batch = records.slice(offset, offset + WRITE_BATCH_SIZE).map((record) => ({
      ...record,
      notesFolded: foldForSearch(record.notes),
      insertedAt: insertedAt ?? record.createdAt,
    }));
    const parameters = [JSON.stringify(batch)];
    await transaction.run(UPSERT_RECORDS, parameters);
    await transaction.run(INSERT_TAGS, parameters);
    await transaction.run(INSERT_CUSTOM_VALUES, parameters);
  }
}

/** Creates or updates `record` and removes the draft, and the timer if `stopsTimer`, atomically. */
export function saveRecord(
  database: Database,
  record: DiaryRecord,
  { stopsTimer = false } = {},
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM record_tag WHERE record_id = ?", [record.id]);
    await transaction.run("DELETE FROM custom_value WHERE record_id = ?", [record.id]);
    await writeRecords(transaction, [record]);
    await transaction.run("DELETE FROM draft WHERE id = 1");
    if (stopsTimer) await transaction.run("DELETE FROM timer");
  });
}

/** Deletes the record with its tags, its custom values and any unsaved edit of it. */
export function deleteRecord(database: Database, recordId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM record WHERE id = ?", [recordId]);
    await transaction.run("DELETE FROM draft WHERE content ->> 'recordId' = ?", [recordId]);
  });
}
