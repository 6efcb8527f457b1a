import type { ReactElement } from "react";
import { type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "../styles/tokens";
import { FieldError } from "./FieldError";
import { FieldFrame } from "./FieldFrame";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <FieldFrame
        {...inputProps}
        aria-label={label}
        hasError={error !== undefined}
        frameStyle={styles.frame}
        leading={
          <Text aria-hidden variant="caption" color="textMuted">
            {label}
          </Text>
        }
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { gap: spacing.xs, minHeight: 60, paddingHorizontal: 14, paddingVertical: 10 },
});
