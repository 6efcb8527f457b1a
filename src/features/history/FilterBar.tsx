import { type ReactElement, useState } from "react";
import { Keyboard, ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipRow } from "../../components/Chip";
import type { HistoryFilter } from "../../domain/historyFilter";
import type { ListItem } from "../../domain/listItem";
import { useI18n } from "../../i18n";
import { sizes, spacing } from "../../styles/tokens";
import { type ActiveFilter, listActiveFilters } from "./activeFilters";
import { FILTER_CATEGORIES, type FilterCategory, FilterSheet } from "./FilterSheet";

interface FilterBarProps {
  filter: HistoryFilter;
  /** Every list item, archived ones included, or `undefined` while they load. */
  items: ListItem[] | undefined;
  onChange: (filter: HistoryFilter) => void;
}

/** A removable chip per condition, and a chip that opens a sheet for each unused category. */
export function FilterBar({ filter, items, onChange }: FilterBarProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const [openCategory, setOpenCategory] = useState<FilterCategory | null>(null);
  const activeFilters = items ? listActiveFilters(i18n, filter, items) : [];
  const otherFilters = activeFilters.filter(
    (active) => !FILTER_CATEGORIES.some((category) => category === active.category),
  );

  function openSheet(category: FilterCategory): void {
    Keyboard.dismiss();
    setOpenCategory(category);
  }

  function renderActiveChip({ key, label, remainingFilter }: ActiveFilter): ReactElement {
    return (
      <Chip
        key={key}
        isSelected
        label={label}
        accessibilityLabel={t("history.removeFilter", { name: label })}
        trailingIcon="x-mark"
        onPress={() => onChange(remainingFilter)}
      />
    );
  }

  function renderCategory(category: FilterCategory): ReactElement | ReactElement[] {
    const categoryFilters = activeFilters.filter((active) => active.category === category);
    if (categoryFilters.length > 0) return categoryFilters.map(renderActiveChip);
    return (
      <Chip
        key={category}
        label={t(`history.filter.${category}`)}
        trailingIcon="chevron-down"
        onPress={() => openSheet(category)}
      />
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
    >
      <ChipRow style={styles.chips}>
        {otherFilters.map(renderActiveChip)}
        {FILTER_CATEGORIES.flatMap(renderCategory)}
      </ChipRow>
      <FilterSheet
        category={openCategory}
        filter={filter}
        items={items ?? []}
        onChange={onChange}
        onClose={() => setOpenCategory(null)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the chips scroll, so that they cannot crowd out the list.
  viewport: { flexGrow: 0, marginVertical: -spacing.xs, maxHeight: 3 * sizes.touchTarget },
  chips: { paddingVertical: spacing.xs },
});
