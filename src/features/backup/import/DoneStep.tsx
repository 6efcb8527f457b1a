import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconBadge } from "../../../components/IconBadge";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useI18n } from "../../../i18n";
import { ImportFrame } from "./ImportFrame";

export function DoneStep({ recordCount }: { recordCount: number }): ReactElement {
  const { t } = useI18n();
  const title =
    recordCount === 0
      ? t("backup.import.doneListsTitle")
      : t("backup.import.doneTitle", { count: recordCount });
  useAnnouncement(title);
  return (
    <ImportFrame
      footer={<Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState
        illustration={<IconBadge icon="check-circle" size={56} />}
        title={title}
        message={t("backup.import.doneMessage")}
      />
    </ImportFrame>
  );
}
