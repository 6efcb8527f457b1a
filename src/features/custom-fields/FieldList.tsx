import type { ReactElement } from "react";

import type { IconName } from "../../components/Icon";
import { IconBadge } from "../../components/IconBadge";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import type { CountedCustomField, CustomFieldType } from "../../domain/customField";
import { useI18n } from "../../i18n";

const TYPE_ICONS: Record<CustomFieldType, IconName> = {
  text: "document-text",
  number: "table-cells",
  bool: "check-circle",
};

interface FieldListProps {
  fields: CountedCustomField[];
  onSelect: (field: CountedCustomField) => void;
}

export function FieldList({ fields, onSelect }: FieldListProps): ReactElement {
  const { t } = useI18n();
  return (
    <ListGroup>
      {fields.map((field) => (
        <ListRow
          key={field.id}
          leading={<IconBadge icon={TYPE_ICONS[field.type]} size={40} />}
          label={field.label}
          description={[
            t(`customFields.types.${field.type}`),
            t("common.recordCount", { count: field.recordCount }),
          ].join(" · ")}
          onPress={() => onSelect(field)}
        />
      ))}
    </ListGroup>
  );
}
