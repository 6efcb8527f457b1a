import {
  type CustomField,
  type CustomValueError,
  type CustomValues,
  parseCustomValue,
} from "./customField";
import type { DiaryRecord } from "./record";
import type { RecordDraft } from "./recordDraft";
import { type RecordErrors, validateNewStart, validateRecordValues } from "./recordValidation";
import { parseWholeNumber } from "./text";

export interface DraftContext {
  /** The stored record when editing. */
  storedRecord: DiaryRecord | null;
  fields: CustomField[];
  now: Date;
  timeZone: string;
  decimalSeparator: string;
}

export interface DraftErrors extends RecordErrors {
  customValues?: Record<string, CustomValueError>;
}

export type DraftValidation =
  | { isValid: true; record: DiaryRecord }
  | { isValid: false; errors: DraftErrors };

/** Gives `NaN` for text that is not a whole number, which every range check rejects. */
function parseRequiredNumber(text: string): number {
  return parseWholeNumber(text) ?? Number.NaN;
}

function parseOptionalNumber(text: string): number | null {
  return text.trim() === "" ? null : parseRequiredNumber(text);
}

function parseCustomValues(
  draft: RecordDraft,
  { fields, decimalSeparator }: DraftContext,
): { values: CustomValues; errors: Record<string, CustomValueError> } {
  const values: CustomValues = {};
  const errors: Record<string, CustomValueError> = {};
  for (const { id, type } of fields) {
    const result = parseCustomValue(type, draft.customValues[id] ?? "", decimalSeparator);
    if (result.status === "valid") values[id] = result.value;
    if (result.status === "invalid") errors[id] = result.error;
  }
  return { values, errors };
}

/** Converts `draft` to the record to store, or reports the error of each invalid field. */
export function validateDraft(draft: RecordDraft, context: DraftContext): DraftValidation {
  const { storedRecord, now } = context;
  const isStartUnchanged = storedRecord?.startAt === draft.startAt;
  const custom = parseCustomValues(draft, context);
  const bodyValues = {
    calories: parseOptionalNumber(draft.calories),
    hrAvg: parseOptionalNumber(draft.hrAvg),
    hrMax: parseOptionalNumber(draft.hrMax),
  };
  const hasBodyValue = Object.values(bodyValues).some((value) => value !== null);
  const record: DiaryRecord = {
    id: draft.recordId,
    startAt: draft.startAt,
    timeZone: isStartUnchanged ? storedRecord.timeZone : context.timeZone,
    durationMin: parseRequiredNumber(draft.durationMin),
    locationId: draft.locationId,
    protection: draft.protection,
    rating: draft.rating,
    notes: draft.notes.trim(),
    ...bodyValues,
    healthSource: hasBodyValue ? (draft.healthSource ?? "manual") : null,
    itemIds: draft.itemIds,
    customValues: custom.values,
    createdAt: storedRecord?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };

  const errors: DraftErrors = validateRecordValues(record);
  const startError = isStartUnchanged ? undefined : validateNewStart(new Date(draft.startAt), now);
  if (startError) errors.startAt = startError;
  if (Object.keys(custom.errors).length > 0) errors.customValues = custom.errors;
  return Object.keys(errors).length === 0 ? { isValid: true, record } : { isValid: false, errors };
}
