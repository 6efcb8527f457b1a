import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ListGroup } from "../../components/ListGroup";
import { ChoiceRow } from "../../components/ListRow";
import { useDeleteAllData } from "../../hooks/useDeleteAllData";
import { useLifecycleListener } from "../../hooks/useLifecycleListener";
import { useI18n } from "../../i18n";

interface DeleteAllDataDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Two confirmations. The second needs a ticked box, so a double tap cannot pass both. */
export function DeleteAllDataDialog({ isOpen, onClose }: DeleteAllDataDialogProps): ReactElement {
  const { t } = useI18n();
  const deleteAllData = useDeleteAllData();
  const [step, setStep] = useState<"first" | "final">("first");
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isFinal = step === "final";

  function closeDialog(): void {
    setStep("first");
    setIsAcknowledged(false);
    onClose();
  }

  // The verification that opened the dialog does not extend to whoever resumes the app.
  useLifecycleListener((state) => {
    if (isOpen && state === "background") closeDialog();
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t(`lock.deletion.${step}Title`)}
      message={t(`lock.deletion.${step}Message`)}
      confirmLabel={t(isFinal ? "lock.deletion.confirm" : "common.continue")}
      isConfirmDisabled={isFinal && !isAcknowledged}
      onConfirm={isFinal ? deleteAllData : () => setStep("final")}
      onCancel={closeDialog}
    >
      {isFinal && (
        <ListGroup>
          <ChoiceRow
            role="checkbox"
            label={t("lock.deletion.acknowledgement")}
            isChecked={isAcknowledged}
            onPress={() => setIsAcknowledged(!isAcknowledged)}
          />
        </ListGroup>
      )}
    </ConfirmDialog>
  );
}
