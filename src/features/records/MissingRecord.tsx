import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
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
      <Button
        size="small"
        label={t("common.notFound.action")}
        onPress={() => router.dismissTo("/")}
      />
    </EmptyState>
  );
}
