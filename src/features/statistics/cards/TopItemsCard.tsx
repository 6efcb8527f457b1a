import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { HistoryFilter } from "../../../domain/historyFilter";
import { formatItemName } from "../../../domain/listItem";
import type { ItemUsage } from "../../../domain/statistics";
import { useI18n } from "../../../i18n";
import { sizes, spacing } from "../../../styles/tokens";
import { RowBar } from "../charts/Bars";
import { describeAverageRating, joinLabelParts } from "../chartText";
import { ChartCard } from "./ChartCard";
import { ExpandableList } from "./ExpandableList";

export const TOP_ITEM_KINDS = ["place", "pose", "prop", "clothing"] as const;

interface ItemRowProps {
  item: ItemUsage;
  maxCount: number;
  onPress: () => void;
}

function ItemRow({ item, maxCount, onPress }: ItemRowProps): ReactElement {
  const i18n = useI18n();
  const { name, recordCount, averageRating } = item;
  const accessibleName = joinLabelParts(
    i18n,
    name,
    i18n.t("common.recordCount", { count: recordCount }),
    describeAverageRating(i18n, averageRating),
  );
  // Padding in the mono font keeps the ratings of a card in one column at any text size.
  const count = i18n
    .formatNumber(recordCount)
    .padStart(i18n.formatNumber(maxCount).length, "\u00a0");

  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.name}>
          {formatItemName(item)}
        </Text>
        {averageRating !== null && (
          <View style={styles.rating}>
            <Icon name="heart-solid" size={12} color="textMuted" />
            <Text variant="mono" color="textMuted">
              {i18n.formatNumber(averageRating, 1)}
            </Text>
          </View>
        )}
        <Text variant="mono">{count}</Text>
      </View>
      <RowBar value={recordCount} maxValue={maxCount} />
    </Touchable>
  );
}

interface TopItemsCardProps {
  kind: (typeof TOP_ITEM_KINDS)[number];
  /** Most used first. */
  items: ItemUsage[];
  onOpenRecords: (filter: HistoryFilter) => void;
}

export function TopItemsCard({
  kind,
  items,
  onOpenRecords,
}: TopItemsCardProps): ReactElement | null {
  const { t } = useI18n();
  const [topItem] = items;
  if (!topItem) return null;
  return (
    <ChartCard title={t(`statistics.topItems.${kind}`)}>
      <ExpandableList
        entries={items}
        renderEntry={(item) => (
          <ItemRow
            key={item.id}
            item={item}
            maxCount={topItem.recordCount}
            onPress={() => onOpenRecords({ itemIds: [item.id] })}
          />
        )}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
  labels: { alignItems: "center", flexDirection: "row", gap: spacing.lg },
  name: { flex: 1 },
  rating: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
});
