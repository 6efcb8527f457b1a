import { MINUTE_MS } from "../../domain/dates";
import { BODY_FIELDS, type BodyField } from "../../domain/record";
import { getDraftDuration, type RecordDraft } from "../../domain/recordDraft";
import { isWithinLimits } from "../../domain/recordValidation";
import type { HealthSamples } from "../../services/health";

/** Whole numbers by field. A kind without samples has no entry. */
export type HealthValues = Partial<Record<BodyField, number>>;

export type DraftWindow = Pick<RecordDraft, "startAt" | "durationMin">;

export interface DateRange {
  from: Date;
  to: Date;
}

/** Returns the time that the record covers, or `null` while its duration is invalid. */
export function getDraftRange(draft: RecordDraft): DateRange | null {
  const durationMin = getDraftDuration(draft);
  if (durationMin === null) return null;
  const from = new Date(draft.startAt);
  return { from, to: new Date(from.getTime() + durationMin * MINUTE_MS) };
}

export function isSameWindow(first: DraftWindow, second: DraftWindow): boolean {
  return first.startAt === second.startAt && first.durationMin === second.durationMin;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function summarizeSamples({ heartRates, activeEnergies }: HealthSamples): HealthValues {
  const values: HealthValues = {};
  if (activeEnergies.length > 0) values.calories = Math.round(sumValues(activeEnergies));
  if (heartRates.length > 0) {
    values.hrAvg = Math.round(sumValues(heartRates) / heartRates.length);
    // A day of per-second samples exceeds the argument limit of `Math.max(...heartRates)`.
    values.hrMax = Math.round(heartRates.reduce((max, value) => Math.max(max, value)));
  }
  return values;
}

/** Fills the fields that `values` has within the record's limits. The others stay as they are. */
export function applyHealthValues(draft: RecordDraft, values: HealthValues): RecordDraft {
  const nextDraft = { ...draft };
  for (const field of BODY_FIELDS) {
    const value = values[field];
    if (value !== undefined && isWithinLimits(field, value)) {
      nextDraft[field] = String(value);
      nextDraft.healthSource = "health";
    }
  }
  return nextDraft;
}
