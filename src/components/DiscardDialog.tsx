import type { ReactElement } from "react";

import { useI18n } from "../i18n";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardDialogProps {
  isOpen: boolean;
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      {...props}
      title={t("editor.discardTitle")}
      message={t("editor.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("editor.keepEditing")}
    />
  );
}
