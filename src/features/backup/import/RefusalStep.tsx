import type { ReactElement } from "react";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconBadge } from "../../../components/IconBadge";
import { Text } from "../../../components/Text";
import { isDiskFullError } from "../../../db/database";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { type Translate, useI18n } from "../../../i18n";
import { MAX_COLUMN_COUNT } from "../csv/csvTable";
import { FileError } from "../source/fileError";
import { MAX_FILE_MEGABYTES } from "../source/fileSizeLimit";
import { ImportFrame } from "./ImportFrame";

function getRefusalMessage(t: Translate, error: unknown): string {
  if (isDiskFullError(error)) return t("common.errors.diskFull");
  if (!(error instanceof FileError)) return t("backup.fileErrors.unreadable");
  return t(`backup.fileErrors.${error.reason}`, {
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxColumns: MAX_COLUMN_COUNT,
    row: String(error.rowNumber),
  });
}

interface RefusalStepProps {
  error: unknown;
  onPick: () => void;
}

export function RefusalStep({ error, onPick }: RefusalStepProps): ReactElement {
  const { t } = useI18n();
  const message = getRefusalMessage(t, error);
  useAnnouncement(message);
  const footer = (
    <>
      <Button label={t("backup.import.chooseAnother")} onPress={onPick} />
      <Text variant="caption" color="textMuted" align="center">
        {t("backup.fileErrors.unchanged")}
      </Text>
    </>
  );
  return (
    <ImportFrame footer={footer}>
      <EmptyState
        illustration={<IconBadge icon="exclamation-triangle" size={56} />}
        title={t("backup.fileErrors.title")}
        message={message}
      />
    </ImportFrame>
  );
}
