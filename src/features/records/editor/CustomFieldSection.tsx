import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { Section } from "../../../components/Section";
import { TextField } from "../../../components/TextField";
import {
  type CustomField,
  type CustomValueError,
  formatCustomValue,
  MAX_CUSTOM_TEXT_LENGTH,
} from "../../../domain/customField";
import { useMembershipAccess } from "../../../hooks/useMembershipAccess";
import { useI18n } from "../../../i18n";
import type { EditorSetup } from "./editorSetup";
import { FieldHeading } from "./FieldHeading";
import type { SectionProps } from "./useRecordForm";

interface CustomInputProps {
  field: CustomField;
  /** Empty while unset. */
  text: string;
  error: CustomValueError | undefined;
  onChange: (text: string) => void;
}

function BoolInput({ field, text, onChange }: CustomInputProps): ReactElement {
  const { t } = useI18n();
  return (
    <FieldHeading label={field.label}>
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
    </FieldHeading>
  );
}

function TypedInput({ field, text, error, onChange }: CustomInputProps): ReactElement {
  const { t, decimalSeparator } = useI18n();
  const isNumber = field.type === "number";
  const message = isNumber
    ? t("editor.errors.notNumber", {
        example: formatCustomValue("number", "2.5", decimalSeparator),
      })
    : t("editor.errors.textTooLong", { max: MAX_CUSTOM_TEXT_LENGTH });
  return (
    <TextField
      label={field.label}
      placeholder={t("editor.notSet")}
      inputMode={isNumber ? "decimal" : "text"}
      value={text}
      error={error && message}
      onChangeText={onChange}
    />
  );
}

interface CustomFieldSectionProps extends SectionProps {
  fields: CustomField[];
  setup: EditorSetup;
}

/** A member gets every field. Anyone else gets the fields in which this record has a value. */
export function CustomFieldSection(props: CustomFieldSectionProps): ReactElement | null {
  const { draft, errors, updateDraft, fields, setup } = props;
  const { t } = useI18n();
  const isMember = useMembershipAccess();
  const knownValues = { ...setup.storedRecord?.customValues, ...draft.customValues };
  const shownFields = fields.filter(({ id }) => isMember || id in knownValues);
  if (shownFields.length === 0) return null;

  return (
    <Section title={t("editor.customFields")}>
      <Card>
        {shownFields.map((field) => {
          const Input = field.type === "bool" ? BoolInput : TypedInput;
          return (
            <Input
              key={field.id}
              field={field}
              text={draft.customValues[field.id] ?? ""}
              error={errors.customValues?.[field.id]}
              onChange={(text) =>
                updateDraft((current) => ({
                  ...current,
                  customValues: { ...current.customValues, [field.id]: text },
                }))
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
