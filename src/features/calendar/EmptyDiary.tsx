import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Logo } from "../../components/Logo";
import type { DayKey } from "../../domain/dates";
import { useI18n } from "../../i18n";

export function EmptyDiary({ day }: { day: DayKey }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration={<Logo width={60} />}
      title={t("calendar.emptyTitle")}
      message={t("calendar.emptyMessage")}
    >
      <Button
        size="small"
        label={t("common.addFirstRecord")}
        onPress={() => router.navigate({ pathname: "/record/new", params: { day } })}
      />
      <Button
        size="small"
        variant="text"
        label={t("calendar.restoreBackup")}
        onPress={() => router.navigate("/import")}
      />
    </EmptyState>
  );
}
