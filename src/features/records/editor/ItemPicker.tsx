import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { FieldError, WriteError } from "../../../components/FieldError";
import { ItemChecklist } from "../../../components/ItemChecklist";
import { Notice } from "../../../components/Notice";
import { SearchField } from "../../../components/SearchField";
import { addListItem, unarchiveListItem } from "../../../db/repositories/listItems";
import { type ListItem, type ListKind, validateName } from "../../../domain/listItem";
import { useDiaryMutation } from "../../../hooks/useDiaryMutation";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { getNameError } from "../../../i18n/nameError";
import { ItemSuggestions } from "./ItemSuggestions";

interface ItemPickerProps {
  kind: ListKind;
  /** Opened to type a new name rather than to browse. */
  isAdding: boolean;
  choices: ListItem[];
  /** Every item of `kind`, archived ones included, which a new name must differ from. */
  allItems: ListItem[];
  selectedIds: string[];
  onToggle: (item: Pick<ListItem, "id" | "kind">) => void;
  /** Called after a typed name has become a selected item. */
  onAdded: () => void;
}

export function ItemPicker(props: ItemPickerProps): ReactElement {
  const { kind, isAdding, choices, allItems, selectedIds, onToggle, onAdded } = props;
  const { t } = useI18n();
  const { crypto } = useServices();
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasSuggestions] = useState(choices.length === 0);
  const addMutation = useDiaryMutation(addListItem);
  const unarchiveMutation = useDiaryMutation(unarchiveListItem);

  const validation = validateName(text, allItems);
  const existingItem = validation.status === "duplicate" ? validation.existingItem : null;
  const nameError = getNameError(t, validation);
  const isErrorShown = validation.status === "tooLong" || (hasSubmitted && !existingItem?.archived);

  function changeText(nextText: string): void {
    setText(nextText);
    setHasSubmitted(false);
  }

  function selectAddedItem(id: string): void {
    if (!selectedIds.includes(id)) onToggle({ id, kind });
    changeText("");
    onAdded();
  }

  function addItem(name: string): void {
    const id = crypto.createUuid();
    addMutation.mutate({ id, kind, name }, { onSuccess: () => selectAddedItem(id) });
  }

  function submitText(): void {
    if (validation.status === "valid") addItem(validation.name);
    else setHasSubmitted(true);
  }

  function unarchiveItem(id: string): void {
    unarchiveMutation.mutate(id, { onSuccess: () => selectAddedItem(id) });
  }

  return (
    <>
      <SearchField
        label={t(isAdding ? "common.itemName.label" : "common.search")}
        placeholder={t("editor.findOrAdd")}
        autoCapitalize="sentences"
        autoFocus={isAdding}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        hasError={isErrorShown}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <FieldError message={isErrorShown ? nameError : undefined} />
      <WriteError error={addMutation.error ?? unarchiveMutation.error} />
      {existingItem?.archived && nameError && (
        <Notice
          message={nameError}
          action={{
            label: t("common.itemName.unarchive"),
            onPress: () => unarchiveItem(existingItem.id),
          }}
        />
      )}
      {validation.status === "valid" && (
        <Button
          size="small"
          variant={isAdding ? "primary" : "secondary"}
          icon="plus"
          label={t("editor.addNamed", { name: validation.name })}
          onPress={submitText}
        />
      )}
      {hasSuggestions && text === "" && (
        <ItemSuggestions kind={kind} existingItems={allItems} onAdd={addItem} />
      )}
      <ItemChecklist
        items={choices}
        searchText={text}
        role={kind === "place" ? "radio" : "checkbox"}
        selectedIds={selectedIds}
        onToggle={onToggle}
      />
    </>
  );
}
