import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconBadge } from "../../../components/IconBadge";
import { Text } from "../../../components/Text";
import { getYearOfDay, toDayKey } from "../../../domain/dates";
import { useSetting } from "../../../hooks/useSettings";
import { useToday } from "../../../hooks/useToday";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { useRecordCount } from "./useRecordCount";

function useLastExportText(): string {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const lastExportedAt = useSetting("lastExportedAt");
  const count = useRecordCount(lastExportedAt).data;
  if (lastExportedAt === null) return t("backup.summary.neverExported");

  const exportDate = new Date(lastExportedAt);
  const isCurrentYear = getYearOfDay(toDayKey(exportDate)) === getYearOfDay(today);
  const date = formatDate(exportDate, isCurrentYear ? "dayMonthShort" : "dayMonthYearShort");
  const exportText = t("backup.summary.exported", { date });
  return count ? `${exportText} · ${t("backup.summary.recordsSince", { count })}` : exportText;
}

interface SummaryCardProps {
  recordCount: number;
  onBackUp: () => void;
}

export function SummaryCard({ recordCount, onBackUp }: SummaryCardProps): ReactElement {
  const { t } = useI18n();
  const lastExportText = useLastExportText();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <IconBadge icon="shield-check" size={56} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {recordCount === 0
            ? t("backup.summary.emptyTitle")
            : t("backup.summary.title", { count: recordCount })}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {t("backup.summary.message")}
        </Text>
      </View>
      <Button label={t("backup.export.backUp")} onPress={onBackUp} />
      <Text variant="mono" color="textMuted" align="center">
        {lastExportText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: 24 },
  texts: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
