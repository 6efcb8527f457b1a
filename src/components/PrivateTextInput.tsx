import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useIsConcealed } from "../hooks/useIsConcealed";
import { fonts, typography } from "../styles/tokens";

export interface PrivateTextInputProps extends TextInputProps {
  "aria-label": string;
  ref?: Ref<TextInput>;
}

/** A bare input with correction, spell checking and autofill off, so keyboards learn less. */
export function PrivateTextInput({ style, ...props }: PrivateTextInputProps): ReactElement {
  const { theme } = useUnistyles();
  const isConcealed = useIsConcealed();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      spellCheck={false}
      keyboardAppearance={theme.colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={theme.colors.textMuted}
      selectionColor={theme.colors.accent}
      {...props}
      {...(isConcealed && { autoFocus: false, editable: false })}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // No lineHeight: on iOS it shifts a single-line input's text off center.
  input: {
    color: theme.colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    padding: 0,
  },
}));
