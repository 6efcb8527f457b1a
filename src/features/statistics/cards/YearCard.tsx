import type { ReactElement } from "react";
import { View } from "react-native";

import { RatingLegend } from "../../../components/Rating";
import { type DayKey, getMonthOfDay, getYearOfDay, toMonthKey } from "../../../domain/dates";
import { listMonthStarts, type Period } from "../../../domain/period";
import type { DaySummary } from "../../../domain/record";
import { type I18n, useI18n } from "../../../i18n";
import { YearGrid } from "../charts/YearGrid";
import {
  type ChartValue,
  describeAverageRating,
  describeChart,
  joinLabelParts,
} from "../chartText";
import { ChartCard } from "./ChartCard";

interface YearCardProps {
  period: Period;
  days: Record<DayKey, DaySummary>;
  today: DayKey;
}

/** Describes each row that has dots: their number, and the average of their ratings. */
function describeMonths(i18n: I18n, year: string, days: YearCardProps["days"]): ChartValue[] {
  const entries = Object.entries(days);
  return listMonthStarts(year).flatMap((monthStart) => {
    const month = toMonthKey(monthStart);
    const monthEntries = entries.filter(([day]) => getMonthOfDay(day) === month);
    if (monthEntries.length === 0) return [];
    const ratings = monthEntries.flatMap(([, { averageRating }]) => averageRating ?? []);
    const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
    const value = joinLabelParts(
      i18n,
      i18n.t("statistics.yearGrid.dayCount", { count: monthEntries.length }),
      describeAverageRating(i18n, ratings.length > 0 ? ratingSum / ratings.length : null),
    );
    return { label: i18n.formatDate(monthStart, "month"), value };
  });
}

export function YearCard({ period, days, today }: YearCardProps): ReactElement {
  const i18n = useI18n();
  const year = getYearOfDay(period.firstDay);
  const description = describeChart(
    i18n,
    i18n.t("statistics.yearGrid.description"),
    describeMonths(i18n, year, days),
  );
  return (
    <ChartCard title={i18n.t("statistics.yearGrid.title")} detail={<RatingLegend />}>
      <View accessible role="img" aria-label={description}>
        <YearGrid year={year} days={days} today={today} />
      </View>
    </ChartCard>
  );
}
