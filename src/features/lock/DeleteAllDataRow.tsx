import { type ReactElement, useState } from "react";

import { ListRow } from "../../components/ListRow";
import { useI18n } from "../../i18n";
import { DeleteAllDataDialog } from "./DeleteAllDataDialog";
import { useOwnerVerification } from "./useLockStore";

/** A row for a `ListGroup` that verifies the owner, confirms twice and erases everything. */
export function DeleteAllDataRow(): ReactElement {
  const { t } = useI18n();
  const verifyOwner = useOwnerVerification();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        isDanger
        icon="trash"
        label={t("lock.deletion.action")}
        onPress={() => void verifyOwner().then(setIsDialogOpen)}
      />
      <DeleteAllDataDialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
