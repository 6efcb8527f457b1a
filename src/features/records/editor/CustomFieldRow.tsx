import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipRow } from "../../../components/Chip";
import { FieldError } from "../../../components/FieldError";
import { PrivateTextInput } from "../../../components/PrivateTextInput";
import { Text } from "../../../components/Text";
import {
  type CustomField,
  type CustomValueError,
  formatCustomValue,
  MAX_CUSTOM_TEXT_LENGTH,
  toggleSign,
} from "../../../domain/customField";
import { useI18n } from "../../../i18n";
import { sizes, spacing } from "../../../styles/tokens";

interface CustomInputProps {
  field: CustomField;
  /** Empty while unset. */
  text: string;
  onChange: (text: string) => void;
}

/** Pressing the selected answer unsets it. */
function BoolInput({ field, text, onChange }: CustomInputProps): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.line}>
      <View style={styles.boolLabel}>
        <Text>{field.label}</Text>
        {text === "" && (
          <Text variant="caption" color="textMuted">
            {t("editor.notSet")}
          </Text>
        )}
      </View>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {["true", "false"].map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(value === "true" ? "common.yes" : "common.no")}
            isSelected={value === text}
            onPress={() => onChange(value === text ? "" : value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** A number has a sign button, because the decimal keypad of iOS has no minus key. */
function TypedInput({ field, text, onChange }: CustomInputProps): ReactElement {
  const { t } = useI18n();
  const isNumber = field.type === "number";
  return (
    <View style={styles.line}>
      <Text>{field.label}</Text>
      <PrivateTextInput
        aria-label={field.label}
        placeholder={t("editor.notSet")}
        inputMode={isNumber ? "decimal" : "text"}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {isNumber && text !== "" && (
        <Chip
          label="+/−"
          accessibilityLabel={t("customFields.changeSign", { name: field.label })}
          onPress={() => onChange(toggleSign(text))}
        />
      )}
    </View>
  );
}

interface CustomFieldRowProps extends CustomInputProps {
  error: CustomValueError | undefined;
}

export function CustomFieldRow({ error, ...inputProps }: CustomFieldRowProps): ReactElement {
  const { t, decimalSeparator } = useI18n();
  const { type } = inputProps.field;
  const example = formatCustomValue("number", "2.5", decimalSeparator);
  return (
    <View style={styles.row}>
      {type === "bool" ? <BoolInput {...inputProps} /> : <TypedInput {...inputProps} />}
      {error === "notNumber" && <FieldError message={t("editor.errors.notNumber", { example })} />}
      {error === "tooLong" && (
        <FieldError message={t("editor.errors.textTooLong", { max: MAX_CUSTOM_TEXT_LENGTH })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    borderTopColor: theme.colors.surfaceMuted,
    borderTopWidth: 1,
    paddingVertical: spacing.sm,
  },
  line: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  boolLabel: { flex: 1 },
  input: { alignSelf: "stretch", flex: 1, minWidth: "28%", textAlign: "right" },
}));
