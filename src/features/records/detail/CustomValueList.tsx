import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import {
  type CustomField,
  type CustomValues,
  formatCustomValue,
} from "../../../domain/customField";
import { useI18n } from "../../../i18n";
import { Figures } from "./Figures";

interface CustomValueListProps {
  fields: CustomField[];
  values: CustomValues;
}

/** Lists the fields that have a value. An unset field is left out, unlike "No" and 0. */
export function CustomValueList({ fields, values }: CustomValueListProps): ReactElement | null {
  const { t, decimalSeparator } = useI18n();
  const figures = fields.flatMap(({ id, label, type }) => {
    const value = values[id];
    if (value === undefined) return [];
    if (type === "bool") return { label, value: t(value === "true" ? "common.yes" : "common.no") };
    return { label, value: formatCustomValue(type, value, decimalSeparator) };
  });
  if (figures.length === 0) return null;

  return (
    <Card>
      <Figures figures={figures} />
    </Card>
  );
}
