import type { ReactElement } from "react";

import { useI18n } from "../../../i18n";
import { OpenedFileSteps } from "./OpenedFileSteps";
import { PasswordStep } from "./PasswordStep";
import { ProgressStep } from "./ProgressStep";
import { RefusalStep } from "./RefusalStep";
import { StartStep } from "./StartStep";
import { useImportFile } from "./useImportFile";

export function ImportScreen(): ReactElement {
  const { t } = useI18n();
  const { phase, progress, pickFile, unlockBackup } = useImportFile();
  const onPick = (): void => void pickFile();

  switch (phase.status) {
    case "start":
      return <StartStep onPick={onPick} />;
    case "reading":
      return <ProgressStep label={t("backup.import.reading")} completedFraction={progress} />;
    case "encrypted":
      return <PasswordStep fileName={phase.name} onUnlock={unlockBackup} />;
    case "refused":
      return <RefusalStep error={phase.error} onPick={onPick} />;
    case "opened":
      return <OpenedFileSteps key={phase.file.id} file={phase.file} onPick={onPick} />;
  }
}
