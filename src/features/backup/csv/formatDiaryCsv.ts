import { formatISO } from "date-fns/formatISO";
import { BYTE_ORDER_MARK, unparse } from "papaparse";

import type { Diary } from "../../../domain/diary";
import type { ListItem, ListKind } from "../../../domain/listItem";
import { type DiaryRecord, getAllItemIds } from "../../../domain/record";
import { type ProgressListener, visitInBatches } from "../progress/progress";
import { formatFieldTitle, joinNames, NEEDS_ESCAPE_PATTERN } from "./cellEscapes";

type Cell = string | number | null;

function getBuiltInCells(record: DiaryRecord, items: ListItem[]): Cell[] {
  const getNames = (kind: ListKind): string[] =>
    items.filter((item) => item.kind === kind).map((item) => item.name);
  return [
    formatISO(new Date(record.startAt)),
    record.durationMin,
    joinNames(getNames("partner")),
    getNames("place")[0] ?? null,
    record.protection,
    record.rating,
    joinNames(getNames("clothing")),
    joinNames(getNames("prop")),
    joinNames(getNames("pose")),
    record.notes,
    record.calories,
    record.hrAvg,
    record.hrMax,
  ];
}

const BUILT_IN_TITLES = [
  "start",
  "duration_min",
  "partners",
  "place",
  "protection",
  "rating",
  "clothing",
  "props",
  "poses",
  "notes",
  "calories",
  "hr_avg",
  "hr_max",
];

function formatRow(cells: Cell[]): string {
  // Spreadsheets may also split at semicolons and tabs, so cells with those are quoted too.
  const needsQuotes = (cell: Cell): boolean => /[;\t]/.test(String(cell));
  return `${unparse([cells], { escapeFormulae: NEEDS_ESCAPE_PATTERN, quotes: needsQuotes })}\r\n`;
}

/** Formats the CSV export. Starts are in the device's time zone, with their offset. */
export async function formatDiaryCsv(diary: Diary, onProgress: ProgressListener): Promise<string> {
  const itemsById = new Map(diary.items.map((item) => [item.id, item]));
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  const lines = [
    BYTE_ORDER_MARK,
    formatRow([...BUILT_IN_TITLES, ...diary.fields.map(formatFieldTitle)]),
  ];
  await visitInBatches(diary.records, onProgress, (record) => {
    const items = getAllItemIds(record)
      .flatMap((itemId) => itemsById.get(itemId) ?? [])
      .sort((first, second) => first.sortOrder - second.sortOrder);
    const customCells = diary.fields.map((field) => record.customValues[field.id] ?? null);
    lines.push(formatRow([...getBuiltInCells(record, items), ...customCells]));
  });
  return lines.join("");
}
