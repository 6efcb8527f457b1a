import { type ReactElement, useState } from "react";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Sheet } from "../../../components/Sheet";
import { DETAIL_KINDS, type ListItem, type ListKind } from "../../../domain/listItem";
import { getAllItemIds, PROTECTION_METHODS } from "../../../domain/record";
import { type RecordDraft, toggleDraftItem } from "../../../domain/recordDraft";
import { useI18n } from "../../../i18n";
import { ItemChips } from "./ItemChips";
import { ItemPicker } from "./ItemPicker";
import type { SectionProps } from "./useRecordForm";

interface ItemSectionsProps extends SectionProps {
  items: ListItem[];
  initialDraft: RecordDraft;
}

export function ItemSections({
  draft,
  updateDraft,
  items,
  initialDraft,
}: ItemSectionsProps): ReactElement {
  const { t } = useI18n();
  const [picker, setPicker] = useState<{ kind: ListKind; isAdding: boolean } | null>(null);
  const selectedIds = getAllItemIds(draft);
  const initialIds = getAllItemIds(initialDraft);

  /** An archived item is offered only to the record that already has it. */
  function getChoices(kind: ListKind): ListItem[] {
    return items.filter(
      (item) => item.kind === kind && (!item.archived || initialIds.includes(item.id)),
    );
  }

  function toggleItem(item: Pick<ListItem, "id" | "kind">): void {
    updateDraft((current) => toggleDraftItem(current, item));
  }

  function renderChips(kind: ListKind, title: string): ReactElement {
    return (
      <Section title={title}>
        <ItemChips
          kind={kind}
          choices={getChoices(kind)}
          selectedIds={selectedIds}
          onToggle={toggleItem}
          onOpenPicker={(isAdding) => setPicker({ kind, isAdding })}
        />
      </Section>
    );
  }

  function getSelectedNames(kind: ListKind): string {
    const selectedItems = getChoices(kind).filter(({ id }) => selectedIds.includes(id));
    return selectedItems.map(({ name }) => name).join(t("common.listSeparator"));
  }

  return (
    <>
      {renderChips("partner", t("common.listName.partner"))}
      <Section title={t("record.protection")}>
        <SegmentedControl
          label={t("record.protection")}
          segments={PROTECTION_METHODS.map((value) => ({
            value,
            label: t(`common.protection.${value}`),
          }))}
          selectedValue={draft.protection}
          onSelect={(protection) => updateDraft((current) => ({ ...current, protection }))}
        />
      </Section>
      {renderChips("place", t("record.place"))}
      <Section title={t("editor.details")}>
        <ListGroup>
          {DETAIL_KINDS.map((kind) => (
            <ListRow
              key={kind}
              label={t(`common.listName.${kind}`)}
              value={getSelectedNames(kind) || t("editor.noItems")}
              onPress={() => setPicker({ kind, isAdding: false })}
            />
          ))}
        </ListGroup>
      </Section>
      <Sheet
        isOpen={picker !== null}
        title={picker ? t(`common.listName.${picker.kind}`) : ""}
        // "Done" would suggest that it adds the typed name.
        closeControl={picker?.isAdding ? "icon" : "done"}
        hasVirtualizedList
        onClose={() => setPicker(null)}
      >
        {picker && (
          <ItemPicker
            {...picker}
            choices={getChoices(picker.kind)}
            allItems={items.filter((item) => item.kind === picker.kind)}
            selectedIds={selectedIds}
            onToggle={toggleItem}
            onAdded={() => picker.isAdding && setPicker(null)}
          />
        )}
      </Sheet>
    </>
  );
}
