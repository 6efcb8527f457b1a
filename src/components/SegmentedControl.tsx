import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, sizes, spacing } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `tab` switches the content below the control; `radio` sets a value. */
  role?: "radio" | "tab";
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  selectedValue,
  onSelect,
  role = "radio",
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? "onPrimary" : "textSecondary";
        return (
          <Touchable
            key={segment.value}
            role={role}
            aria-label={segment.accessibilityLabel ?? segment.label}
            {...(role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="labelStrong" color={color}>
              {segment.label}
            </Text>
            {segment.icon && <Icon name={segment.icon} size={13} color={color} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Segments wrap rather than scroll, so the selected one is never out of view.
  track: {
    ...corners.card,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
  },
  segment: {
    ...corners.pill,
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: "center",
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 6,
  },
  selected: { backgroundColor: theme.colors.primary },
}));
