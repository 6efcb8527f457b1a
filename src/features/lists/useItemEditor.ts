import { useState } from "react";

import {
  addListItem,
  deleteListItem,
  unarchiveListItem,
  updateListItem,
} from "../../db/repositories/listItems";
import { type CountedListItem, getDefaultItemColor, type ListKind } from "../../domain/listItem";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useServices } from "../../hooks/useServices";
import {
  type ItemDraft,
  type ItemValidation,
  type ItemValues,
  toItemDraft,
  validateItemDraft,
} from "./itemDraft";

/** Which sheet is open. The draft outlives the form, so a canceled dialog returns to it. */
export type EditorPhase = "closed" | "editing" | "confirmingDelete" | "confirmingDiscard";

interface EditorState {
  phase: EditorPhase;
  /** `null` for a new item. */
  storedItem: CountedListItem | null;
  draft: ItemDraft;
  initialDraft: ItemDraft;
  hasSubmitted: boolean;
}

export interface ItemEditor extends EditorState {
  kind: ListKind;
  validation: ItemValidation;
  writeError: Error | null;
  openEditor: (storedItem: CountedListItem | null) => void;
  setPhase: (phase: EditorPhase) => void;
  updateDraft: (changes: Partial<ItemDraft>) => void;
  /** Closes the form, after a confirmation if the draft was changed. */
  requestClose: () => void;
  /** Saves the draft with the given archived state, or shows the form with its errors. */
  saveDraft: (isArchived: boolean) => void;
  /** Unarchives the item whose name was typed, instead of saving the draft. */
  unarchiveDuplicate: (itemId: string) => void;
  deleteStoredItem: () => Promise<void>;
}

function createState(
  phase: EditorPhase,
  storedItem: CountedListItem | null,
  itemCount: number,
): EditorState {
  const values = storedItem ?? { name: "", color: getDefaultItemColor(itemCount), emoji: null };
  const draft = toItemDraft(values);
  return { phase, storedItem, draft, initialDraft: draft, hasSubmitted: false };
}

/** `items` are all the items of `kind`. */
export function useItemEditor(kind: ListKind, items: CountedListItem[]): ItemEditor {
  const { crypto, haptics } = useServices();
  const [state, setState] = useState(() => createState("closed", null, 0));
  const { storedItem, draft } = state;
  const otherItems = items.filter(({ id }) => id !== storedItem?.id);
  const validation = validateItemDraft(draft, otherItems);

  const saveMutation = useDiaryMutation((database, values: ItemValues & { archived: boolean }) =>
    storedItem
      ? updateListItem(database, { ...values, id: storedItem.id })
      : addListItem(database, { ...values, id: crypto.createUuid(), kind }),
  );
  const unarchiveMutation = useDiaryMutation(unarchiveListItem);
  const deleteMutation = useDiaryMutation(deleteListItem);

  function setPhase(phase: EditorPhase): void {
    setState((current) => ({ ...current, phase }));
  }

  function finishEditing(): void {
    haptics.playEffect("success");
    setPhase("closed");
  }

  return {
    ...state,
    kind,
    validation,
    writeError: saveMutation.error ?? unarchiveMutation.error,
    setPhase,
    openEditor(item) {
      saveMutation.reset();
      unarchiveMutation.reset();
      setState(createState("editing", item, items.length));
    },
    updateDraft: (changes) =>
      setState((current) => ({
        ...current,
        draft: { ...current.draft, ...changes },
        hasSubmitted: false,
      })),
    requestClose: () =>
      setPhase(
        JSON.stringify(draft) === JSON.stringify(state.initialDraft)
          ? "closed"
          : "confirmingDiscard",
      ),
    saveDraft(isArchived) {
      if (!validation.values) {
        haptics.playEffect("error");
        setState((current) => ({ ...current, phase: "editing", hasSubmitted: true }));
        return;
      }
      saveMutation.mutate(
        { ...validation.values, archived: isArchived },
        { onSuccess: finishEditing, onError: () => setPhase("editing") },
      );
    },
    unarchiveDuplicate: (itemId) => unarchiveMutation.mutate(itemId, { onSuccess: finishEditing }),
    async deleteStoredItem() {
      if (storedItem) await deleteMutation.mutateAsync(storedItem.id);
      setPhase("closed");
    },
  };
}
