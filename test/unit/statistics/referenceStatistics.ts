import type { Diary } from "../../../src/domain/diary";
import type { PeriodKind } from "../../../src/domain/period";
import type { DiaryRecord } from "../../../src/domain/record";

// A plain computation that shares no code with the app: `Intl` gives each record's local time,
// and days are counted in UTC, where each has 24 hours.

const DAY_MS = 86_400_000;

export interface ReferenceView {
  kind: PeriodKind;
  day: string;
  timeZone: string;
  firstWeekday: number;
}

/** Returns a function that formats an instant as the local `YYYY-MM-DD HH:mm` of `timeZone`. */
export function createLocalFormatter(timeZone: string): (instant: string | Date) => string {
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return (instant) => format.format(new Date(instant));
}

function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getAverage(values: number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

function listIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function summarizeRecords(records: DiaryRecord[]) {
  const averageRating = getAverage(records.flatMap(({ rating }) => rating ?? []));
  return { recordCount: records.length, averageRating };
}

/** Returns the prefix that the days of each bucket share: `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. */
function listBucketPrefixes(
  { kind, day, firstWeekday }: ReferenceView,
  recordDays: string[],
): string[] {
  if (kind === "week") {
    let firstDay = day;
    while (getWeekday(firstDay) !== firstWeekday) firstDay = addDays(firstDay, -1);
    return listIndexes(7).map((index) => addDays(firstDay, index));
  }
  if (kind === "month") {
    const month = day.slice(0, 7);
    return listIndexes(31)
      .map((index) => addDays(`${month}-01`, index))
      .filter((candidate) => candidate.startsWith(month));
  }
  if (kind === "year") {
    return listIndexes(12).map(
      (index) => `${day.slice(0, 4)}-${String(index + 1).padStart(2, "0")}`,
    );
  }
  const years = [day, ...recordDays].map((candidate) => Number(candidate.slice(0, 4)));
  const firstYear = Math.min(...years);
  return listIndexes(Math.max(...years) - firstYear + 1).map((index) => String(firstYear + index));
}

export function computeReferenceStatistics(diary: Omit<Diary, "fields">, view: ReferenceView) {
  const formatLocal = createLocalFormatter(view.timeZone);
  const localRecords = diary.records.map((record) => {
    const localTime = formatLocal(record.startAt);
    return { ...record, day: localTime.slice(0, 10), hour: Number(localTime.slice(11, 13)) };
  });
  const prefixes = listBucketPrefixes(
    view,
    localRecords.map(({ day }) => day),
  );
  const records = localRecords.filter(({ day }) =>
    prefixes.some((prefix) => day.startsWith(prefix)),
  );
  const durations = records.map(({ durationMin }) => durationMin);
  const partners = diary.items.filter(({ kind }) => kind === "partner");
  const countRecords = (isMatch: (record: (typeof records)[number]) => boolean) =>
    records.filter(isMatch).length;

  return {
    ...summarizeRecords(records),
    totalDurationMin: getSum(durations),
    averageDurationMin: getAverage(durations),
    protectionCounts: Object.fromEntries(
      ["none", "condom", "pill", "iud", "other"].map((method) => [
        method,
        countRecords(({ protection }) => protection === method),
      ]),
    ),
    noPartnerCount: countRecords(({ itemIds }) => !partners.some(({ id }) => itemIds.includes(id))),
    weekdayCounts: listIndexes(7).map((weekday) =>
      countRecords(({ day }) => getWeekday(day) === weekday),
    ),
    hourCounts: listIndexes(24).map((index) => countRecords(({ hour }) => hour === index)),
    buckets: prefixes.map((prefix) => {
      const bucketRecords = records.filter(({ day }) => day.startsWith(prefix));
      return {
        firstDay: `${prefix}-01-01`.slice(0, 10),
        recordCount: bucketRecords.length,
        averageDurationMin: getAverage(bucketRecords.map(({ durationMin }) => durationMin)),
      };
    }),
    items: diary.items
      .map(({ id, kind, name, emoji }) => {
        const itemRecords = records.filter(
          (record) => record.locationId === id || record.itemIds.includes(id),
        );
        return { id, kind, name, emoji, ...summarizeRecords(itemRecords) };
      })
      .filter(({ recordCount }) => recordCount > 0)
      .sort((first, second) => second.recordCount - first.recordCount),
    days:
      view.kind === "year"
        ? Object.fromEntries(
            records.map(({ day }) => [
              day,
              summarizeRecords(records.filter((record) => record.day === day)),
            ]),
          )
        : null,
  };
}
