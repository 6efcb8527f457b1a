import type { ReactElement } from "react";

import { CalendarButton } from "../../../components/CalendarButton";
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
    <ImportFrame footer={<CalendarButton />}>
      <EmptyState
        illustration={<IconBadge icon="check-circle" size={56} />}
        title={title}
        message={t("backup.import.doneMessage")}
      />
    </ImportFrame>
  );
}
