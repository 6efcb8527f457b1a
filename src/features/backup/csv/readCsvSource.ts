import type { CustomField } from "../../../domain/customField";
import { getDefaultItemColor, type ListItem, type ListKind } from "../../../domain/listItem";
import type { DiaryRecord } from "../../../domain/record";
import { isWithinLimits } from "../../../domain/recordValidation";
import { getNameKey } from "../../../domain/text";
import { type ProgressListener, scaleProgress, visitInBatches } from "../progress/progress";
import type { ImportSource } from "../source/importSource";
import { RowError, toUnreadableRow, type UnreadableRow } from "../source/rowError";
import { getColumnField, type MappedColumn } from "./columnMapping";
import {
  createFormatDetector,
  type CsvAnswers,
  type CsvQuestion,
  MISSING_VALUE_NAMES,
  type MissingValueName,
} from "./csvQuestions";
import type { CsvRow } from "./csvTable";
import { DATE_ORDERS, parseDay, splitDateAndTime } from "./dateCells";
import { DURATION_FORMATS, getDurationUnitMin, parseDuration } from "./durationCells";
import { type ColumnsByTarget, getCell, groupColumns } from "./rowCells";
import { readRowRecord, type RowContext } from "./rowRecord";

export interface CsvOptions {
  mapping: MappedColumn[];
  answers: CsvAnswers;
}

export interface CsvEnvironment {
  storedFields: CustomField[];
  now: Date;
  timeZone: string;
  createUuid: () => string;
}

/** They let the preview count records while a question is open, and are never imported. */
const PROVISIONAL_ANSWERS = { time: "00:00:00", durationMin: 1, protection: "none" } as const;

async function detectFormats(
  rows: CsvRow[],
  columns: ColumnsByTarget,
  durationUnitMin: number,
  onProgress: ProgressListener,
): Promise<{
  formats: Required<Pick<CsvAnswers, "dateOrder" | "durationFormat">>;
  questions: CsvQuestion[];
}> {
  const dateDetector = createFormatDetector(DATE_ORDERS, parseDay);
  const durationDetector = createFormatDetector(DURATION_FORMATS, (cell, format) => {
    const durationMin = parseDuration(cell, durationUnitMin, format);
    return isWithinLimits("durationMin", durationMin) ? durationMin : null;
  });
  await visitInBatches(rows, onProgress, (row) => {
    if (row.fault) return;
    dateDetector.addCell(splitDateAndTime(getCell(row, columns.date?.[0]).text).dateText.trim());
    durationDetector.addCell(getCell(row, columns.durationMin?.[0]).text);
  });

  const date = dateDetector.getResult();
  const duration = durationDetector.getResult();
  const questions: CsvQuestion[] = [];
  if (date.ambiguity) questions.push({ name: "dateOrder", ...date.ambiguity });
  if (duration.ambiguity) questions.push({ name: "durationFormat", ...duration.ambiguity });
  return { formats: { dateOrder: date.format, durationFormat: duration.format }, questions };
}

/** Returns the values that `row` lacks, or none when it is invalid without the user's answers. */
function listMissingNames(row: CsvRow, context: RowContext): MissingValueName[] {
  try {
    const answers = { ...context.answers, ...PROVISIONAL_ANSWERS };
    return readRowRecord(row, { ...context, answers }).missingNames;
  } catch (error) {
    if (error instanceof RowError) return [];
    throw error;
  }
}

/** Converts rows to records. The result may be imported only when every question has an answer. */
export async function readCsvSource(
  rows: CsvRow[],
  { mapping, answers }: CsvOptions,
  { storedFields, ...environment }: CsvEnvironment,
  onProgress: ProgressListener,
): Promise<{ source: ImportSource; questions: CsvQuestion[] }> {
  const columns = groupColumns(mapping);
  const durationUnitMin = getDurationUnitMin(columns.durationMin?.[0]?.title ?? "");
  const { formats, questions } = await detectFormats(
    rows,
    columns,
    durationUnitMin,
    scaleProgress(onProgress, 0, 0.2),
  );

  const itemsByKey = new Map<string, ListItem>();
  function getItemId(kind: ListKind, name: string): string {
    const key = `${kind}:${getNameKey(name)}`;
    const item = itemsByKey.get(key) ?? {
      id: environment.createUuid(),
      kind,
      name,
      color: getDefaultItemColor(0),
      emoji: null,
      archived: false,
      sortOrder: 0,
    };
    itemsByKey.set(key, item);
    return item.id;
  }

  const context: RowContext = {
    ...environment,
    columns,
    durationUnitMin,
    getItemId,
    answers: {
      dateOrder: answers.dateOrder ?? formats.dateOrder,
      durationFormat: answers.durationFormat ?? formats.durationFormat,
      time: answers.time ?? PROVISIONAL_ANSWERS.time,
      durationMin: answers.durationMin ?? PROVISIONAL_ANSWERS.durationMin,
      protection: answers.protection ?? PROVISIONAL_ANSWERS.protection,
    },
    customColumns: (columns.custom ?? []).map((column, sortOrder) => ({
      column,
      field: { ...getColumnField(column, storedFields), id: environment.createUuid(), sortOrder },
    })),
  };

  const records: DiaryRecord[] = [];
  const unreadableRows: UnreadableRow[] = [];
  const missingCounts = { time: 0, durationMin: 0, protection: 0 };
  await visitInBatches(rows, scaleProgress(onProgress, 0.2, 1), (row) => {
    try {
      const { record, missingNames } = readRowRecord(row, context);
      records.push(record);
      for (const name of missingNames) missingCounts[name] += 1;
    } catch (error) {
      unreadableRows.push(toUnreadableRow(error, row.rowNumber));
      // An answer that invalidates the row must stay open to correction.
      for (const name of listMissingNames(row, context)) missingCounts[name] += 1;
    }
  });
  for (const name of MISSING_VALUE_NAMES) {
    if (missingCounts[name] > 0) questions.push({ name, rowCount: missingCounts[name] });
  }

  const items = [...itemsByKey.values()];
  const fields = context.customColumns.map(({ field }) => field);
  return { source: { format: "csv", items, fields, records, unreadableRows }, questions };
}
