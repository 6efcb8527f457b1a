import type { ReactElement } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { deleteCustomField } from "../../db/repositories/customFields";
import type { CountedCustomField } from "../../domain/customField";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useI18n } from "../../i18n";

interface DeleteFieldDialogProps {
  /** The dialog is open while this is set. */
  field: CountedCustomField | undefined;
  onClose: () => void;
}

export function DeleteFieldDialog({ field, onClose }: DeleteFieldDialogProps): ReactElement {
  const { t } = useI18n();
  const mutation = useDiaryMutation(deleteCustomField);
  const count = field?.recordCount ?? 0;

  async function confirmDeletion(): Promise<void> {
    if (field) await mutation.mutateAsync(field.id);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={field !== undefined}
      title={t("customFields.deleteTitle", { name: field?.label ?? "" })}
      message={
        count === 0 ? t("customFields.deleteUnused") : t("customFields.deleteUsed", { count })
      }
      confirmLabel={t("common.delete")}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
