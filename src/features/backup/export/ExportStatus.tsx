import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import { FieldError, WriteError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { isDiskFullError } from "../../../db/database";
import { useI18n } from "../../../i18n";
import { ProgressBar } from "../progress/ProgressBar";
import type { ExportState } from "./useExport";

/** Shows the progress or the outcome of an export. */
export function ExportStatus({ state }: { state: ExportState }): ReactElement | null {
  const { t } = useI18n();
  if (state.progress !== null) {
    return (
      <Card>
        <ProgressBar label={t("backup.export.preparing")} share={state.progress} />
      </Card>
    );
  }
  if (state.exportError) {
    const isDiskFull = isDiskFullError(state.exportError);
    return (
      <FieldError message={t(isDiskFull ? "common.errors.diskFull" : "backup.export.failed")} />
    );
  }
  if (!state.isShared) return null;
  return (
    <>
      <Notice message={t("backup.export.shared")} />
      <WriteError error={state.settingsError} />
    </>
  );
}
