import { MINUTE_MS } from "../../../domain/dates";
import { NUMBER_LIMITS, validateNewStart } from "../../../domain/recordValidation";
import { RowError, type ValueLocation } from "../source/rowError";
import type { CsvAnswers, MissingValueName } from "./csvQuestions";
import type { CsvRow } from "./csvTable";
import {
  createInstant,
  isDateCell,
  parseDay,
  parseTime,
  splitDateAndTime,
  type TimeOfDay,
} from "./dateCells";
import { parseDuration } from "./durationCells";
import { type ColumnsByTarget, getCell } from "./rowCells";
import { isBlankCell } from "./wordCells";

const HALF_DAY_MIN = 720;

export interface TimingContext {
  columns: ColumnsByTarget;
  answers: Required<CsvAnswers>;
  durationUnitMin: number;
  now: Date;
}

export interface RowTiming {
  start: Date;
  durationMin: number;
  /** The values that the row lacks and that were taken from the answers. */
  missingNames: MissingValueName[];
}

function readTimeCell(cell: ValueLocation): TimeOfDay | null {
  if (isBlankCell(cell.text)) return null;
  const { dateText, timeText } = splitDateAndTime(cell.text);
  const time = parseTime(isDateCell(cell.text) ? timeText : dateText + timeText);
  if (!time) throw new RowError("time", cell);
  return time;
}

function readStartTime(
  row: CsvRow,
  columns: ColumnsByTarget,
  timeInDate: string,
): TimeOfDay | null {
  const time = readTimeCell(getCell(row, columns.time?.[0]));
  if (time || timeInDate === "") return time;
  const timeOfDate = parseTime(timeInDate);
  if (!timeOfDate) throw new RowError("date", getCell(row, columns.date?.[0]));
  // Beside a time column, midnight in a date is only how spreadsheets write a plain date.
  return columns.time && timeOfDate.clock === "00:00:00" ? null : timeOfDate;
}

function getMinuteOfDay({ clock }: TimeOfDay): number {
  return Date.parse(`1970-01-01T${clock}Z`) / MINUTE_MS;
}

function readDuration(row: CsvRow, context: TimingContext, time: TimeOfDay | null): number | null {
  const { columns, answers, durationUnitMin } = context;
  const { text } = getCell(row, columns.durationMin?.[0]);
  if (!isBlankCell(text)) return parseDuration(text, durationUnitMin, answers.durationFormat);
  const endCell = getCell(row, columns.end?.[0]);
  const endTime = readTimeCell(endCell);
  if (!time || !endTime) return null;
  const difference = Math.round(getMinuteOfDay(endTime) - getMinuteOfDay(time));
  // An end before the start is on the next day.
  const durationMin = difference < 0 ? difference + NUMBER_LIMITS.durationMin.max : difference;
  if (durationMin > HALF_DAY_MIN && (time.mayLackMeridiem || endTime.mayLackMeridiem)) {
    throw new RowError("missingMeridiem", endCell);
  }
  return durationMin;
}

/** Reads the start and the duration. Throws a `RowError` for an invalid date or time. */
export function readRowTiming(row: CsvRow, context: TimingContext): RowTiming {
  const { columns, answers, now } = context;
  const dateCell = getCell(row, columns.date?.[0]);
  const { dateText, timeText } = splitDateAndTime(dateCell.text);
  const day = parseDay(dateText, answers.dateOrder);
  if (day === null) throw new RowError("date", dateCell);

  const time = readStartTime(row, columns, timeText);
  const start = createInstant(day, time ?? { clock: answers.time, offset: "" });
  if (Number.isNaN(start.getTime())) throw new RowError("date", dateCell);
  const startError = validateNewStart(start, now);
  if (startError) throw new RowError(startError, dateCell);

  const durationMin = readDuration(row, context, time);
  const missingNames: MissingValueName[] = [];
  if (time === null) missingNames.push("time");
  if (durationMin === null) missingNames.push("durationMin");
  return { start, durationMin: durationMin ?? answers.durationMin, missingNames };
}
