import type { ValueLocation } from "../source/rowError";
import type { ColumnTarget, MappedColumn } from "./columnMapping";
import type { CsvRow } from "./csvTable";

export type ColumnsByTarget = Partial<Record<ColumnTarget, MappedColumn[]>>;

export function groupColumns(mapping: MappedColumn[]): ColumnsByTarget {
  const columns: ColumnsByTarget = {};
  for (const column of mapping) (columns[column.target] ??= []).push(column);
  return columns;
}

/** Returns the trimmed cell of `column`. Its text is "" when the column or the cell is absent. */
export function getCell(row: CsvRow, column: MappedColumn | undefined): ValueLocation {
  return { field: column?.title ?? "", text: (column && row.cells[column.index]?.trim()) ?? "" };
}
