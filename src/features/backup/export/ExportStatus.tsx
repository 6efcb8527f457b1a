import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import { FieldError, WriteError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { isDiskFullError } from "../../../db/database";
import { type Translate, useI18n } from "../../../i18n";
import { ProgressBar } from "../progress/ProgressBar";
import { FileError } from "../source/fileError";
import { MAX_FILE_MEGABYTES } from "../source/fileSizeLimit";
import type { ExportState } from "./useExport";

function getFailureMessage(t: Translate, error: unknown): string {
  if (error instanceof FileError && error.reason === "tooLarge") {
    return t("backup.export.tooLarge", { maxMegabytes: MAX_FILE_MEGABYTES });
  }
  return t(isDiskFullError(error) ? "common.errors.diskFull" : "backup.export.failed");
}

/** Shows the progress or the outcome of an export. */
export function ExportStatus({ state }: { state: ExportState }): ReactElement | null {
  const { t } = useI18n();
  if (state.progress !== null) {
    return (
      <Card>
        <ProgressBar label={t("backup.export.preparing")} completedFraction={state.progress} />
      </Card>
    );
  }
  if (state.exportError) {
    return <FieldError message={getFailureMessage(t, state.exportError)} />;
  }
  if (!state.isShared) return null;
  return (
    <>
      <Notice message={t("backup.export.shared")} />
      <WriteError error={state.settingsError} />
    </>
  );
}
