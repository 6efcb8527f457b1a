import type { CustomField, CustomValues } from "../../../domain/customField";
import { DETAIL_KINDS, type ListKind, validateName } from "../../../domain/listItem";
import type { DiaryRecord } from "../../../domain/record";
import { assertRecordValues, RowError } from "../source/rowError";
import { splitNames, unescapeCell } from "./cellEscapes";
import type { MappedColumn } from "./columnMapping";
import type { MissingValueName } from "./csvQuestions";
import type { CsvRow } from "./csvTable";
import { parseFieldNumber, parseRating } from "./numberCells";
import { getCell } from "./rowCells";
import { readRowTiming, type TimingContext } from "./rowTiming";
import { isBlankCell, parseCustomCell, parseProtection } from "./wordCells";

export interface RowContext extends TimingContext {
  customColumns: { column: MappedColumn; field: CustomField }[];
  timeZone: string;
  createUuid: () => string;
  /** Returns the id of the file's item with this valid name. */
  getItemId: (kind: ListKind, name: string) => string;
}

function readItemIds(row: CsvRow, kind: ListKind, context: RowContext): string[] {
  return (context.columns[kind] ?? []).flatMap((column) => {
    const cell = getCell(row, column);
    // The export escapes a name that equals a placeholder, so a bare one means that there is none.
    if (isBlankCell(cell.text)) return [];
    const text = unescapeCell(cell.text);
    return (kind === "place" ? [text] : splitNames(text)).flatMap((typedName) => {
      const validation = validateName(typedName, []);
      if (validation.status === "tooLong") throw new RowError("nameTooLong", cell);
      return validation.status === "valid" ? [context.getItemId(kind, validation.name)] : [];
    });
  });
}

function readCustomValues(row: CsvRow, context: RowContext): CustomValues {
  const values: CustomValues = {};
  for (const { column, field } of context.customColumns) {
    const cell = getCell(row, column);
    const result = parseCustomCell(field.type, unescapeCell(cell.text));
    if (result.status === "valid") values[field.id] = result.value;
    if (result.status === "invalid") {
      throw new RowError(result.error === "tooLong" ? "textTooLong" : result.error, cell);
    }
  }
  return values;
}

/** Converts a row to a valid record, or throws a `RowError` for its first invalid cell. */
export function readRowRecord(
  row: CsvRow,
  context: RowContext,
): { record: DiaryRecord; missingNames: MissingValueName[] } {
  const { columns, answers } = context;
  if (row.fault) throw new RowError(row.fault);

  function readValue<Value>(
    target: "protection" | "rating" | "calories" | "hrAvg" | "hrMax",
    parseText: (text: string) => Value | undefined,
  ): Value | null {
    const cell = getCell(row, columns[target]?.[0]);
    if (isBlankCell(cell.text)) return null;
    const value = parseText(cell.text);
    if (value === undefined) throw new RowError(target, cell);
    return value;
  }

  const { start, durationMin, missingNames } = readRowTiming(row, context);
  const protection = readValue("protection", parseProtection);
  const bodyValues = {
    calories: readValue("calories", (text) => parseFieldNumber("calories", text)),
    hrAvg: readValue("hrAvg", (text) => parseFieldNumber("hrAvg", text)),
    hrMax: readValue("hrMax", (text) => parseFieldNumber("hrMax", text)),
  };
  const notes = (columns.notes ?? []).map((column) => unescapeCell(getCell(row, column).text));
  const createdAt = context.now.toISOString();
  const record: DiaryRecord = {
    id: context.createUuid(),
    startAt: start.toISOString(),
    timeZone: context.timeZone,
    durationMin,
    locationId: readItemIds(row, "place", context)[0] ?? null,
    protection: protection ?? answers.protection,
    rating: readValue("rating", parseRating),
    notes: notes.filter(Boolean).join("\n"),
    ...bodyValues,
    healthSource: Object.values(bodyValues).some((value) => value !== null) ? "manual" : null,
    itemIds: (["partner", ...DETAIL_KINDS] as const).flatMap((kind) =>
      readItemIds(row, kind, context),
    ),
    customValues: readCustomValues(row, context),
    createdAt,
    updatedAt: createdAt,
  };
  assertRecordValues(record, (field) => getCell(row, columns[field]?.[0]));
  return { record, missingNames: protection ? missingNames : [...missingNames, "protection"] };
}
