import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, spacing } from "../styles/tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    ...corners.card,
    backgroundColor: theme.colors.surface,
    gap: spacing.md,
    padding: spacing.lg,
  },
  divider: { backgroundColor: theme.colors.surfaceMuted, height: 1 },
}));
