import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import { type DayKey, toDayKey } from "../../../domain/dates";
import { listMonthStarts } from "../../../domain/period";
import type { DaySummary } from "../../../domain/record";
import { useI18n } from "../../../i18n";
import { getRatingColor } from "../../../styles/themes";
import { fonts, withOpacity } from "../../../styles/tokens";
import { useChartWidth } from "./useChartWidth";

const LABEL_WIDTH = 26;
const COLUMN_COUNT = 31;
const MIN_ROW_HEIGHT = 13;
/** The key of the path of unrated days, which is stroked instead of filled. */
const HOLLOW = "none";

interface YearGridProps {
  year: string;
  days: Record<DayKey, DaySummary>;
  /** Later days without records are drawn fainter. */
  today?: DayKey;
}

function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Draws a row per month and a dot per day. Its caller supplies the text equivalent. */
export function YearGrid({ year, days, today }: YearGridProps): ReactElement {
  const { formatDate } = useI18n();
  const { theme } = useUnistyles();
  const { surfaceMuted, textMuted } = theme.colors;
  const width = useChartWidth();
  const columnWidth = (width - LABEL_WIDTH) / COLUMN_COUNT;
  const rowHeight = Math.max(MIN_ROW_HEIGHT, columnWidth * 1.3);
  const monthStarts = listMonthStarts(year);

  function getFill(day: DayKey): string {
    const summary = days[day];
    if (!summary) return today && day > today ? withOpacity(surfaceMuted, 0.5) : surfaceMuted;
    return summary.averageRating === null ? HOLLOW : getRatingColor(theme, summary.averageRating);
  }

  // One path per color: a native view per day would take far longer to mount.
  const pathsByFill = new Map<string, string>();
  monthStarts.forEach((monthStart, rowIndex) => {
    const date = new Date(monthStart);
    for (; date.getMonth() === rowIndex; date.setDate(date.getDate() + 1)) {
      const fill = getFill(toDayKey(date));
      const x = LABEL_WIDTH + (date.getDate() - 0.5) * columnWidth;
      const radius = columnWidth * 0.41 - (fill === HOLLOW ? 0.5 : 0);
      const circle = getCirclePath(x, (rowIndex + 0.5) * rowHeight, radius);
      pathsByFill.set(fill, (pathsByFill.get(fill) ?? "") + circle);
    }
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={rowHeight * monthStarts.length}>
        {monthStarts.map((monthStart, rowIndex) => (
          <SvgText
            key={rowIndex}
            y={(rowIndex + 0.5) * rowHeight + 3.5}
            fill={textMuted}
            fontFamily={fonts.mono}
            fontSize={10}
          >
            {formatDate(monthStart, "monthNarrow")}
          </SvgText>
        ))}
        {[...pathsByFill].map(([fill, path]) => (
          <Path key={fill} d={path} fill={fill} stroke={fill === HOLLOW ? textMuted : undefined} />
        ))}
      </Svg>
    </View>
  );
}
