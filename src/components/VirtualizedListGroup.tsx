import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, sizes, spacing } from "../styles/tokens";

interface VirtualizedListGroupProps<Item> extends Pick<
  FlashListProps<Item>,
  "keyExtractor" | "tabIndex"
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A `ListGroup` of any length, for a sheet with `hasVirtualizedList`. */
export function VirtualizedListGroup<Item>({
  items,
  renderRow,
  ...listProps
}: VirtualizedListGroupProps<Item>): ReactElement {
  return (
    <View style={styles.card}>
      <FlashList
        {...listProps}
        data={items}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        style={{ marginTop: -1 }}
        renderItem={({ item, index }) => (
          <View style={styles.row(index === items.length - 1)}>{renderRow(item)}</View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { ...corners.card, flex: 1, minHeight: sizes.listRow, overflow: "hidden" },
  // The rows carry the background, so the card of a short list ends with its last row.
  row: (isLast: boolean) => ({
    backgroundColor: theme.colors.surface,
    borderBottomLeftRadius: isLast ? corners.card.borderRadius : 0,
    borderBottomRightRadius: isLast ? corners.card.borderRadius : 0,
    borderCurve: "continuous",
    paddingHorizontal: spacing.lg,
  }),
}));
