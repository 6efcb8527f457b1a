/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Keys sort chronologically. */
export type DayKey = string;
/** A calendar month in the device's time zone, as `YYYY-MM`. */
export type MonthKey = string;
/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** UTC ISO instants: `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
  from: string;
  to: string;
}

export const MINUTE_MS = 60_000;

export function padNumber(value: number, length: number): string {
  return String(value).padStart(length, "0");
}

export function toMonthKey(date: Date): MonthKey {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}`;
}

export function toDayKey(date: Date): DayKey {
  return `${toMonthKey(date)}-${padNumber(date.getDate(), 2)}`;
}

export function getYearOfDay(day: DayKey): string {
  return day.slice(0, 4);
}

export function getMonthOfDay(day: DayKey): MonthKey {
  return day.slice(0, 7);
}

/**
 * Returns the first instant of the day `dayOffset` days after `day`. It uses calendar fields
 * because a day is not 24 hours long when DST changes.
 */
export function getDayStart(day: DayKey, dayOffset = 0): Date {
  const monthIndex = Number(day.slice(5, 7)) - 1;
  return new Date(Number(day.slice(0, 4)), monthIndex, Number(day.slice(8, 10)) + dayOffset);
}

/** Returns the first instant of the month `monthOffset` months after `month`. */
export function getMonthStart(month: MonthKey, monthOffset = 0): Date {
  return new Date(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + monthOffset, 1);
}

export function shiftDay(day: DayKey, dayOffset: number): DayKey {
  return toDayKey(getDayStart(day, dayOffset));
}

export function shiftMonth(month: MonthKey, monthOffset: number): MonthKey {
  return toMonthKey(getMonthStart(month, monthOffset));
}

export function isDayKey(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toDayKey(getDayStart(text)) === text;
}

/** Returns the range that covers `firstDay` through `lastDay`, both inclusive. */
export function getDayRange(firstDay: DayKey, lastDay: DayKey = firstDay): TimeRange {
  return { from: getDayStart(firstDay).toISOString(), to: getDayStart(lastDay, 1).toISOString() };
}

export function getMonthRange(month: MonthKey): TimeRange {
  return { from: getMonthStart(month).toISOString(), to: getMonthStart(month, 1).toISOString() };
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [0, 1, 2, 3, 4, 5, 6].map((index) => ((firstWeekday + index) % 7) as Weekday);
}

/** Returns the instant on `day` whose local hour and minute are those of `time`. */
export function combineDayAndTime(day: DayKey, time: Date): Date {
  const date = getDayStart(day);
  date.setHours(time.getHours(), time.getMinutes());
  return date;
}

export type DayPart = "morning" | "afternoon" | "evening" | "night";

export function getDayPart(hour: number): DayPart {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** Formats a duration as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatStopwatch(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0 ? `${hours}:${padNumber(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`;
}
