import { getDayRange, type TimeRange, toDayKey } from "../../domain/dates";
import {
  BUCKET_UNITS,
  getAllTimePeriod,
  listBucketBoundaries,
  type Period,
} from "../../domain/period";
import { PROTECTION_METHODS } from "../../domain/record";
import type { Bucket, ItemUsage, Statistics, Summary, TimePattern } from "../../domain/statistics";
import { splitByUtcOffset } from "../../domain/utcOffsets";
import type { SqlReader } from "../database";
import { toBucketJson } from "./buckets";
import { getDaySummaries } from "./calendar";

const PROTECTION_COUNTS = PROTECTION_METHODS.map(
  (method) => `'${method}', count(*) FILTER (WHERE protection = '${method}')`,
).join(", ");

type SummaryRow = Omit<Summary, "averageDurationMin" | "protectionCounts"> & {
  protectionCounts: string;
};

async function getSummary(reader: SqlReader, { from, to }: TimeRange): Promise<Summary> {
  const row = (await reader.getFirst(
    `SELECT count(*) AS recordCount, total(duration_min) AS totalDurationMin,
       avg(rating) AS averageRating, json_object(${PROTECTION_COUNTS}) AS protectionCounts,
       count(*) FILTER (WHERE NOT has_partner) AS noPartnerCount
     FROM record WHERE start_at >= ? AND start_at < ?`,
    [from, to],
  )) as SummaryRow;
  return {
    ...row,
    averageDurationMin: row.recordCount === 0 ? null : row.totalDurationMin / row.recordCount,
    protectionCounts: JSON.parse(row.protectionCounts) as Summary["protectionCounts"],
  };
}

async function getBuckets(reader: SqlReader, boundaries: Date[]): Promise<Bucket[]> {
  const rows = await reader.getAll<Omit<Bucket, "start">>(
    `SELECT count(start_at) AS recordCount, avg(duration_min) AS averageDurationMin
     FROM json_each(?) AS bucket
     LEFT JOIN record ON start_at >= bucket.key AND start_at < bucket.value
     GROUP BY bucket.rowid ORDER BY bucket.rowid`,
    [toBucketJson(boundaries)],
  );
  return rows.map(({ recordCount, averageDurationMin }, index) => ({
    start: boundaries[index] as Date,
    recordCount,
    averageDurationMin,
  }));
}

type ItemUsageRow = Omit<ItemUsage, "recordCount" | "averageRating"> & { usage: string };

async function getItemUsage(reader: SqlReader, { from, to }: TimeRange): Promise<ItemUsage[]> {
  // One subquery per item reads an index range, which is faster than GROUP BY over a join.
  const rows = await reader.getAll<ItemUsageRow>(
    `SELECT id, kind, name, emoji,
       CASE kind
         WHEN 'place' THEN (
           SELECT json_array(count(*), count(rating), total(rating)) FROM record
           WHERE location_id = item.id AND start_at >= ?1 AND start_at < ?2)
         ELSE (
           SELECT json_array(count(*), count(rating), total(rating)) FROM record_tag
           WHERE item_id = item.id AND start_at >= ?1 AND start_at < ?2)
       END AS usage
     FROM list_item AS item ORDER BY sort_order, id`,
    [from, to],
  );
  return rows
    .map(({ id, kind, name, emoji, usage }) => {
      const [recordCount, ratedCount, ratingSum] = JSON.parse(usage) as [number, number, number];
      const averageRating = ratedCount === 0 ? null : ratingSum / ratedCount;
      return { id, kind, name, emoji, recordCount, averageRating };
    })
    .filter(({ recordCount }) => recordCount > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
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
    getBuckets(reader, listBucketBoundaries(range, BUCKET_UNITS[period.kind])),
    getItemUsage(reader, range),
    period.kind === "year" ? getDaySummaries(reader, range) : null,
  ]);
  return { ...summary, ...timePattern, period, buckets, items, days };
}
