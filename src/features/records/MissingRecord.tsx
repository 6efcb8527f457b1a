import type { ReactElement } from "react";

import { CalendarButton } from "../../components/CalendarButton";
import { EmptyState } from "../../components/EmptyState";
import { IconBadge } from "../../components/IconBadge";
import { useI18n } from "../../i18n";

export function MissingRecord(): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration={<IconBadge icon="magnifying-glass" size={56} />}
      title={t("record.missingTitle")}
      message={t("record.missingMessage")}
    >
      <CalendarButton size="small" />
    </EmptyState>
  );
}
