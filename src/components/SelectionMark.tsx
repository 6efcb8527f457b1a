import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "./Icon";

interface SelectionMarkProps {
  isChecked: boolean;
  shape?: "circle" | "square";
}

/** Decorative: the control around it carries the checked state. */
export function SelectionMark({ isChecked, shape = "circle" }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, shape === "square" && styles.square, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: {
    alignItems: "center",
    borderColor: theme.colors.textMuted,
    borderRadius: 12,
    borderWidth: 1,
    height: 24,
    justifyContent: "center",
    width: 24,
  },
  square: { borderCurve: "continuous", borderRadius: 8 },
  checked: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
}));
