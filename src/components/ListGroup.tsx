import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, spacing } from "../styles/tokens";

/** A card of rows. Every row draws a top separator, and the card clips the first one. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { ...corners.card, backgroundColor: theme.colors.surface, overflow: "hidden" },
  rows: { marginTop: -1, paddingHorizontal: spacing.lg },
}));
