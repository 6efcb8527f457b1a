import { type ReactElement, useState } from "react";

import { Button } from "../../components/Button";
import { WriteError } from "../../components/FieldError";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { saveCustomField } from "../../db/repositories/customFields";
import { CUSTOM_FIELD_TYPES, type CustomFieldDefinition } from "../../domain/customField";
import { validateName } from "../../domain/listItem";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useI18n } from "../../i18n";
import { getNameError } from "../../i18n/nameError";

interface FieldFormProps {
  field: CustomFieldDefinition;
  isNew: boolean;
  allFields: CustomFieldDefinition[];
  onSaved: () => void;
  onDelete: () => void;
}

export function FieldForm(props: FieldFormProps): ReactElement {
  const { field, isNew, allFields, onSaved, onDelete } = props;
  const { t } = useI18n();
  const [label, setLabel] = useState(field.label);
  const [type, setType] = useState(field.type);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useDiaryMutation(saveCustomField);
  const otherFields = allFields.filter(({ id }) => id !== field.id);
  const validation = validateName(
    label,
    otherFields.map((other) => ({ name: other.label })),
  );
  const isErrorShown = hasSubmitted || validation.status === "tooLong";

  function submitForm(): void {
    setHasSubmitted(true);
    if (validation.status !== "valid") return;
    mutation.mutate({ id: field.id, label: validation.name, type }, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        label={t("common.itemName.label")}
        autoFocus={field.label === ""}
        enterKeyHint="done"
        value={label}
        error={isErrorShown ? getNameError(t, validation) : undefined}
        onChangeText={setLabel}
      />
      {isNew && (
        <Section title={t("customFields.typeLabel")}>
          <SegmentedControl
            label={t("customFields.typeLabel")}
            segments={CUSTOM_FIELD_TYPES.map((value) => ({
              value,
              label: t(`customFields.types.${value}`),
            }))}
            selectedValue={type}
            onSelect={setType}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t("customFields.typeHint")}
          </Text>
        </Section>
      )}
      <WriteError error={mutation.error} />
      <Button label={t("common.save")} onPress={submitForm} />
      {!isNew && (
        <Button variant="dangerText" label={t("customFields.delete")} onPress={onDelete} />
      )}
    </>
  );
}
