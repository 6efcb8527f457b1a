import type { ReactElement } from "react";
import type { TextInputProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useI18n } from "../i18n";
import { corners, sizes, spacing } from "../styles/tokens";
import { FieldFrame } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useI18n();
  return (
    <FieldFrame
      autoCapitalize="none"
      enterKeyHint="search"
      {...inputProps}
      aria-label={label}
      frameStyle={styles.frame}
      style={styles.input}
      leading={<Icon name="magnifying-glass" size={18} color="textMuted" />}
      trailing={
        inputProps.value !== "" && (
          <IconButton
            icon="x-mark"
            variant="plain"
            label={t("common.clearSearch")}
            onPress={() => inputProps.onChangeText("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    ...corners.pill,
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    paddingLeft: 14,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
