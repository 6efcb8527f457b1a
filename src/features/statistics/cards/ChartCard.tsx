import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { spacing } from "../../../styles/tokens";

interface ChartCardProps {
  title: string;
  /** Follows the title: the unit as text, or a legend. */
  detail?: string | ReactElement;
  children: ReactNode;
}

export function ChartCard({ title, detail, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {typeof detail === "string" ? (
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
