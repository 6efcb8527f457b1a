import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FeatureRow } from "../../../components/FeatureRow";
import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { ImportFrame } from "./ImportFrame";
import { StepHeading } from "./StepHeading";

const FILE_KINDS = [
  { name: "backup", icon: "lock-closed" },
  { name: "json", icon: "document-text" },
  { name: "csv", icon: "table-cells" },
] as const;

export function StartStep({ onPick }: { onPick: () => void }): ReactElement {
  const { t } = useI18n();
  const footer = (
    <>
      <Button label={t("backup.import.choose")} onPress={onPick} />
      <Text variant="caption" color="textMuted" align="center">
        {t("backup.import.onlyAdds")}
      </Text>
    </>
  );
  return (
    <ImportFrame footer={footer}>
      <StepHeading title={t("backup.import.heading")} message={t("backup.import.message")} />
      <Card style={styles.card}>
        {FILE_KINDS.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`backup.import.${name}Title`)}
            description={t(`backup.import.${name}Description`)}
          />
        ))}
      </Card>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingVertical: spacing.xl },
});
