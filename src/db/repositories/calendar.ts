import { type DayKey, getDayRange, type TimeRange, toDayKey } from "../../domain/dates";
import { listBucketBoundaries } from "../../domain/period";
import type { DaySummary, RecordSummary } from "../../domain/record";
import type { SqlReader } from "../database";
import { toBucketJson } from "./buckets";
import { RECORD_SUMMARY_COLUMNS, type RecordSummaryRow, toRecordSummary } from "./recordRows";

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
    [toBucketJson(listBucketBoundaries(range, "day"))],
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
