import { type ReactElement, useState } from "react";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { type Translate, useI18n } from "../../../i18n";
import { assignTarget, type ColumnTarget, type MappedColumn } from "../csv/columnMapping";
import { shortenText } from "./shortenText";
import { TARGET_LABELS } from "./targetLabels";

function getColumnName(t: Translate, { title, index }: MappedColumn): string {
  return shortenText(title) || t("backup.columns.untitled", { number: index + 1 });
}

interface ColumnsRowProps {
  mapping: MappedColumn[];
  onPress: () => void;
}

/** Counts the imported columns, and names those whose values would be left out. */
export function ColumnsRow({ mapping, onPress }: ColumnsRowProps): ReactElement {
  const { t } = useI18n();
  const ignoredColumns = mapping.filter(({ target }) => target === "ignored");
  const names = ignoredColumns
    .filter(({ example }) => example !== "")
    .map((column) => getColumnName(t, column))
    .join(t("common.listSeparator"));
  const total = mapping.length;
  return (
    <ListRow
      label={t("backup.columns.title")}
      description={names ? t("backup.columns.ignoredNames", { names }) : undefined}
      value={t("backup.columns.usedCount", { used: total - ignoredColumns.length, total })}
      onPress={onPress}
    />
  );
}

interface ColumnsSheetProps {
  isOpen: boolean;
  mapping: MappedColumn[];
  onChange: (mapping: MappedColumn[]) => void;
  onClose: () => void;
}

/** Lists the columns, or the targets of the one that is being changed. */
export function ColumnsSheet({
  isOpen,
  mapping,
  onChange,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const { t } = useI18n();
  const [editedColumn, setEditedColumn] = useState<MappedColumn | null>(null);
  const targets = Object.keys(TARGET_LABELS) as ColumnTarget[];

  return (
    <>
      <Sheet
        isOpen={isOpen && editedColumn === null}
        title={t("backup.columns.title")}
        closeControl="done"
        onClose={onClose}
      >
        <Text variant="label" color="textMuted">
          {t("backup.columns.hint")}
        </Text>
        <ListGroup>
          {mapping.map((column) => (
            <ListRow
              key={column.index}
              label={getColumnName(t, column)}
              description={shortenText(column.example) || undefined}
              value={t(TARGET_LABELS[column.target])}
              onPress={() => setEditedColumn(column)}
            />
          ))}
        </ListGroup>
      </Sheet>
      <OptionSheet
        isOpen={editedColumn !== null}
        title={t("backup.columns.choose", {
          name: editedColumn ? getColumnName(t, editedColumn) : "",
        })}
        options={targets.map((value) => ({ value, label: t(TARGET_LABELS[value]) }))}
        selectedValue={editedColumn?.target}
        onSelect={(target) =>
          editedColumn && onChange(assignTarget(mapping, editedColumn.index, target))
        }
        onClose={() => setEditedColumn(null)}
      />
    </>
  );
}
