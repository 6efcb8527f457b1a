import type { HistoryFilter } from "../../domain/historyFilter";
import type { ListItem, ListKind } from "../../domain/listItem";
import type { I18n } from "../../i18n";
import { formatPeriodLabel } from "./periodLabel";

/** One condition of a filter, as its chip shows it. */
export interface ActiveFilter {
  key: string;
  category: ListKind | "rating" | "other";
  label: string;
  /** The filter without this condition. */
  remainingFilter: HistoryFilter;
}

export function listActiveFilters(
  i18n: I18n,
  filter: HistoryFilter,
  items: readonly ListItem[],
): ActiveFilter[] {
  const { t } = i18n;
  const { itemIds = [], hasNoPartner, rating, protection, period } = filter;
  const activeFilters = itemIds.map((itemId): ActiveFilter => {
    const item = items.find(({ id }) => id === itemId);
    return {
      key: itemId,
      category: item?.kind ?? "other",
      label: item?.name ?? t("history.deletedItem"),
      remainingFilter: { ...filter, itemIds: itemIds.filter((id) => id !== itemId) },
    };
  });

  function addFilter(
    key: keyof HistoryFilter,
    category: ActiveFilter["category"],
    label: string,
  ): void {
    activeFilters.push({ key, category, label, remainingFilter: { ...filter, [key]: undefined } });
  }

  if (hasNoPartner) addFilter("hasNoPartner", "partner", t("history.noPartner"));
  if (rating) addFilter("rating", "rating", t("history.rating", { rating }));
  if (protection) {
    const method = t(`common.protection.${protection}`);
    addFilter("protection", "other", t("history.protection", { method }));
  }
  if (period) addFilter("period", "other", formatPeriodLabel(i18n, period));
  return activeFilters;
}
