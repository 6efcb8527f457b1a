import type { Weekday } from "../domain/dates";

const DATE_STYLES = {
  /** January 22 */
  dayMonth: { day: "numeric", month: "long" },
  /** Jan 22 */
  dayMonthShort: { day: "numeric", month: "short" },
  /** January 22, 2027 */
  dayMonthYear: { day: "numeric", month: "long", year: "numeric" },
  /** Jan 22, 2027 */
  dayMonthYearShort: { day: "numeric", month: "short", year: "numeric" },
  /** Friday, January 22 */
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  /** Fri, Jan 22 */
  weekdayDayMonthShort: { weekday: "short", day: "numeric", month: "short" },
  /** Fri, Jan 22, 2027 */
  weekdayDayMonthYearShort: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthNarrow: { month: "narrow" },
  monthYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayNarrow: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  uses24HourClock: boolean;
  formatDate: (date: Date, style: DateStyle) => string;
  formatWeekday: (weekday: Weekday, style: "weekday" | "weekdayNarrow") => string;
  formatTime: (date: Date) => string;
  /** Formats the date and time in `timeZone`. Throws a `RangeError` for an unknown zone. */
  formatInTimeZone: (date: Date, timeZone: string) => string;
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** Formats a share from 0 to 1 as a whole percentage. */
  formatPercent: (share: number) => string;
}

/** Caches by key, because constructing an `Intl` formatter costs far more than using one. */
function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

function isLanguageOn24HourClock(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions().hour12;
}

export function createFormatters(
  languageTag: string,
  deviceUses24HourClock: boolean | null,
): Formatters {
  const uses24HourClock = deviceUses24HourClock ?? isLanguageOn24HourClock(languageTag);
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
  const timeFormat = new Intl.DateTimeFormat(languageTag, timeOptions);
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent" });
  const getDateFormat = memoizeByKey(
    (style: DateStyle) => new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]),
  );
  const getZonedFormat = memoizeByKey(
    (timeZone: string) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES.dayMonthShort,
        ...timeOptions,
        timeZone,
      }),
  );
  const getNumberFormat = memoizeByKey(
    (digitCount: number) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );

  return {
    uses24HourClock,
    formatDate: (date, style) => getDateFormat(style).format(date),
    // 1 January 2023 was a Sunday.
    formatWeekday: (weekday, style) =>
      getDateFormat(style).format(new Date(2023, 0, 1 + weekday, 12)),
    formatTime: (date) => timeFormat.format(date),
    formatInTimeZone: (date, timeZone) => getZonedFormat(timeZone).format(date),
    formatNumber: (value, fractionDigitCount = 0) =>
      getNumberFormat(fractionDigitCount).format(value),
    formatPercent: (share) => percentFormat.format(share),
  };
}
