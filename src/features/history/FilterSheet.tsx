import type { ReactElement } from "react";

import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { RatingHearts } from "../../components/Rating";
import { Sheet } from "../../components/Sheet";
import type { HistoryFilter } from "../../domain/historyFilter";
import type { ListItem } from "../../domain/listItem";
import { RATINGS } from "../../domain/record";
import { useI18n } from "../../i18n";
import { ItemFilterPicker } from "./ItemFilterPicker";

export const FILTER_CATEGORIES = ["partner", "place", "rating"] as const;
export type FilterCategory = (typeof FILTER_CATEGORIES)[number];

const DESCENDING_RATINGS = [...RATINGS].reverse();

interface FilterSheetProps {
  /** `null` closes the sheet. */
  category: FilterCategory | null;
  filter: HistoryFilter;
  items: ListItem[];
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
}

/** Adds one condition of `category` to `filter`, then closes. */
export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { category, filter, items, onChange, onClose } = props;
  const { t } = useI18n();

  function addCondition(condition: HistoryFilter): void {
    onChange({ ...filter, ...condition });
    onClose();
  }

  return (
    <Sheet
      isOpen={category !== null}
      title={category ? t(`history.filter.${category}`) : ""}
      hasVirtualizedList={category !== "rating"}
      onClose={onClose}
    >
      {category === "rating" && (
        <ListGroup>
          {DESCENDING_RATINGS.map((rating) => (
            <ListRow
              key={rating}
              label={t("history.rating", { rating })}
              trailing={<RatingHearts rating={rating} size={18} />}
              onPress={() => addCondition({ rating })}
            />
          ))}
        </ListGroup>
      )}
      {(category === "partner" || category === "place") && (
        <ItemFilterPicker
          kind={category}
          items={items.filter((item) => item.kind === category)}
          onSelectItem={({ id }) => addCondition({ itemIds: [...(filter.itemIds ?? []), id] })}
          onSelectNoPartner={() => addCondition({ hasNoPartner: true })}
        />
      )}
    </Sheet>
  );
}
