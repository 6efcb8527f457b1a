import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { openFilteredRecords } from "../../../components/navigation";
import { Text } from "../../../components/Text";
import { DETAIL_KINDS, formatItemName, type ItemLabel } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";

export function TagCard({ items }: { items: ItemLabel[] }): ReactElement | null {
  const { t } = useI18n();
  const usedKinds = DETAIL_KINDS.filter((kind) => items.some((item) => item.kind === kind));
  if (usedKinds.length === 0) return null;

  return (
    <Card style={styles.card}>
      {usedKinds.map((kind) => (
        <View key={kind} style={styles.row}>
          <Text variant="label" color="textMuted" style={styles.kind}>
            {t(`common.listName.${kind}`)}
          </Text>
          <ChipRow style={styles.chips}>
            {items
              .filter((item) => item.kind === kind)
              .map((item) => (
                <Chip
                  key={item.id}
                  variant="filled"
                  label={formatItemName(item)}
                  onPress={() => openFilteredRecords({ itemIds: [item.id] })}
                />
              ))}
          </ChipRow>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { alignItems: "flex-start", columnGap: spacing.sm, flexDirection: "row" },
  kind: { minWidth: 76, paddingVertical: spacing.sm },
  chips: { flex: 1 },
});
