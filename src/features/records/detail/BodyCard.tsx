import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { BODY_FIELDS, type DiaryRecord } from "../../../domain/record";
import { useI18n } from "../../../i18n";
import { Figures } from "./Figures";

export function BodyCard({ record }: { record: DiaryRecord }): ReactElement | null {
  const { t } = useI18n();
  const figures = BODY_FIELDS.flatMap((field) => {
    const value = record[field];
    const unitKey = field === "calories" ? "record.kilocalories" : "record.beatsPerMinute";
    return value === null ? [] : { label: t(`record.${field}`), value: t(unitKey, { value }) };
  });
  if (figures.length === 0) return null;

  return (
    <Card>
      <Figures figures={figures} />
      {record.healthSource === "health" && (
        <Text variant="caption" color="textMuted">
          {t("record.importedFromHealth")}
        </Text>
      )}
    </Card>
  );
}
