import type { ReactElement } from "react";

import { DiscardDialog } from "../../components/DiscardDialog";
import { Sheet } from "../../components/Sheet";
import { useI18n } from "../../i18n";
import { DeleteItemDialog } from "./DeleteItemDialog";
import { ItemForm } from "./ItemForm";
import type { ItemEditor } from "./useItemEditor";

/** The item form and its two confirmations, of which at most one is open. */
export function ItemSheets({ editor }: { editor: ItemEditor }): ReactElement {
  const { t } = useI18n();
  const { phase, kind, storedItem, setPhase } = editor;

  return (
    <>
      <Sheet
        isOpen={phase === "editing"}
        title={t(storedItem ? `lists.editItem.${kind}` : `common.addItem.${kind}`)}
        onClose={editor.requestClose}
      >
        <ItemForm editor={editor} />
      </Sheet>
      <DiscardDialog
        isOpen={phase === "confirmingDiscard"}
        onConfirm={() => setPhase("closed")}
        onCancel={() => setPhase("editing")}
      />
      {storedItem && (
        <DeleteItemDialog
          isOpen={phase === "confirmingDelete"}
          item={storedItem}
          onDelete={editor.deleteStoredItem}
          onArchive={() => editor.saveDraft(true)}
          onReturnToForm={() => setPhase("editing")}
        />
      )}
    </>
  );
}
