import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SectionHeading } from "../../components/Section";
import type { CountedListItem } from "../../domain/listItem";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useI18n } from "../../i18n";
import { contentColumn, spacing } from "../../styles/tokens";
import { ItemRow, type ItemRowProps } from "./ItemRow";

type GroupedItem = Pick<ItemRowProps, "item" | "isFirst" | "isLast">;

function toGroup(items: CountedListItem[]): GroupedItem[] {
  return items.map((item, index) => ({
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

interface ItemListProps extends Pick<ItemRowProps, "onEdit" | "onUnarchive"> {
  items: CountedListItem[];
}

/** A card of the items in use, then a card of the archived ones. */
export function ItemList({ items, ...handlers }: ItemListProps): ReactElement {
  const { t } = useI18n();
  const paddingBottom = useBottomInset();
  const rows = [
    ...toGroup(items.filter((item) => !item.archived)),
    ...toGroup(items.filter((item) => item.archived)),
  ];

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom, paddingTop: spacing.xs }}
      renderItem={({ item: row }) => (
        <View style={styles.row(row.isLast)}>
          {row.isFirst && row.item.archived && (
            <SectionHeading title={t("lists.archivedSection")} />
          )}
          <ItemRow {...row} {...handlers} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: (isLast: boolean) => ({
    ...contentColumn,
    gap: spacing.sm,
    paddingBottom: isLast ? spacing.md : 0,
  }),
});
