import type { ReactElement } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { RatingLegend } from "../../components/Rating";
import { type DayKey, getMonthOfDay, type MonthKey, shiftMonth } from "../../domain/dates";
import type { DaySummary } from "../../domain/record";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { DayCell, DayCellContext } from "./DayCell";
import { MonthSwipe } from "./MonthSwipe";
import { WeekdayHeader } from "./WeekdayHeader";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface MonthCardProps {
  today: DayKey;
  selectedDay: DayKey;
  /** `undefined` while loading. */
  summaries: Record<DayKey, DaySummary> | undefined;
  onSelectDay: (day: DayKey) => void;
  onShowMonth: (month: MonthKey) => void;
}

export function MonthCard({
  today,
  selectedDay,
  summaries,
  onSelectDay,
  onShowMonth,
}: MonthCardProps): ReactElement {
  const { t, firstWeekday } = useI18n();
  const month = getMonthOfDay(selectedDay);
  const hasNextMonth = month < getMonthOfDay(today);

  function moveMonth(monthOffset: number): void {
    onShowMonth(shiftMonth(month, monthOffset));
  }

  return (
    <Card style={styles.card}>
      <MonthSwipe hasNextMonth={hasNextMonth} onSwipe={moveMonth}>
        <DayCellContext value={{ summaries, today, selectedDay, onSelectDay }}>
          {/* The library reads the month and the first weekday only when it mounts. */}
          <Calendar
            key={`${month}-${firstWeekday}`}
            current={`${month}-01`}
            firstDay={firstWeekday}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={DayCell}
            style={CALENDAR_STYLE}
            theme={CALENDAR_THEME}
          />
        </DayCellContext>
      </MonthSwipe>
      <View style={styles.footer}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t("calendar.previousMonth")}
          onPress={() => moveMonth(-1)}
        />
        <RatingLegend />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t("calendar.nextMonth")}
          isDisabled={!hasNextMonth}
          onPress={() => moveMonth(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: "hidden", padding: 0, paddingHorizontal: 6, paddingTop: spacing.md },
  footer: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: 2,
  },
});
