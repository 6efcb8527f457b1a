import type { CartesianChartTheme } from "react-native-chart-kit/v2";

import type { Theme } from "../../../styles/themes";
import { fonts } from "../../../styles/tokens";

export const AXIS_FONT_SIZE = 11;
/** The index of the neutral color, the last of the palette. */
export const OTHER_SERIES_INDEX = 5;

/** Returns the color of the series at `index`. Those past the palette share its last color. */
export function getSeriesColor({ colors }: Theme, index: number): string {
  return colors.chart[Math.min(index, OTHER_SERIES_INDEX)] ?? colors.accent;
}

export function getChartTheme({ colors }: Theme): CartesianChartTheme {
  return {
    background: "transparent",
    plotBackground: "transparent",
    mutedText: colors.textMuted,
    series: colors.chart,
    typography: { fontFamily: fonts.mono, axisLabelSize: AXIS_FONT_SIZE },
  };
}
