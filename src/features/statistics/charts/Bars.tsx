import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart, type BarChartRenderBarProps } from "react-native-chart-kit/v2";
import { G, Rect, Text as SvgText } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { corners, fonts } from "../../../styles/tokens";
import { AXIS_FONT_SIZE, getChartTheme, getSeriesColor, OTHER_SERIES_INDEX } from "./chartTheme";
import { useChartWidth } from "./useChartWidth";

/** chart-kit's fixed padding around a plot with empty labels. Negative margins cancel it. */
const PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
const ROW_BAR_HEIGHT = 8;
const COLUMN_HEIGHT = 72;
const MIN_COLUMN_HEIGHT = 4;
const COLUMN_RADIUS = 10;

interface BarPlotProps {
  orientation: "horizontal" | "vertical";
  values: number[];
  maxValue: number;
  height: number;
  renderBar: (props: BarChartRenderBarProps) => ReactElement;
}

/** A plot without axes that fills the width of a card. Its caller supplies the text equivalent. */
function BarPlot({ orientation, values, maxValue, height, renderBar }: BarPlotProps): ReactElement {
  const { theme } = useUnistyles();
  const width = useChartWidth();
  return (
    <View aria-hidden style={styles.plot}>
      <BarChart
        orientation={orientation}
        data={values.map((value, index) => ({ key: `bar-${index}`, value }))}
        xKey="key"
        yKey="value"
        yDomain={[0, maxValue]}
        width={width + PADDING.left + PADDING.right}
        height={height + PADDING.top + PADDING.bottom}
        theme={getChartTheme(theme)}
        barWidthRatio={0.92}
        formatXLabel={() => ""}
        formatYLabel={() => ""}
        showXAxisLabels={false}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        renderBar={renderBar}
      />
    </View>
  );
}

/** One horizontal bar on a track that stands for `maxValue`. */
export function RowBar({ value, maxValue }: { value: number; maxValue: number }): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View style={styles.track}>
      <BarPlot
        orientation="horizontal"
        values={[value]}
        maxValue={maxValue}
        height={ROW_BAR_HEIGHT}
        renderBar={({ bar }) => (
          <Rect
            x={bar.x}
            y={PADDING.top}
            width={Math.max(bar.width, ROW_BAR_HEIGHT)}
            height={ROW_BAR_HEIGHT}
            rx={ROW_BAR_HEIGHT / 2}
            fill={getSeriesColor(theme, 0)}
          />
        )}
      />
    </View>
  );
}

export interface Column {
  value: number;
  isHighlighted: boolean;
  /** Drawn above the column. */
  caption?: string;
}

export function Columns({ columns }: { columns: Column[] }): ReactElement {
  const { theme } = useUnistyles();
  const values = columns.map(({ value }) => value);

  function renderColumn({ bar }: BarChartRenderBarProps): ReactElement {
    const { isHighlighted, caption } = columns[bar.dataIndex] as Column;
    const height = Math.max(bar.height, MIN_COLUMN_HEIGHT);
    const y = bar.baselineY - height;
    return (
      <G>
        <Rect
          x={bar.x}
          y={y}
          width={bar.width}
          height={height}
          rx={Math.min(COLUMN_RADIUS, bar.width / 2, height / 2)}
          fill={getSeriesColor(theme, isHighlighted ? 0 : OTHER_SERIES_INDEX)}
        />
        {caption !== undefined && (
          <SvgText
            x={bar.x + bar.width / 2}
            y={y - 6}
            fill={isHighlighted ? theme.colors.textPrimary : theme.colors.textMuted}
            fontFamily={fonts.mono}
            fontSize={AXIS_FONT_SIZE}
            textAnchor="middle"
          >
            {caption}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <BarPlot
      orientation="vertical"
      values={values}
      maxValue={Math.max(...values)}
      height={COLUMN_HEIGHT}
      renderBar={renderColumn}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  plot: {
    marginBottom: -PADDING.bottom,
    marginLeft: -PADDING.left,
    marginRight: -PADDING.right,
    marginTop: -PADDING.top,
    pointerEvents: "none",
  },
  track: { ...corners.pill, backgroundColor: theme.colors.surfaceMuted, height: ROW_BAR_HEIGHT },
}));
