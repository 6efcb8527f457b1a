import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatItemName, type ListItem } from "../domain/listItem";
import { containsTerm, toSearchTerm } from "../domain/search";
import { normalizeName } from "../domain/text";
import { useI18n } from "../i18n";
import { corners, sizes, spacing } from "../styles/tokens";
import { ColorDot } from "./Avatar";
import { ChoiceRow } from "./ListRow";
import { Text } from "./Text";

interface ItemChecklistProps {
  items: ListItem[];
  /** Shows only the items whose name contains this text, ignoring case and accents. */
  searchText: string;
  /** Shown when no item is left to list. */
  emptyMessage?: string;
  role: "checkbox" | "radio";
  selectedIds: readonly string[];
  onToggle: (item: ListItem) => void;
}

/** A virtualized card of items, for a sheet with `hasVirtualizedList`. */
export function ItemChecklist({
  items,
  searchText,
  emptyMessage,
  role,
  selectedIds,
  onToggle,
}: ItemChecklistProps): ReactElement | null {
  const { t } = useI18n();
  const searchTerm = toSearchTerm(normalizeName(searchText));
  const matchingItems = searchTerm
    ? items.filter(({ name }) => containsTerm(name, searchTerm))
    : items;
  if (matchingItems.length === 0) {
    return emptyMessage === undefined ? null : (
      <Text variant="label" color="textMuted" align="center" style={styles.emptyMessage}>
        {emptyMessage}
      </Text>
    );
  }

  return (
    <View style={styles.card}>
      <FlashList
        data={matchingItems}
        extraData={selectedIds}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        style={{ marginTop: -1 }}
        renderItem={({ item, index }) => (
          <View style={styles.row(index === matchingItems.length - 1)}>
            <ChoiceRow
              role={role}
              label={formatItemName(item)}
              value={item.archived ? t("common.archived") : undefined}
              leading={<ColorDot color={item.color} />}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => onToggle(item)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    ...corners.card,
    flex: 1,
    minHeight: sizes.listRow,
    overflow: "hidden",
  },
  // The rows carry the background, so the card of a short list ends with its last row.
  row: (isLast: boolean) => ({
    backgroundColor: theme.colors.surface,
    borderBottomLeftRadius: isLast ? corners.card.borderRadius : 0,
    borderBottomRightRadius: isLast ? corners.card.borderRadius : 0,
    borderCurve: "continuous",
    paddingHorizontal: spacing.lg,
  }),
  emptyMessage: { paddingVertical: spacing.xxl },
}));
