import type { ReactElement } from "react";

import { ListGroup } from "../../../components/ListGroup";
import { Section } from "../../../components/Section";
import type { CustomField } from "../../../domain/customField";
import { useMembershipAccess } from "../../../hooks/useMembershipAccess";
import { useI18n } from "../../../i18n";
import { CustomFieldRow } from "./CustomFieldRow";
import type { EditorSetup } from "./editorSetup";
import type { SectionProps } from "./useRecordForm";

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
      <ListGroup>
        {shownFields.map((field) => (
          <CustomFieldRow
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
        ))}
      </ListGroup>
    </Section>
  );
}
