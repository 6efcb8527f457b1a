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
  draft: CustomFieldDefinition;
  isNew: boolean;
  allFields: CustomFieldDefinition[];
  onChange: (draft: CustomFieldDefinition) => void;
  onSaved: () => void;
  onDelete: () => void;
}

export function FieldForm(props: FieldFormProps): ReactElement {
  const { draft, isNew, allFields, onChange, onSaved, onDelete } = props;
  const { label, type } = draft;
  const { t } = useI18n();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = useDiaryMutation(saveCustomField);
  const otherFields = allFields.filter(({ id }) => id !== draft.id);
  const validation = validateName(
    label,
    otherFields.map((other) => ({ name: other.label })),
  );
  const isErrorShown = hasSubmitted || validation.status === "tooLong";

  function submitForm(): void {
    setHasSubmitted(true);
    if (validation.status !== "valid") return;
    mutation.mutate({ id: draft.id, label: validation.name, type }, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        label={t("common.itemName.label")}
        autoFocus={label === ""}
        enterKeyHint="done"
        value={label}
        error={isErrorShown ? getNameError(t, validation) : undefined}
        onChangeText={(text) => onChange({ ...draft, label: text })}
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
            onSelect={(value) => onChange({ ...draft, type: value })}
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
