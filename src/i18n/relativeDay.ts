import type { I18n } from ".";
import { type DayKey, getDayStart, getYearOfDay, shiftDay } from "../domain/dates";

/** Returns "Today", "Yesterday" or a short date, with the year when it is not the current one. */
export function formatRelativeDay({ t, formatDate }: I18n, day: DayKey, today: DayKey): string {
  if (day === today) return t("common.today");
  if (day === shiftDay(today, -1)) return t("common.yesterday");
  const isCurrentYear = getYearOfDay(day) === getYearOfDay(today);
  return formatDate(
    getDayStart(day),
    isCurrentYear ? "weekdayDayMonthShort" : "weekdayDayMonthYearShort",
  );
}
