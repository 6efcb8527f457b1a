import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { spacing } from "../../../styles/tokens";

interface FieldHeadingProps {
  label: string;
  icon?: IconName;
  children: ReactNode;
}

/** A label with its controls at the end of the line, or below it when they do not fit. */
export function FieldHeading({ label, icon, children }: FieldHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Text>{label}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    justifyContent: "space-between",
  },
  label: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: 10 },
});
