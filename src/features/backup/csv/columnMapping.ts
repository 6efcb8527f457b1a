import type { CustomField } from "../../../domain/customField";
import { MAX_NAME_LENGTH } from "../../../domain/listItem";
import { getNameKey, normalizeName } from "../../../domain/text";
import { parseFieldTitle } from "./cellEscapes";
import { type BuiltInTarget, recognizeTitle } from "./columnTitles";
import type { CsvColumn } from "./csvTable";
import { isDateCell } from "./dateCells";

export type ColumnTarget = BuiltInTarget | "custom" | "ignored";

export interface MappedColumn extends CsvColumn {
  target: ColumnTarget;
}

/** The targets that can take several columns, such as "Partner 1" and "Partner 2". */
const REPEATABLE_TARGETS = new Set<ColumnTarget>([
  "partner",
  "clothing",
  "prop",
  "pose",
  "notes",
  "custom",
  "ignored",
]);

function findFieldByTitle(title: string, fields: CustomField[]): CustomField | undefined {
  return fields.find((field) => getNameKey(field.label) === getNameKey(title));
}

function suggestTarget(title: string, storedFields: CustomField[]): ColumnTarget {
  if (parseFieldTitle(title)) return "custom";
  return recognizeTitle(title) ?? (findFieldByTitle(title, storedFields) ? "custom" : "ignored");
}

/** "Day" may hold weekdays and "Start" may hold dates, so the values decide before the titles. */
function findDateColumn(mapping: MappedColumn[]): MappedColumn | undefined {
  const datedColumns = mapping.filter(({ example }) => isDateCell(example));
  const findColumn = (columns: MappedColumn[], target: ColumnTarget): MappedColumn | undefined =>
    columns.find((column) => column.target === target);
  return (
    findColumn(datedColumns, "date") ??
    findColumn(datedColumns, "time") ??
    findColumn(mapping, "date") ??
    findColumn(datedColumns, "ignored") ??
    findColumn(mapping, "time")
  );
}

/** Maps each column by its title. Of several columns for one value, the first is used. */
export function suggestMapping(columns: CsvColumn[], storedFields: CustomField[]): MappedColumn[] {
  const titleMapping = columns.map((column) => ({
    ...column,
    target: suggestTarget(column.title, storedFields),
  }));
  const dateColumn = findDateColumn(titleMapping);
  const mapping = dateColumn ? assignTarget(titleMapping, dateColumn.index, "date") : titleMapping;
  return mapping.map((column) => {
    const isFirst = mapping.find(({ target }) => target === column.target) === column;
    // Joining two columns of notes changes the text, so it is left to the user.
    const canRepeat = REPEATABLE_TARGETS.has(column.target) && column.target !== "notes";
    return isFirst || canRepeat ? column : { ...column, target: "ignored" };
  });
}

/** Maps the column at `columnIndex` to `target`, which a column that had it alone gives up. */
export function assignTarget(
  mapping: MappedColumn[],
  columnIndex: number,
  target: ColumnTarget,
): MappedColumn[] {
  return mapping.map((column) => {
    if (column.index === columnIndex) return { ...column, target };
    const isReplaced = column.target === target && !REPEATABLE_TARGETS.has(target);
    return isReplaced ? { ...column, target: "ignored" } : column;
  });
}

/** Returns the custom field that a column holds. Without a known type it holds text. */
export function getColumnField(
  { index, title }: CsvColumn,
  storedFields: CustomField[],
): Pick<CustomField, "label" | "type"> {
  const { label, type } = parseFieldTitle(title) ??
    findFieldByTitle(title, storedFields) ?? { label: title, type: "text" };
  const shortLabel = Array.from(normalizeName(label)).slice(0, MAX_NAME_LENGTH).join("").trim();
  return { label: shortLabel || `#${index + 1}`, type };
}
