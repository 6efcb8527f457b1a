import type { ReactElement } from "react";

import { Chip, ChipRow } from "../../../components/Chip";
import { formatItemName, type ListItem, type ListKind } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";

const MAX_CHIP_COUNT = 5;

interface ItemChipsProps {
  kind: ListKind;
  /** Most used first. */
  choices: ListItem[];
  selectedIds: string[];
  onToggle: (item: ListItem) => void;
  onOpenPicker: (isAdding: boolean) => void;
}

/** Shows the most used items and every selected one. The picker holds the rest. */
export function ItemChips({
  kind,
  choices,
  selectedIds,
  onToggle,
  onOpenPicker,
}: ItemChipsProps): ReactElement {
  const { t } = useI18n();
  const shownItems = choices.filter(
    (item, index) => index < MAX_CHIP_COUNT || selectedIds.includes(item.id),
  );

  return (
    <ChipRow>
      {shownItems.map((item) => (
        <Chip
          key={item.id}
          role={kind === "place" ? "radio" : "checkbox"}
          label={formatItemName(item)}
          isSelected={selectedIds.includes(item.id)}
          onPress={() => onToggle(item)}
        />
      ))}
      {shownItems.length < choices.length && (
        <Chip
          label={t("editor.allItems", { count: choices.length })}
          accessibilityLabel={t("editor.showAllItems", { list: t(`common.listName.${kind}`) })}
          trailingIcon="chevron-down"
          onPress={() => onOpenPicker(false)}
        />
      )}
      <Chip
        variant="dashed"
        leadingIcon="plus"
        label={t("editor.newItem")}
        accessibilityLabel={t(`common.addItem.${kind}`)}
        onPress={() => onOpenPicker(true)}
      />
    </ChipRow>
  );
}
