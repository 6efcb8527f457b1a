import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { type DayKey, getDayStart, getYearOfDay } from "../../domain/dates";
import { type Period } from "../../domain/period";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { type I18n, useI18n } from "../../i18n";
import { sizes, spacing } from "../../styles/tokens";
import type { PeriodSelection } from "./usePeriodSelection";

interface PeriodPagerProps {
  selection: PeriodSelection;
  today: DayKey;
  firstRecordDay: DayKey | null;
}

function formatWeek({ t, formatDate }: I18n, { firstDay, lastDay }: Period, today: DayKey): string {
  const isCurrentYear = getYearOfDay(lastDay) >= getYearOfDay(today);
  return t("statistics.period.range", {
    from: formatDate(getDayStart(firstDay), "dayMonthShort"),
    to: formatDate(getDayStart(lastDay), isCurrentYear ? "dayMonthShort" : "dayMonthYearShort"),
  });
}

export function PeriodPager({ selection, today, firstRecordDay }: PeriodPagerProps): ReactElement {
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const { period, hasPrevious, hasNext, showPrevious, showNext } = selection;
  const { kind, firstDay } = period;
  const title = {
    week: formatWeek(i18n, period, today),
    month: formatDate(getDayStart(firstDay), "monthYear"),
    year: getYearOfDay(firstDay),
    all: t("statistics.period.since", {
      date: formatDate(getDayStart(firstRecordDay ?? today), "dayMonthYear"),
    }),
  }[kind];
  const [isPaged, setIsPaged] = useState(false);
  // Focus stays on the pressed button, so a screen reader would not speak the new period.
  useAnnouncement(isPaged ? title : null);

  function changePeriod(showPeriod: () => void): void {
    setIsPaged(true);
    showPeriod();
  }

  return (
    <View style={styles.pager}>
      {kind !== "all" && (
        <IconButton
          icon="chevron-left"
          label={t(`statistics.period.previous.${kind}`)}
          isDisabled={!hasPrevious}
          onPress={() => changePeriod(showPrevious)}
        />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {kind !== "all" && (
        <IconButton
          icon="chevron-right"
          label={t(`statistics.period.next.${kind}`)}
          isDisabled={!hasNext}
          onPress={() => changePeriod(showNext)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
