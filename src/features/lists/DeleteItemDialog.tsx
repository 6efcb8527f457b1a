import type { ReactElement } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import type { CountedListItem } from "../../domain/listItem";
import { useI18n } from "../../i18n";

interface DeleteItemDialogProps {
  isOpen: boolean;
  item: CountedListItem;
  onDelete: () => Promise<void>;
  onArchive: () => void;
  onReturnToForm: () => void;
}

/** Confirms a deletion, or offers archiving and renaming when records use the item. */
export function DeleteItemDialog(props: DeleteItemDialogProps): ReactElement {
  const { isOpen, item, onDelete, onArchive, onReturnToForm } = props;
  const { t } = useI18n();
  const { name, archived, recordCount: count } = item;

  if (count === 0) {
    return (
      <ConfirmDialog
        isOpen={isOpen}
        title={t("lists.deleteTitle", { name })}
        message={t("lists.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={onDelete}
        onCancel={onReturnToForm}
      />
    );
  }

  const renameAction = { label: t("lists.rename"), onPress: onReturnToForm };
  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive={false}
      title={t("lists.inUseTitle", { name, count })}
      message={t(archived ? "lists.inUseArchivedMessage" : "lists.inUseMessage")}
      confirmLabel={archived ? renameAction.label : t("lists.archive")}
      onConfirm={archived ? renameAction.onPress : onArchive}
      onCancel={onReturnToForm}
    >
      <Notice message={t("lists.renameInstead")} action={archived ? undefined : renameAction} />
    </ConfirmDialog>
  );
}
