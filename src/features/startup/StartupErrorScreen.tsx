import { type ReactElement, useState } from "react";

import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { EmptyState } from "../../components/EmptyState";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { isDiskFullError } from "../../db/database";
import { NewerDatabaseError } from "../../db/migrations";
import { useDeleteAllData } from "../../hooks/useDeleteAllData";
import { type MessageKey, useI18n } from "../../i18n";
import { UnreadableDatabaseError } from "../../services/databaseStorage";

function getMessageKey(error: unknown): MessageKey {
  if (error instanceof UnreadableDatabaseError) return "startup.unreadableMessage";
  if (error instanceof NewerDatabaseError) return "startup.newerMessage";
  return isDiskFullError(error) ? "startup.diskFullMessage" : "startup.failedMessage";
}

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Offers erasing only for an unreadable file; every other failure may pass on a retry. */
export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useI18n();
  const deleteAllData = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnreadable = error instanceof UnreadableDatabaseError;

  return (
    <Screen>
      <EmptyState
        illustration={<Logo width={64} />}
        title={t(isUnreadable ? "startup.unreadableTitle" : "startup.failedTitle")}
        message={t(getMessageKey(error))}
      >
        <Button size="small" label={t("common.retry")} onPress={onRetry} />
        {isUnreadable && (
          <Button
            size="small"
            variant="dangerText"
            label={t("startup.erase")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EmptyState>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("startup.eraseTitle")}
        message={t("startup.eraseMessage")}
        confirmLabel={t("startup.eraseConfirm")}
        onConfirm={deleteAllData}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
