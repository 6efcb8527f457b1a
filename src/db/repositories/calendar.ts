import {
  type DayKey,
  getDayRange,
  getDayStart,
  type TimeRange,
  toDayKey,
} from "../../domain/dates";
import type { DaySummary, RecordSummary } from "../../domain/record";
import type { SqlReader } from "../database";
import { RECORD_SUMMARY_COLUMNS, type RecordSummaryRow, toRecordSummary } from "./recordRows";

/** Maps the start of each local day in `range` to its end. SQLite knows no time zones. */
function getDayBoundaries(range: TimeRange): Record<string, string> {
  const firstDay = toDayKey(new Date(range.from));
  const boundaries: Record<string, string> = {};
  let dayStart = range.from;
  for (let dayOffset = 1; dayStart < range.to; dayOffset += 1) {
    const dayEnd = getDayStart(firstDay, dayOffset).toISOString();
    boundaries[dayStart] = dayEnd;
    dayStart = dayEnd;
  }
  return boundaries;
}

/** Summarizes each day of `range` that has records. `range` must start at a local midnight. */
export async function getDaySummaries(
  reader: SqlReader,
  range: TimeRange,
): Promise<Record<DayKey, DaySummary>> {
  const rows = await reader.getAll<DaySummary & { dayStart: string }>(
    `SELECT day.key AS dayStart, count(*) AS recordCount, avg(rating) AS averageRating
     FROM json_each(?) AS day
     CROSS JOIN record ON start_at >= day.key AND start_at < day.value
     GROUP BY day.rowid`,
    [JSON.stringify(getDayBoundaries(range))],
  );
  return Object.fromEntries(
    rows.map(({ dayStart, recordCount, averageRating }) => [
      toDayKey(new Date(dayStart)),
      { recordCount, averageRating },
    ]),
  );
}

/** Returns the records that start on `day`, newest first. */
export async function getDayRecords(reader: SqlReader, day: DayKey): Promise<RecordSummary[]> {
  const { from, to } = getDayRange(day);
  const rows = await reader.getAll<RecordSummaryRow>(
    `SELECT ${RECORD_SUMMARY_COLUMNS} FROM record
     WHERE start_at >= ? AND start_at < ?
     ORDER BY start_at DESC, id DESC`,
    [from, to],
  );
  return rows.map(toRecordSummary);
}
