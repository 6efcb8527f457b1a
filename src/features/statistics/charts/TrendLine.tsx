import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { LineChart, type LineChartSelectEvent } from "react-native-chart-kit/v2";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import { corners, spacing } from "../../../styles/tokens";
import { type ChartValue, describeChart, formatChartValue } from "../chartText";
import { getAxisTicks } from "./axisTicks";
import { getChartTheme, getSeriesColor } from "./chartTheme";
import { useChartWidth } from "./useChartWidth";

const HEIGHT = 152;
/** chart-kit's padding around the plot, which may extend into the card's padding. */
const OVERHANG = 10;
const MAX_LARGE_DOT_COUNT = 12;

export interface TrendPoint {
  axisLabel: string;
  /** `null` leaves the point out. */
  value: number | null;
  /** What a tap shows and a screen reader speaks. */
  text: ChartValue;
}

interface TrendLineProps {
  title: string;
  points: TrendPoint[];
  seriesIndex: number;
}

export function TrendLine({ title, points, seriesIndex }: TrendLineProps): ReactElement {
  const i18n = useI18n();
  const { theme } = useUnistyles();
  const { surface, border, textDisabled } = theme.colors;
  const width = useChartWidth() + 2 * OVERHANG;
  const [selection, setSelection] = useState<{ index: number; x: number } | null>(null);
  const color = getSeriesColor(theme, seriesIndex);
  const ticks = getAxisTicks(Math.max(...points.map(({ value }) => value ?? 0)));
  const texts = points.filter(({ value }) => value !== null).map(({ text }) => text);
  const selectedPoint = selection && points[selection.index];
  const dot = { fill: color, stroke: surface, strokeWidth: 1.5 };

  function toggleSelection({ index, position }: LineChartSelectEvent): void {
    setSelection(index === selection?.index ? null : { index, x: position.x });
  }

  return (
    <View style={styles.chart}>
      <LineChart
        accessibilityLabel={describeChart(i18n, title, texts)}
        data={points.map(({ value }, index) => ({ key: `point-${index}`, value }))}
        xKey="key"
        series={[{ yKey: "value", color, strokeWidth: 2 }]}
        width={width}
        height={HEIGHT}
        theme={getChartTheme(theme)}
        curve="monotone"
        connectNulls
        area
        areaFill={{ fromOpacity: 0.28, toOpacity: 0 }}
        dots={{ ...dot, radius: points.length > MAX_LARGE_DOT_COUNT ? 3 : 4.5 }}
        activeDot={{ ...dot, radius: 7 }}
        crosshair={{ color: textDisabled, strokeDasharray: [2, 3] }}
        labelStrategy="show"
        formatXLabel={(_key, index) => points[index]?.axisLabel ?? ""}
        yDomain={[0, Math.max(...ticks)]}
        formatYLabel={(value) => (ticks.includes(value) ? i18n.formatNumber(value) : "")}
        referenceLines={ticks.map((y) => ({
          y,
          color: border,
          strokeWidth: 1,
          strokeDasharray: y === 0 ? undefined : [2, 4],
        }))}
        selectedIndex={selection?.index}
        interaction={{ mode: "tap", selectionPersistence: "none", onSelect: toggleSelection }}
      />
      {selectedPoint && (
        <View style={styles.tooltipRow}>
          <View style={styles.spacer(selection.x)} />
          <View style={styles.tooltip}>
            <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {formatChartValue(i18n, selectedPoint.text)}
            </Text>
          </View>
          <View style={styles.spacer(width - selection.x)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { marginBottom: -OVERHANG, marginHorizontal: -OVERHANG },
  tooltipRow: {
    flexDirection: "row",
    left: 0,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
    top: -spacing.md,
  },
  // The spacers divide the free width as the point divides the chart, so the tooltip never clips.
  spacer: (flexGrow: number) => ({ flexGrow }),
  tooltip: {
    ...corners.pill,
    backgroundColor: theme.colors.primary,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
