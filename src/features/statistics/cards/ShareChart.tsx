import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ColorDot } from "../../../components/Avatar";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useI18n } from "../../../i18n";
import { sizes, spacing } from "../../../styles/tokens";
import { getSeriesColor } from "../charts/chartTheme";
import { Ring } from "../charts/Ring";
import { joinLabelParts } from "../chartText";
import { COLLAPSED_ENTRY_COUNT, ExpandableList } from "./ExpandableList";

const MIN_LEGEND_WIDTH = 160;

export interface Share {
  label: string;
  recordCount: number;
  onPress: () => void;
}

interface LegendRowProps extends Share {
  color: string;
  totalCount: number;
}

function LegendRow({
  label,
  recordCount,
  onPress,
  color,
  totalCount,
}: LegendRowProps): ReactElement {
  const i18n = useI18n();
  const share = i18n.formatPercent(recordCount / totalCount);
  const accessibleName = joinLabelParts(
    i18n,
    label,
    i18n.t("common.recordCount", { count: recordCount }),
    i18n.t("statistics.shares.shareOfRecords", { share }),
  );
  return (
    <Touchable
      aria-label={accessibleName}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={onPress}
      style={styles.row}
    >
      <ColorDot color={color} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text variant="mono" color="textMuted" style={styles.count}>
        {i18n.formatNumber(recordCount)}
      </Text>
      <Text variant="mono" align="right" style={styles.percentage}>
        {share}
      </Text>
    </Touchable>
  );
}

interface ShareChartProps {
  shares: Share[];
  /** The number of records that the percentages refer to. */
  totalCount: number;
  centerLabel?: string;
}

/** A ring and its legend, largest share first. The shares past the collapsed legend form one slice. */
export function ShareChart({ shares, totalCount, centerLabel }: ShareChartProps): ReactElement {
  const { theme } = useUnistyles();
  const { fontScale } = useWindowDimensions();
  const rankedShares = shares
    .filter(({ recordCount }) => recordCount > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
  const counts = rankedShares.map(({ recordCount }) => recordCount);
  const otherCount = counts.slice(COLLAPSED_ENTRY_COUNT).reduce((sum, count) => sum + count, 0);
  const slices = [...counts.slice(0, COLLAPSED_ENTRY_COUNT), otherCount]
    .filter((value) => value > 0)
    .map((value, index) => ({ value, color: getSeriesColor(theme, index) }));

  return (
    <View style={styles.chart}>
      <Ring slices={slices} centerLabel={centerLabel} />
      <View style={styles.legend(MIN_LEGEND_WIDTH * fontScale)}>
        <ExpandableList
          entries={rankedShares}
          renderEntry={(share, index) => (
            <LegendRow
              key={index}
              {...share}
              color={getSeriesColor(theme, index)}
              totalCount={totalCount}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: "center",
    columnGap: spacing.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: spacing.sm,
  },
  legend: (flexBasis: number) => ({ flexBasis, flexGrow: 1, flexShrink: 1 }),
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: sizes.chip,
  },
  label: { flex: 1 },
  count: { flexShrink: 0 },
  percentage: { flexShrink: 0, minWidth: 34 },
});
