import { createContext, type ReactElement } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { type DayKey, getDayStart } from "../../domain/dates";
import type { DaySummary } from "../../domain/record";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { type I18n, useI18n } from "../../i18n";
import { getRatingColor, type Theme } from "../../styles/themes";
import { corners, withOpacity } from "../../styles/tokens";

const MAX_DOT_COUNT = 3;

interface DayCellState {
  summaries: Record<DayKey, DaySummary> | undefined;
  today: DayKey;
  selectedDay: DayKey;
  onSelectDay: (day: DayKey) => void;
}

/** The calendar library passes a day component only its date, so the rest comes by context. */
export const DayCellContext = createContext<DayCellState | null>(null);

function getDayLabel(i18n: I18n, day: DayKey, summary: DaySummary | undefined): string {
  const parts = [i18n.formatDate(getDayStart(day), "weekdayDayMonth")];
  if (summary) parts.push(i18n.t("common.recordCount", { count: summary.recordCount }));
  if (summary?.averageRating) {
    const rounded = Math.round(summary.averageRating * 10) / 10;
    const rating = i18n.formatNumber(rounded, Number.isInteger(rounded) ? 0 : 1);
    parts.push(i18n.t("calendar.averageRating", { rating }));
  }
  return parts.join(", ");
}

function getTintColor(theme: Theme, averageRating: number | null): string {
  return withOpacity(getRatingColor(theme, averageRating), averageRating === null ? 0.08 : 0.16);
}

function DayDots({ recordCount, averageRating }: DaySummary): ReactElement {
  const hasCount = recordCount > MAX_DOT_COUNT;
  return (
    <>
      {Array.from({ length: hasCount ? 1 : recordCount }, (_, index) => (
        <View key={index} testID="recordDot" style={styles.dot(averageRating)} />
      ))}
      {hasCount && (
        <Text variant="mono" color="textSecondary" allowFontScaling={false} style={styles.count}>
          {recordCount}
        </Text>
      )}
    </>
  );
}

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const i18n = useI18n();
  const { theme } = useUnistyles();
  const state = useRequiredContext(DayCellContext, "DayCellContext");
  if (!date) return null;

  const day = date.dateString;
  const summary = state.summaries?.[day];
  const isToday = day === state.today;
  const isFuture = day > state.today;
  const isSelected = day === state.selectedDay;
  const pastColor = isToday ? "accent" : "textPrimary";

  return (
    <Touchable
      aria-label={getDayLabel(i18n, day, summary)}
      accessibilityState={{ selected: isSelected }}
      disabled={isFuture}
      hitSlop={2}
      onPress={() => state.onSelectDay(day)}
      style={[
        styles.cell,
        summary && { backgroundColor: getTintColor(theme, summary.averageRating) },
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isToday || isSelected ? "bodyStrong" : "body"}
        color={isFuture ? "textDisabled" : pastColor}
        maxFontSizeMultiplier={1.4}
        style={isToday && styles.today}
      >
        {date.day}
      </Text>
      <View style={styles.dots}>{summary && <DayDots {...summary} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: {
    ...corners.day,
    alignItems: "center",
    alignSelf: "stretch",
    borderColor: "transparent",
    borderWidth: 2,
    justifyContent: "center",
    marginHorizontal: 2,
    minHeight: 48,
    paddingTop: 2,
  },
  selected: { borderColor: theme.colors.primary },
  today: { textDecorationLine: "underline" },
  dots: { alignItems: "center", flexDirection: "row", gap: 2, height: 12 },
  dot: (rating: number | null) => ({
    ...corners.pill,
    backgroundColor: rating === null ? "transparent" : getRatingColor(theme, rating),
    borderColor: getRatingColor(theme, rating),
    borderWidth: 1,
    height: 7,
    width: 7,
  }),
  count: { fontSize: 10, lineHeight: 12 },
}));
