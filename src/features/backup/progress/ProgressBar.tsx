import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useI18n } from "../../../i18n";
import { corners, spacing } from "../../../styles/tokens";

export interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  completedFraction: number;
}

export function ProgressBar({ label, completedFraction }: ProgressBarProps): ReactElement {
  const { formatPercent } = useI18n();
  const percentage = Math.round(completedFraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="mono" color="textMuted">
          {formatPercent(completedFraction)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={styles.fill(percentage)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignSelf: "stretch", gap: spacing.sm },
  texts: {
    alignItems: "baseline",
    flexDirection: "row",
    gap: spacing.md,
    justifyContent: "space-between",
  },
  track: { ...corners.pill, backgroundColor: theme.colors.border, height: 6, overflow: "hidden" },
  fill: (percentage: number) => ({
    ...corners.pill,
    backgroundColor: theme.colors.accent,
    height: 6,
    width: `${percentage}%`,
  }),
}));
