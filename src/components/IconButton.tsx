import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { corners, sizes } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "outlined" | "plain";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === "outlined" && styles.outlined]}
    >
      <Icon name={icon} color={isDisabled ? "textDisabled" : "textPrimary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    ...corners.pill,
    alignItems: "center",
    height: sizes.touchTarget,
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  outlined: {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderWidth: 1,
  },
}));
