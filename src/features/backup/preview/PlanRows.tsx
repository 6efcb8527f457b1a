import type { ReactElement } from "react";

import { ColorDot } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";
import type { CustomField } from "../../../domain/customField";
import { formatItemName, type ListItem } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";
import { DetailRow } from "./DetailRow";
import type { ImportPreview } from "./importPreview";
import { UnreadableRowEntry } from "./UnreadableRowEntry";

function NewEntryRow({ entry }: { entry: ListItem | CustomField }): ReactElement {
  const { t } = useI18n();
  return "kind" in entry ? (
    <ListRow
      label={formatItemName(entry)}
      value={t(`common.listName.${entry.kind}`)}
      leading={<ColorDot color={entry.color} />}
    />
  ) : (
    <ListRow label={entry.label} value={t("backup.preview.customField")} />
  );
}

/** The rows of a `ListGroup` that say what an import skips, creates and leaves out. */
export function PlanRows({ preview }: { preview: ImportPreview }): ReactElement {
  const { t, formatNumber } = useI18n();
  const { additions, presentCount, differingCount } = preview.plan;
  return (
    <>
      <ListRow
        label={t("backup.preview.present")}
        description={
          differingCount > 0 ? t("backup.preview.differing", { count: differingCount }) : undefined
        }
        value={formatNumber(presentCount)}
      />
      <DetailRow
        label={t("backup.preview.newEntries")}
        entries={[...additions.items, ...additions.fields]}
        renderEntry={(entry) => <NewEntryRow entry={entry} />}
      />
      <DetailRow
        isDanger
        label={t("backup.preview.unreadable")}
        hint={t("backup.preview.unreadableHint")}
        entries={preview.source.unreadableRows}
        renderEntry={(row) => <UnreadableRowEntry row={row} format={preview.source.format} />}
      />
    </>
  );
}
