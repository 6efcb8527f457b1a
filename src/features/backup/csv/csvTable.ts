import { type ProgressListener, scaleProgress, visitInBatches } from "../progress/progress";
import { FileError } from "../source/fileError";
import { unescapeCell } from "./cellEscapes";
import { recognizeTitle } from "./columnTitles";
import { parseAllRows, parseFirstRows } from "./csvSyntax";
import { isDateCell } from "./dateCells";

export interface CsvColumn {
  /** The index of its cell in each row. */
  index: number;
  /** "" when the column has no title. */
  title: string;
  /** Its first value, or "" when it has none. */
  example: string;
}

export interface CsvRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
  /** Set when the cells do not line up with the header. */
  fault?: "extraCells" | "incomplete";
}

export interface CsvTable {
  columns: CsvColumn[];
  rows: CsvRow[];
}

export const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;

function countValues(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== "").length;
}

interface Layout {
  delimiter: string;
  /** `null` for a table without a header. */
  headerIndex: number | null;
  titleCount: number;
  valueCount: number;
}

/** The header is the row with the most known titles, or else the row above the widest dated row. */
function findLayout(text: string, delimiter: string): Layout {
  const rows = parseFirstRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).map((cells) =>
    cells.slice(0, MAX_COLUMN_COUNT),
  );
  const hasDate = rows.map((cells) => cells.some(isDateCell));
  const titleCounts = rows.map((cells, index) =>
    hasDate[index] ? 0 : cells.filter((cell) => recognizeTitle(cell.trim())).length,
  );
  const valueCounts = rows.map((cells, index) => (hasDate[index] ? countValues(cells) : 0));
  const titleCount = Math.max(0, ...titleCounts);
  const valueCount = Math.max(0, ...valueCounts);
  if (titleCount > 0) {
    return { delimiter, headerIndex: titleCounts.indexOf(titleCount), titleCount, valueCount };
  }
  const headerIndex = rows
    .slice(0, valueCounts.indexOf(valueCount))
    .findLastIndex((cells, index) => !hasDate[index] && countValues(cells) >= valueCount);
  return { delimiter, headerIndex: headerIndex < 0 ? null : headerIndex, titleCount, valueCount };
}

function chooseLayout(text: string): Layout {
  const beginning = text.slice(0, HEADER_SEARCH_LENGTH);
  const [layout] = DELIMITERS.map((delimiter) => findLayout(beginning, delimiter)).sort(
    (first, second) => second.titleCount - first.titleCount || second.valueCount - first.valueCount,
  );
  if (!layout || layout.titleCount + layout.valueCount === 0) throw new FileError("noTable");
  return layout;
}

function listColumns(titles: string[], rows: CsvRow[]): CsvColumn[] {
  const examples: string[] = [];
  for (const { cells, fault } of rows) {
    if (fault) continue;
    cells.forEach((cell, index) => {
      examples[index] ||= cell.trim();
    });
  }
  const columns = Array.from({ length: Math.max(titles.length, examples.length) }, (_, index) => ({
    index,
    title: unescapeCell(titles[index]?.trim() ?? ""),
    example: examples[index] ?? "",
  })).filter(({ title, example }) => title !== "" || example !== "");
  if (columns.length > MAX_COLUMN_COUNT) throw new FileError("tooManyColumns");
  return columns;
}

/** A short last row without a line end, below rows that are all complete, was cut off. */
function markTruncatedRow(text: string, titles: string[], rows: CsvRow[]): void {
  const lastRow = rows.at(-1);
  if (!lastRow || /\n\s*$/.test(text.slice(-100))) return;
  if (rows.find(({ cells }) => cells.length < titles.length) === lastRow) {
    lastRow.fault = "incomplete";
  }
}

/** Finds the delimiter and the header, and drops what is above the header and every empty row. */
export async function parseCsvTable(
  fileText: string,
  onProgress: ProgressListener,
): Promise<CsvTable> {
  const text = fileText.replace(/\r\n?/g, "\n").replaceAll("\0", "");
  const { delimiter, headerIndex } = chooseLayout(text);
  const data = await parseAllRows(text, delimiter, scaleProgress(onProgress, 0, 0.7));

  const titles = headerIndex === null ? [] : (data[headerIndex] ?? []);
  const rows: CsvRow[] = [];
  await visitInBatches(data, scaleProgress(onProgress, 0.7, 1), (cells, index) => {
    if (index <= (headerIndex ?? -1) || cells.every((cell) => cell.trim() === "")) return;
    const hasExtraCells = headerIndex !== null && countValues(cells.slice(titles.length)) > 0;
    rows.push({ rowNumber: index + 1, cells, fault: hasExtraCells ? "extraCells" : undefined });
  });
  if (rows.length === 0) throw new FileError("empty");
  markTruncatedRow(text, titles, rows);
  return { columns: listColumns(titles, rows), rows };
}
