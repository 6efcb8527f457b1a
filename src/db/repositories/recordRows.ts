import type { CustomValues } from "../../domain/customField";
import type { ItemLabel } from "../../domain/listItem";
import type { DiaryRecord, RecordSummary } from "../../domain/record";

/** Selects a `RecordRow` from the table `record`. */
export const RECORD_COLUMNS = `
  record.id, record.start_at AS startAt, time_zone AS timeZone, duration_min AS durationMin,
  location_id AS locationId, protection, record.rating, notes, calories, hr_avg AS hrAvg,
  hr_max AS hrMax, health_source AS healthSource, created_at AS createdAt, updated_at AS updatedAt,
  (SELECT json_group_array(item_id) FROM record_tag WHERE record_id = record.id) AS itemIds,
  (SELECT json_group_object(field_id, value) FROM custom_value WHERE record_id = record.id)
    AS customValues`;

export type RecordRow = Omit<DiaryRecord, "itemIds" | "customValues"> & {
  itemIds: string;
  customValues: string;
};

export function toDiaryRecord(row: RecordRow): DiaryRecord {
  return {
    ...row,
    itemIds: JSON.parse(row.itemIds) as string[],
    customValues: JSON.parse(row.customValues) as CustomValues,
  };
}

/** Selects a `RecordSummaryRow` from the table `record`. */
export const RECORD_SUMMARY_COLUMNS = `
  record.id, record.start_at AS startAt, duration_min AS durationMin, record.rating, notes,
  (SELECT json_group_array(
     json_object('id', id, 'kind', kind, 'name', name, 'color', color, 'emoji', emoji)
     ORDER BY sort_order)
   FROM list_item
   WHERE id IN (
     SELECT item_id FROM record_tag WHERE record_id = record.id UNION ALL SELECT record.location_id
   )) AS items`;

export type RecordSummaryRow = Omit<RecordSummary, "items"> & { items: string };

export function toRecordSummary(row: RecordSummaryRow): RecordSummary {
  return { ...row, items: JSON.parse(row.items) as ItemLabel[] };
}
