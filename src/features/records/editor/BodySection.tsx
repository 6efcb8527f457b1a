import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FieldError } from "../../../components/FieldError";
import { FieldFrame } from "../../../components/FieldFrame";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { BODY_FIELDS } from "../../../domain/record";
import { useI18n } from "../../../i18n";
import { getNumberError } from "../../../i18n/numberError";
import { fonts, spacing, typography } from "../../../styles/tokens";
import { HealthImport } from "../../health";
import type { SectionProps } from "./useRecordForm";

export function BodySection({ draft, errors, updateDraft }: SectionProps): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("editor.body")}>
      <View style={styles.fields}>
        {BODY_FIELDS.map((field) => (
          <FieldFrame
            key={field}
            aria-label={t(`record.${field}`)}
            inputMode="numeric"
            placeholder="–"
            value={draft[field]}
            onChangeText={(text) =>
              updateDraft((current) => ({ ...current, [field]: text, healthSource: "manual" }))
            }
            hasError={errors[field] !== undefined}
            frameStyle={styles.frame}
            style={styles.input}
            leading={
              <Text aria-hidden variant="caption" color="textMuted">
                {t(`record.${field}`)}
              </Text>
            }
          />
        ))}
      </View>
      {BODY_FIELDS.map((field) => (
        <FieldError key={field} message={getNumberError(t, field, errors)} />
      ))}
      <HealthImport draft={draft} updateDraft={updateDraft} />
    </Section>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  frame: {
    flexBasis: 84 * runtime.fontScale,
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: "space-between",
    padding: spacing.md,
  },
  input: { fontFamily: fonts.medium, fontSize: typography.title.fontSize },
}));
