import type { ReactElement } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { useI18n } from "../../i18n";

interface DeleteRecordDialogProps {
  isOpen: boolean;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function DeleteRecordDialog(props: DeleteRecordDialogProps): ReactElement {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      {...props}
      title={t("record.deleteTitle")}
      message={t("record.deleteMessage")}
      confirmLabel={t("common.delete")}
    />
  );
}
