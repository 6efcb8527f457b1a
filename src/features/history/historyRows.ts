import { type DayKey, toDayKey } from "../../domain/dates";
import type { RecordSummary } from "../../domain/record";

export type HistoryRow =
  | { type: "day"; key: string; day: DayKey }
  | { type: "record"; key: string; record: RecordSummary };

/** Inserts a heading row before the first record of each local day. `records` must be sorted. */
export function groupRecordsByDay(records: readonly RecordSummary[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let previousDay: DayKey | undefined;
  for (const record of records) {
    const day = toDayKey(new Date(record.startAt));
    if (day !== previousDay) rows.push({ type: "day", key: `day-${record.id}`, day });
    rows.push({ type: "record", key: record.id, record });
    previousDay = day;
  }
  return rows;
}
