import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "../styles/tokens";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A centered message that fills the remaining height. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="label" color="textMuted" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: "center",
    padding: spacing.md,
  },
  illustration: { marginBottom: spacing.sm },
  actions: { alignItems: "center", gap: spacing.xs, marginTop: spacing.md, maxWidth: "100%" },
});
