import { type ReactElement, useState } from "react";

import { Chip, ChipRow } from "../../components/Chip";
import { ItemChecklist } from "../../components/ItemChecklist";
import { SearchField } from "../../components/SearchField";
import type { ListItem } from "../../domain/listItem";
import { useI18n } from "../../i18n";

interface ItemFilterPickerProps {
  kind: "partner" | "place";
  /** The items of `kind`, archived ones included. */
  items: ListItem[];
  onSelectItem: (item: ListItem) => void;
  onSelectNoPartner: () => void;
}

export function ItemFilterPicker(props: ItemFilterPickerProps): ReactElement {
  const { kind, items, onSelectItem, onSelectNoPartner } = props;
  const { t } = useI18n();
  const [searchText, setSearchText] = useState("");
  const hasItems = items.length > 0;

  return (
    <>
      {hasItems && (
        <SearchField
          label={t("history.findName")}
          placeholder={t("history.findName")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {kind === "partner" && searchText === "" && (
        <ChipRow>
          <Chip leadingIcon="user" label={t("history.noPartner")} onPress={onSelectNoPartner} />
        </ChipRow>
      )}
      <ItemChecklist
        items={items}
        searchText={searchText}
        emptyMessage={t(hasItems ? "history.noItemMatches" : `history.noItems.${kind}`)}
        role="radio"
        selectedIds={[]}
        onToggle={onSelectItem}
      />
    </>
  );
}
