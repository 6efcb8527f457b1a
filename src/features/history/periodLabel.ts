import { getDayStart, getMonthOfDay, getYearOfDay, shiftDay, shiftMonth } from "../../domain/dates";
import type { HistoryFilter } from "../../domain/historyFilter";
import type { I18n } from "../../i18n";

/** Names a whole year, a whole month or one day as such, and any other period by both ends. */
export function formatPeriodLabel(
  { t, formatDate }: I18n,
  { firstDay, lastDay }: NonNullable<HistoryFilter["period"]>,
): string {
  const year = getYearOfDay(firstDay);
  const month = getMonthOfDay(firstDay);
  if (firstDay === `${year}-01-01` && lastDay === `${year}-12-31`) return year;
  if (firstDay === `${month}-01` && shiftDay(lastDay, 1) === `${shiftMonth(month, 1)}-01`) {
    return formatDate(getDayStart(firstDay), "monthYear");
  }
  const lastDayText = formatDate(getDayStart(lastDay), "dayMonthYearShort");
  if (firstDay === lastDay) return lastDayText;
  const firstDayStyle = lastDay.startsWith(year) ? "dayMonthShort" : "dayMonthYearShort";
  return t("history.period", {
    firstDay: formatDate(getDayStart(firstDay), firstDayStyle),
    lastDay: lastDayText,
  });
}
