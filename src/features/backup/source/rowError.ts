import type { DiaryRecord } from "../../../domain/record";
import {
  NUMBER_FIELDS,
  type NumberField,
  validateRecordValues,
} from "../../../domain/recordValidation";

export type RowErrorReason =
  | NumberField
  | "belowAverage"
  | "notesTooLong"
  | "date"
  | "time"
  | "missingMeridiem"
  | "future"
  | "tooEarly"
  | "rating"
  | "protection"
  | "nameTooLong"
  | "textTooLong"
  | "notNumber"
  | "notBool"
  | "extraCells"
  | "incomplete"
  | "invalidValue"
  | "unknownReference"
  | "duplicateId";

/** Where a value is in the file. */
export interface ValueLocation {
  /** The column's title, or the JSON property. */
  field: string;
  text: string;
}

/** A row that is left out of the import. */
export interface UnreadableRow {
  /** Counted from 1: the spreadsheet row, or the position in the JSON array of records. */
  rowNumber: number;
  reason: RowErrorReason;
  location: ValueLocation | undefined;
}

/** One row is refused. The message holds none of its content. */
export class RowError extends Error {
  override name = "RowError";
  readonly reason: RowErrorReason;
  readonly location: ValueLocation | undefined;

  constructor(reason: RowErrorReason, location?: ValueLocation) {
    super(`The row was refused: ${reason}.`);
    this.reason = reason;
    this.location = location;
  }
}

/** Converts a caught `RowError`, and throws any other error again. */
export function toUnreadableRow(error: unknown, rowNumber: number): UnreadableRow {
  if (!(error instanceof RowError)) throw error;
  return { rowNumber, reason: error.reason, location: error.location };
}

/** Throws a `RowError` for the first rule of stored records that `record` breaks. */
export function assertRecordValues(
  record: DiaryRecord,
  locateValue: (field: NumberField | "notes") => ValueLocation | undefined,
): void {
  const errors = validateRecordValues(record);
  if (errors.notes) throw new RowError("notesTooLong", locateValue("notes"));
  if (errors.hrMax === "belowAverage") throw new RowError("belowAverage", locateValue("hrMax"));
  for (const field of NUMBER_FIELDS) {
    if (errors[field]) throw new RowError(field, locateValue(field));
  }
}
