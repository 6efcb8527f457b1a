import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import type { Summary } from "../../../domain/statistics";
import { type I18n, useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { formatChartValue, joinLabelParts } from "../chartText";

/** A longer figure is set smaller, to fit half of a narrow screen. */
const MAX_HEADLINE_LENGTH = 6;
const MIN_CARD_WIDTH = 110;
/** Room for the minutes and the hours. On a narrow screen these cards take a line each. */
const MIN_DURATION_CARD_WIDTH = 150;

interface FigureCardProps {
  label: string;
  figure: string;
  unit?: string;
  detail?: string;
  /** The figure and its unit in words. Defaults to `figure`. */
  spokenValue?: string;
  minWidth?: number;
}

function FigureCard({
  label,
  figure,
  unit,
  detail,
  spokenValue = figure,
  minWidth = MIN_CARD_WIDTH,
}: FigureCardProps): ReactElement {
  const i18n = useI18n();
  const { fontScale } = useWindowDimensions();
  const value = joinLabelParts(i18n, spokenValue, detail);
  return (
    <Card
      accessible
      role="group"
      aria-label={formatChartValue(i18n, { label, value })}
      style={styles.card(minWidth * fontScale)}
    >
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant={figure.length > MAX_HEADLINE_LENGTH ? "title" : "headline"}>{figure}</Text>
        <Text variant="label" color="textMuted" style={styles.unit}>
          {unit}
        </Text>
        {detail !== undefined && (
          <Text variant="mono" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

function formatHours({ t }: I18n, durationMin: number): string | undefined {
  const hours = Math.floor(durationMin / 60);
  const minutes = String(durationMin % 60).padStart(2, "0");
  if (hours === 0) return undefined;
  return minutes === "00"
    ? t("statistics.summary.hours", { hours })
    : t("statistics.summary.hoursAndMinutes", { hours, minutes });
}

export function SummaryCards({ summary }: { summary: Summary }): ReactElement {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const { recordCount, totalDurationMin, averageDurationMin, averageRating } = summary;
  const rating = averageRating === null ? null : formatNumber(averageRating, 1);

  function getDurationProps(durationMin: number): Omit<FigureCardProps, "label"> {
    return {
      figure: formatNumber(durationMin),
      unit: t("common.minuteUnit"),
      spokenValue: t("common.minutes", { count: durationMin }),
      minWidth: MIN_DURATION_CARD_WIDTH,
    };
  }

  return (
    <>
      <View style={styles.row}>
        <FigureCard
          label={t("statistics.summary.recordCount")}
          figure={formatNumber(recordCount)}
        />
        <FigureCard
          label={t("statistics.summary.averageRating")}
          figure={rating ?? "–"}
          unit={t(rating ? "statistics.summary.ratingScale" : "statistics.summary.notRated")}
          spokenValue={
            rating
              ? t("statistics.summary.ratingOutOfFive", { rating })
              : t("statistics.summary.notRated")
          }
        />
      </View>
      <View style={styles.row}>
        <FigureCard
          label={t("statistics.summary.totalDuration")}
          {...getDurationProps(totalDurationMin)}
          detail={formatHours(i18n, totalDurationMin)}
        />
        <FigureCard
          label={t("statistics.summary.averageDuration")}
          {...getDurationProps(averageDurationMin ?? 0)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: (flexBasis: number) => ({
    flexBasis,
    flexGrow: 1,
    gap: 0,
    paddingVertical: 14,
  }),
  figure: { alignItems: "baseline", columnGap: spacing.xs, flexDirection: "row", flexWrap: "wrap" },
  unit: { flexGrow: 1 },
});
