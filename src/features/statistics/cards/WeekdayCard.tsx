import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { listWeekdays, type Weekday } from "../../../domain/dates";
import { findMostFrequent } from "../../../domain/statistics";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { AxisLabels } from "../charts/AxisLabels";
import { Columns } from "../charts/Bars";
import { describeChart } from "../chartText";
import { ChartCard } from "./ChartCard";

export function WeekdayCard({ weekdayCounts }: { weekdayCounts: number[] }): ReactElement {
  const i18n = useI18n();
  const { t, formatNumber, formatWeekday } = i18n;
  const weekdays = listWeekdays(i18n.firstWeekday);
  const getCount = (weekday: Weekday): number => weekdayCounts[weekday] ?? 0;
  const topWeekday = findMostFrequent(weekdays, getCount);
  const title =
    topWeekday === undefined
      ? t("statistics.weekdays.title")
      : t("statistics.weekdays.finding", { weekday: formatWeekday(topWeekday, "weekday") });
  const description = describeChart(
    i18n,
    t("statistics.weekdays.description"),
    weekdays.map((weekday) => ({
      label: formatWeekday(weekday, "weekday"),
      value: formatNumber(getCount(weekday)),
    })),
  );
  const maxCount = Math.max(...weekdayCounts);
  const columns = weekdays.map(getCount).map((value) => ({
    value,
    caption: formatNumber(value),
    isHighlighted: value === maxCount,
  }));

  return (
    <ChartCard title={title}>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <Columns columns={columns} />
        <AxisLabels
          align="center"
          labels={weekdays.map((weekday) => formatWeekday(weekday, "weekdayNarrow"))}
        />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xl },
});
