import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "../../components/ListRow";
import { useI18n } from "../../i18n";
import { useHealthPermission } from "./useHealthPermission";

export function HealthRow(): ReactElement {
  const { t } = useI18n();
  const permission = useHealthPermission().data;
  return (
    <ListRow
      icon="heart"
      label={t("health.title")}
      value={permission && t(`health.permission.${permission}.value`)}
      onPress={() => router.navigate("/health")}
    />
  );
}
