import type { ReactElement } from "react";

import { RecordCard } from "../../../components/RecordCard";
import { Section } from "../../../components/Section";
import { getAllItemIds } from "../../../domain/record";
import { useI18n } from "../../../i18n";
import type { ImportPreview } from "./importPreview";

/** Shows the first new record, without any value that an open question may still change. */
export function FirstRecord({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { t, formatDate } = useI18n();
  const { additions, storedItems } = preview.plan;
  const [record] = additions.records;
  const openNames = preview.openQuestions.map(({ name }) => name);
  const isCardProvisional = openNames.some((name) => name !== "dateOrder" && name !== "protection");
  if (!record || isCardProvisional) return null;

  const itemIds = getAllItemIds(record);
  const items = [...storedItems, ...additions.items].filter((item) => itemIds.includes(item.id));
  const date = formatDate(new Date(record.startAt), "dayMonthYearShort");
  return (
    <Section
      title={t("backup.preview.firstRecord")}
      detail={openNames.includes("dateOrder") ? undefined : date}
    >
      <RecordCard record={{ ...record, items }} />
    </Section>
  );
}
