import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { formatItemName, type ListItem } from "../domain/listItem";
import { containsTerm, toSearchTerm } from "../domain/search";
import { normalizeName } from "../domain/text";
import { useI18n } from "../i18n";
import { spacing } from "../styles/tokens";
import { ColorDot } from "./Avatar";
import { ChoiceRow } from "./ListRow";
import { Text } from "./Text";
import { VirtualizedListGroup } from "./VirtualizedListGroup";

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
    <VirtualizedListGroup
      items={matchingItems}
      keyExtractor={(item) => item.id}
      renderRow={(item) => (
        <ChoiceRow
          role={role}
          label={formatItemName(item)}
          value={item.archived ? t("common.archived") : undefined}
          leading={<ColorDot color={item.color} />}
          isChecked={selectedIds.includes(item.id)}
          onPress={() => onToggle(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: spacing.xxl },
});
