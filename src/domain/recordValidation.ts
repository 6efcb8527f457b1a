import { MINUTE_MS } from "./dates";
import type { DiaryRecord } from "./record";
import { countCharacters } from "./text";

export const NUMBER_LIMITS = {
  durationMin: { min: 1, max: 1440 },
  calories: { min: 0, max: 5000 },
  hrAvg: { min: 30, max: 240 },
  hrMax: { min: 30, max: 240 },
} as const;
export type NumberField = keyof typeof NUMBER_LIMITS;
export const NUMBER_FIELDS = Object.keys(NUMBER_LIMITS) as NumberField[];

export const MAX_NOTES_LENGTH = 2000;
export const EARLIEST_START_YEAR = 1900;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export interface RecordErrors {
  startAt?: "future" | "tooEarly";
  durationMin?: "outOfRange";
  notes?: "tooLong";
  calories?: "outOfRange";
  hrAvg?: "outOfRange";
  hrMax?: "outOfRange" | "belowAverage";
}

/** Returns whether `value` is an integer within the limits of `field`. `NaN` is not. */
export function isWithinLimits(field: NumberField, value: number): boolean {
  const { min, max } = NUMBER_LIMITS[field];
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Validates a newly entered start. A stored start stays valid when the clock moves back. */
export function validateNewStart(start: Date, now: Date): RecordErrors["startAt"] {
  if (start.getTime() > now.getTime() + FUTURE_TOLERANCE_MS) return "future";
  return start.getFullYear() < EARLIEST_START_YEAR ? "tooEarly" : undefined;
}

/** Validates the rules that hold for every stored record. A valid record gives `{}`. */
export function validateRecordValues(
  values: Pick<DiaryRecord, NumberField | "notes">,
): RecordErrors {
  const errors: RecordErrors = {};
  for (const field of NUMBER_FIELDS) {
    const value = values[field];
    if (value !== null && !isWithinLimits(field, value)) errors[field] = "outOfRange";
  }
  const { hrAvg, hrMax } = values;
  if (!errors.hrAvg && !errors.hrMax && hrAvg !== null && hrMax !== null && hrMax < hrAvg) {
    errors.hrMax = "belowAverage";
  }
  if (countCharacters(values.notes) > MAX_NOTES_LENGTH) errors.notes = "tooLong";
  return errors;
}
