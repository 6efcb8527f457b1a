import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "../styles/themes";
import { type TextVariant, typography } from "../styles/tokens";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "auto" | "center" | "right";
}

/** Text that is already large grows less, so that a long word still fits on one line. */
function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= 30 ? 1.3 : 2;
}

export function Text({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...(props.role === "heading" && { "aria-level": variant === "overline" ? 2 : 1 })}
      {...props}
      style={[styles.text(variant, color, align), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorRole, textAlign: TextProps["align"]) => ({
    ...typography[variant],
    color: theme.colors[color],
    flexShrink: 1,
    minWidth: 0,
    textAlign,
  }),
}));
