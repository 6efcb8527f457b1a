import { getDayRange, type TimeRange, toDayKey } from "../../domain/dates";
import { getAllTimePeriod, listBucketBoundaries, type Period } from "../../domain/period";
import { PROTECTION_METHODS } from "../../domain/record";
import type { Bucket, ItemUsage, Statistics, Summary, TimePattern } from "../../domain/statistics";
import { splitByUtcOffset } from "../../domain/utcOffsets";
import type { SqlReader } from "../database";
import { getDaySummaries } from "./calendar";

const PROTECTION_COUNTS = PROTECTION_METHODS.map(
  (method) => `'${method}', count(*) FILTER (WHERE protection = '${method}')`,
).join(", ");

type SummaryRow = Omit<Summary, "protectionCounts"> & { protectionCounts: string };

async function getSummary(reader: SqlReader, { from, to }: TimeRange): Promise<Summary> {
  // An aggregate query without GROUP BY always returns one row.
  const row = (await reader.getFirst(
    `SELECT count(*) AS recordCount, total(duration_min) AS totalDurationMin,
       avg(duration_min) AS averageDurationMin, avg(rating) AS averageRating,
       json_object(${PROTECTION_COUNTS}) AS protectionCounts,
       count(*) - (
         SELECT count(DISTINCT record_id) FROM list_item
         CROSS JOIN record_tag AS tag ON item_id = list_item.id
         WHERE kind = 'partner' AND tag.start_at >= ? AND tag.start_at < ?
       ) AS noPartnerCount
     FROM record WHERE start_at >= ? AND start_at < ?`,
    [from, to, from, to],
  )) as SummaryRow;
  return {
    ...row,
    protectionCounts: JSON.parse(row.protectionCounts) as Summary["protectionCounts"],
  };
}

async function getBuckets(reader: SqlReader, period: Period): Promise<Bucket[]> {
  const boundaries = listBucketBoundaries(period);
  const instants = boundaries.map((boundary) => boundary.toISOString());
  const endsByStart = Object.fromEntries(
    instants.slice(1).map((end, index) => [instants[index], end]),
  );
  const rows = await reader.getAll<Omit<Bucket, "start">>(
    `SELECT count(start_at) AS recordCount, avg(duration_min) AS averageDurationMin
     FROM json_each(?) AS bucket
     LEFT JOIN record ON start_at >= bucket.key AND start_at < bucket.value
     GROUP BY bucket.rowid ORDER BY bucket.rowid`,
    [JSON.stringify(endsByStart)],
  );
  return rows.map(({ recordCount, averageDurationMin }, index) => ({
    start: boundaries[index] as Date,
    recordCount,
    averageDurationMin,
  }));
}

function getItemUsage(reader: SqlReader, { from, to }: TimeRange): Promise<ItemUsage[]> {
  return reader.getAll<ItemUsage>(
    `SELECT id, kind, name, emoji, recordCount, averageRating FROM (
       SELECT item.*, count(*) AS recordCount, avg(rating) AS averageRating
       FROM list_item AS item CROSS JOIN record_tag ON item_id = item.id
       WHERE start_at >= ? AND start_at < ? GROUP BY item.id
       UNION ALL
       SELECT item.*, count(*), avg(rating)
       FROM list_item AS item CROSS JOIN record ON location_id = item.id
       WHERE start_at >= ? AND start_at < ? GROUP BY item.id
     ) ORDER BY recordCount DESC, sort_order, id`,
    [from, to, from, to],
  );
}

/** SQLite knows no time zones, so each range of constant UTC offset is shifted by that offset. */
async function getTimePattern(reader: SqlReader, range: TimeRange): Promise<TimePattern> {
  // Hours are counted from 0000-01-02, a Sunday, so they are never negative.
  const rows = await reader.getAll<{ hourOfWeek: number; recordCount: number }>(
    `WITH span AS MATERIALIZED (
       SELECT value ->> 'from' AS from_at, value ->> 'to' AS to_at,
         (value ->> 'offsetMin') * 60 - unixepoch('0000-01-02') AS shift_seconds
       FROM json_each(?)
     )
     SELECT (unixepoch(start_at) + shift_seconds) / 3600 % 168 AS hourOfWeek, count(*) AS recordCount
     FROM span CROSS JOIN record ON start_at >= from_at AND start_at < to_at
     GROUP BY hourOfWeek`,
    [JSON.stringify(splitByUtcOffset(range))],
  );
  const weekdayCounts = Array<number>(7).fill(0);
  const hourCounts = Array<number>(24).fill(0);
  for (const { hourOfWeek, recordCount } of rows) {
    const weekday = Math.floor(hourOfWeek / 24);
    const hour = hourOfWeek % 24;
    weekdayCounts[weekday] = (weekdayCounts[weekday] ?? 0) + recordCount;
    hourCounts[hour] = (hourCounts[hour] ?? 0) + recordCount;
  }
  return { weekdayCounts, hourCounts };
}

/** Extends `period` to the last record, which can be in the future after the clock was set back. */
async function extendToLastRecord(reader: SqlReader, period: Period): Promise<Period> {
  const row = await reader.getFirst<{ startAt: string | null }>(
    "SELECT max(start_at) AS startAt FROM record",
  );
  const lastDay = row?.startAt ? toDayKey(new Date(row.startAt)) : period.lastDay;
  return lastDay > period.lastDay ? getAllTimePeriod(period.firstDay, lastDay) : period;
}

export async function getStatistics(
  reader: SqlReader,
  requestedPeriod: Period,
): Promise<Statistics> {
  const period =
    requestedPeriod.kind === "all"
      ? await extendToLastRecord(reader, requestedPeriod)
      : requestedPeriod;
  const range = getDayRange(period.firstDay, period.lastDay);
  // The statements are queued together, so no write runs between them.
  const [summary, timePattern, buckets, items, days] = await Promise.all([
    getSummary(reader, range),
    getTimePattern(reader, range),
    getBuckets(reader, period),
    getItemUsage(reader, range),
    period.kind === "year" ? getDaySummaries(reader, range) : null,
  ]);
  return { ...summary, ...timePattern, period, buckets, items, days };
}
