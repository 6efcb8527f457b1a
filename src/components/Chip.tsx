import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, sizes, spacing } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  role?: "button" | "checkbox" | "radio";
  variant?: "outlined" | "dashed" | "filled";
  isSelected?: boolean;
  /** Shares the row's spare width instead of keeping wide padding, so a fixed set fits one line. */
  isFlexible?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = "button",
  variant = "outlined",
  isSelected = false,
  isFlexible = false,
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactElement {
  const unselectedColor = variant === "filled" ? "textPrimary" : "textSecondary";
  const color = isSelected ? "accent" : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={onPress}
      style={[
        styles.chip,
        styles[variant],
        isSelected && styles.selected,
        isFlexible && styles.flexible,
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <Text variant={isSelected ? "labelStrong" : "label"} color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** A wrapping row of chips. */
export function ChipRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    ...corners.pill,
    alignItems: "center",
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  outlined: { backgroundColor: theme.colors.surface, borderColor: theme.colors.border },
  dashed: { borderColor: theme.colors.textDisabled, borderStyle: "dashed" },
  filled: { backgroundColor: theme.colors.surfaceMuted, borderColor: theme.colors.surfaceMuted },
  selected: { backgroundColor: theme.colors.accentSubtle, borderColor: theme.colors.accent },
  flexible: { flexGrow: 1, minWidth: 0, paddingHorizontal: spacing.sm },
  row: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", gap: spacing.sm },
}));
