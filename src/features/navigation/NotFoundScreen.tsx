import type { ReactElement } from "react";

import { CalendarButton } from "../../components/CalendarButton";
import { EmptyState } from "../../components/EmptyState";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { useI18n } from "../../i18n";

export function NotFoundScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        illustration={<Logo width={64} />}
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <CalendarButton size="small" />
      </EmptyState>
    </Screen>
  );
}
