import { type DayKey, type DayPart, getDayPart } from "./dates";
import type { ItemLabel } from "./listItem";
import type { Period } from "./period";
import type { DaySummary, Protection } from "./record";

export interface Summary {
  recordCount: number;
  totalDurationMin: number;
  /** `null` without records. */
  averageDurationMin: number | null;
  /** The average of the rated records, or `null` when there is none. */
  averageRating: number | null;
  protectionCounts: Record<Protection, number>;
  noPartnerCount: number;
}

/** One day, month or year of a trend. */
export interface Bucket extends Pick<Summary, "recordCount" | "averageDurationMin"> {
  start: Date;
}

export interface ItemUsage
  extends Omit<ItemLabel, "color">, Pick<Summary, "recordCount" | "averageRating"> {}

/** Record counts by local start time. */
export interface TimePattern {
  /** Indexed by `Weekday`. */
  weekdayCounts: number[];
  /** Indexed by the hour, from 0 to 23. */
  hourCounts: number[];
}

export interface Statistics extends Summary, TimePattern {
  period: Period;
  buckets: Bucket[];
  /** The items of every kind that the period's records use, most used first. */
  items: ItemUsage[];
  /** The days that have records, or `null` unless the period is a year. */
  days: Record<DayKey, DaySummary> | null;
}

export function countByDayPart(hourCounts: number[]): Record<DayPart, number> {
  const counts = { morning: 0, afternoon: 0, evening: 0, night: 0 };
  hourCounts.forEach((count, hour) => {
    counts[getDayPart(hour)] += count;
  });
  return counts;
}

/** Returns the key with the highest count, or `undefined` when several share it. */
export function findMostFrequent<Key>(
  keys: Key[],
  getCount: (key: Key) => number,
): Key | undefined {
  const maxCount = Math.max(...keys.map(getCount));
  const candidates = keys.filter((key) => getCount(key) === maxCount);
  return candidates.length === 1 ? candidates[0] : undefined;
}
