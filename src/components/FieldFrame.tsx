import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { Pressable, type StyleProp, type TextInput, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners } from "../styles/tokens";
import { PrivateTextInput, type PrivateTextInputProps } from "./PrivateTextInput";

interface FieldFrameProps extends Omit<PrivateTextInputProps, "ref"> {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** An outlined input. The whole outline is the touch target, and it shows focus and errors. */
export function FieldFrame({
  leading,
  trailing,
  hasError = false,
  frameStyle,
  ...inputProps
}: FieldFrameProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.frame, frameStyle, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {leading}
      <PrivateTextInput
        {...inputProps}
        ref={inputRef}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    ...corners.field,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderWidth: 1,
  },
  focused: { borderColor: theme.colors.textMuted },
  invalid: { borderColor: theme.colors.danger },
}));
