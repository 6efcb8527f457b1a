import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import type { ImportSource } from "../source/importSource";
import type { UnreadableRow } from "../source/rowError";
import { getRowErrorMessage } from "./rowErrorMessage";
import { shortenText } from "./shortenText";

interface UnreadableRowEntryProps {
  row: UnreadableRow;
  format: ImportSource["format"];
}

export function UnreadableRowEntry({ row, format }: UnreadableRowEntryProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const field = shortenText(row.location?.field ?? "");
  const value = shortenText(row.location?.text ?? "");
  const locationText =
    field && value ? t("backup.rowErrors.value", { field, value }) : field || value;
  const titleKey = format === "csv" ? "backup.rowErrors.row" : "backup.rowErrors.record";
  return (
    <View accessible style={styles.entry}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{t(titleKey, { number: String(row.rowNumber) })}</Text>
        <Text variant="mono" color="textMuted">
          {locationText}
        </Text>
      </View>
      <Text variant="label" color="textSecondary">
        {getRowErrorMessage(i18n, row.reason)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: {
    borderTopColor: theme.colors.surfaceMuted,
    borderTopWidth: 1,
    gap: 2,
    paddingVertical: spacing.md,
  },
  heading: {
    alignItems: "baseline",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
}));
