import { router } from "expo-router";
import type { ReactElement } from "react";

import { PromptCard } from "../../../components/PromptCard";
import { useServices } from "../../../hooks/useServices";
import { useSetting, useSettingsMutation } from "../../../hooks/useSettings";
import { useI18n } from "../../../i18n";
import { useRecordCount } from "./useRecordCount";

const REMINDER_RECORD_COUNT = 20;

/** Suggests a backup when enough records came since both the last export and the last dismissal. */
export function BackupReminderCard(): ReactElement | null {
  const { t } = useI18n();
  const { clock } = useServices();
  const settingsMutation = useSettingsMutation();
  const countSinceExport = useRecordCount(useSetting("lastExportedAt")).data ?? 0;
  const countSinceDismissal = useRecordCount(useSetting("exportReminderDismissedAt")).data ?? 0;
  if (Math.min(countSinceExport, countSinceDismissal) < REMINDER_RECORD_COUNT) return null;
  return (
    <PromptCard
      icon="shield-check"
      title={t("backup.reminder.title")}
      description={t("backup.reminder.description", { count: countSinceExport })}
      actionLabel={t("backup.reminder.action")}
      onAction={() => router.navigate("/data")}
      dismissLabel={t("backup.reminder.dismiss")}
      onDismiss={() =>
        settingsMutation.mutate({ exportReminderDismissedAt: clock.getNow().toISOString() })
      }
      dismissError={settingsMutation.error}
    />
  );
}
