import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Divider } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { type DayPart, getDayPart } from "../../../domain/dates";
import { countByDayPart, findMostFrequent } from "../../../domain/statistics";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { AxisLabels } from "../charts/AxisLabels";
import { Columns } from "../charts/Bars";
import { describeChart, formatChartValue } from "../chartText";
import { ChartCard } from "./ChartCard";

const DAY_PARTS: DayPart[] = ["morning", "afternoon", "evening", "night"];
/** The chart starts with the morning, so that the hours of the night are adjacent. */
const HOURS = Array.from({ length: 24 }, (_, index) => (5 + index) % 24);
const LABELED_HOURS = [6, 12, 18, 0];

function DayPartCount({ dayPart, count }: { dayPart: DayPart; count: number }): ReactElement {
  const i18n = useI18n();
  const label = i18n.t(`common.dayPart.${dayPart}`);
  const value = i18n.t("common.recordCount", { count });
  return (
    <View
      accessible
      role="group"
      aria-label={formatChartValue(i18n, { label, value })}
      style={styles.dayPart}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{i18n.formatNumber(count)}</Text>
    </View>
  );
}

export function TimeOfDayCard({ hourCounts }: { hourCounts: number[] }): ReactElement {
  const i18n = useI18n();
  const { t, formatTime } = i18n;
  const dayPartCounts = countByDayPart(hourCounts);
  const topDayPart = findMostFrequent(DAY_PARTS, (dayPart) => dayPartCounts[dayPart]);
  const maxCount = Math.max(...Object.values(dayPartCounts));
  const getCount = (hour: number): number => hourCounts[hour] ?? 0;
  const formatHour = (hour: number): string => formatTime(new Date(2023, 0, 1, hour));
  const description = describeChart(
    i18n,
    t("statistics.timeOfDay.description"),
    HOURS.filter((hour) => getCount(hour) > 0).map((hour) => ({
      label: formatHour(hour),
      value: t("common.recordCount", { count: getCount(hour) }),
    })),
  );
  const columns = HOURS.map((hour) => ({
    value: getCount(hour),
    isHighlighted: getCount(hour) > 0 && dayPartCounts[getDayPart(hour)] === maxCount,
  }));

  return (
    <ChartCard
      title={t(
        topDayPart ? `statistics.timeOfDay.finding.${topDayPart}` : "statistics.timeOfDay.title",
      )}
    >
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <Columns columns={columns} />
        <View style={styles.axis}>
          <AxisLabels labels={LABELED_HOURS.map(formatHour)} />
        </View>
      </View>
      <Divider />
      <View style={styles.dayParts}>
        {DAY_PARTS.map((dayPart) => (
          <DayPartCount key={dayPart} dayPart={dayPart} count={dayPartCounts[dayPart]} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xs },
  // The first label starts under the second column.
  axis: { left: `${100 / HOURS.length}%` },
  dayParts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  dayPart: { flexGrow: 1 },
});
