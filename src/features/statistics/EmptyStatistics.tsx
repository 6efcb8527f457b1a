import { router } from "expo-router";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useI18n } from "../../i18n";
import { Ring } from "./charts/Ring";

const DECORATIVE_VALUES = [5, 3, 2];

export function EmptyStatistics({ isDiaryEmpty }: { isDiaryEmpty: boolean }): ReactElement {
  const { t } = useI18n();
  const { colors } = useUnistyles().theme;
  const slices = DECORATIVE_VALUES.map((value) => ({ value, color: colors.border }));
  return (
    <EmptyState
      illustration={<Ring slices={slices} background="background" />}
      title={t("statistics.empty.title")}
      message={t(isDiaryEmpty ? "statistics.empty.diaryMessage" : "statistics.empty.periodMessage")}
    >
      <Button
        size="small"
        label={t("common.addFirstRecord")}
        onPress={() => router.navigate("/record/new")}
      />
    </EmptyState>
  );
}
