import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconBadge } from "../../components/IconBadge";
import { Logo } from "../../components/Logo";
import { useI18n } from "../../i18n";

export function NoRecords(): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration={<Logo width={60} />}
      title={t("history.emptyTitle")}
      message={t("history.emptyMessage")}
    >
      <Button
        size="small"
        label={t("common.addFirstRecord")}
        onPress={() => router.navigate("/record/new")}
      />
    </EmptyState>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration={<IconBadge icon="magnifying-glass" size={56} />}
      title={t("history.noMatchesTitle")}
      message={t("history.noMatchesMessage")}
    >
      <Button size="small" variant="secondary" label={t("history.showAll")} onPress={onClear} />
    </EmptyState>
  );
}
