import {
  type DayKey,
  getDayStart,
  getMonthOfDay,
  getMonthStart,
  getYearOfDay,
  shiftDay,
  shiftMonth,
  type TimeRange,
  type Weekday,
} from "./dates";

export const PERIOD_KINDS = ["week", "month", "year", "all"] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** A run of local calendar days. Both days are inclusive. */
export interface Period {
  kind: PeriodKind;
  firstDay: DayKey;
  lastDay: DayKey;
}

/** The length of one point of a trend. */
export type BucketUnit = "day" | "month" | "year";

export const BUCKET_UNITS: Record<PeriodKind, BucketUnit> = {
  week: "day",
  month: "day",
  year: "month",
  all: "year",
};

/** Returns the whole years from that of `firstDay` through that of `lastDay`. */
export function getAllTimePeriod(firstDay: DayKey, lastDay: DayKey): Period {
  return {
    kind: "all",
    firstDay: `${getYearOfDay(firstDay)}-01-01`,
    lastDay: `${getYearOfDay(lastDay)}-12-31`,
  };
}

/** Returns the week, month or year that contains `day`. */
export function getPeriod(
  kind: Exclude<PeriodKind, "all">,
  day: DayKey,
  firstWeekday: Weekday,
): Period {
  switch (kind) {
    case "week": {
      const dayIndex = (getDayStart(day).getDay() - firstWeekday + 7) % 7;
      return { kind, firstDay: shiftDay(day, -dayIndex), lastDay: shiftDay(day, 6 - dayIndex) };
    }
    case "month": {
      const month = getMonthOfDay(day);
      return { kind, firstDay: `${month}-01`, lastDay: shiftDay(`${shiftMonth(month, 1)}-01`, -1) };
    }
    case "year":
      return { ...getAllTimePeriod(day, day), kind };
  }
}

/**
 * Returns the first instant of each local day, month or year of `range`, followed by the range's
 * end. For months and years, `range` must start on 1 January.
 */
export function listBucketBoundaries(range: TimeRange, unit: BucketUnit): Date[] {
  const start = new Date(range.from);
  const [year, monthIndex, dayOfMonth] = [start.getFullYear(), start.getMonth(), start.getDate()];
  const endMs = Date.parse(range.to);
  const boundaries = [start];
  for (let index = 1, boundary = start; boundary.getTime() < endMs; index += 1) {
    if (unit === "day") boundary = new Date(year, monthIndex, dayOfMonth + index);
    else boundary = new Date(year, unit === "month" ? index : index * 12, 1);
    boundaries.push(boundary);
  }
  return boundaries;
}

export function listMonthStarts(year: string): Date[] {
  return Array.from({ length: 12 }, (_, monthIndex) => getMonthStart(`${year}-01`, monthIndex));
}
