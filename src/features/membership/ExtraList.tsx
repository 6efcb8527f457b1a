import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FeatureRow } from "../../components/FeatureRow";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";

const EXTRAS = [
  { name: "statistics", icon: "chart-pie" },
  { name: "themes", icon: "swatch" },
  { name: "health", icon: "heart" },
  { name: "customFields", icon: "squares-plus" },
] as const;

/** The four features that membership unlocks. */
export function ExtraList(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.list}>
      {EXTRAS.map(({ name, icon }) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`membership.extras.${name}.title`)}
          description={t(`membership.extras.${name}.description`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
