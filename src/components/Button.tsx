import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "../styles/themes";
import { corners, sizes, spacing } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Appearance {
  content: ColorRole;
  fill?: ColorRole;
  border?: ColorRole;
}

const APPEARANCES = {
  primary: { content: "onPrimary", fill: "primary" },
  secondary: { content: "textPrimary", fill: "surface", border: "border" },
  danger: { content: "onPrimary", fill: "danger" },
  text: { content: "textSecondary" },
  accentText: { content: "accent" },
  dangerText: { content: "danger" },
} satisfies Record<string, Appearance>;

export type ButtonVariant = keyof typeof APPEARANCES;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

function getAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  const appearance: Appearance = APPEARANCES[variant];
  if (!isDisabled) return appearance;
  return appearance.fill ? { content: "textMuted", fill: "border" } : { content: "textDisabled" };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { content, fill, border } = getAppearance(variant, isDisabled);
  const isSmall = size === "small";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.button(isSmall, fill, border)}
    >
      {isBusy && <Spinner color={content} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <Text variant={isSmall ? "labelStrong" : "bodyStrong"} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isSmall: boolean, fill?: ColorRole, border?: ColorRole) => ({
    ...corners.pill,
    alignItems: "center",
    backgroundColor: fill ? theme.colors[fill] : "transparent",
    borderColor: border ? theme.colors[border] : "transparent",
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: isSmall ? sizes.touchTarget : sizes.button,
    paddingHorizontal: fill ? spacing.xl : spacing.md,
    paddingVertical: spacing.sm,
  }),
}));
