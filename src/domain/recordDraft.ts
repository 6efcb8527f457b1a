import { type CustomField, type CustomValues, formatCustomValue } from "./customField";
import { combineDayAndTime, type DayKey, getDayStart, MINUTE_MS, toDayKey } from "./dates";
import type { ListItem } from "./listItem";
import type { DiaryRecord } from "./record";
import { isWithinLimits, NUMBER_LIMITS } from "./recordValidation";
import { parseWholeNumber } from "./text";

export const START_PRESETS = ["now", "endedNow", "lastNight"] as const;
export type StartPreset = (typeof START_PRESETS)[number];

export const PREFILL_RECORD_COUNT = 3;
const DEFAULT_DURATION_MIN = 30;
const EVENING_HOUR = 22;

/** The editor's state. Numbers stay as typed, so invalid input survives a restart too. */
export interface RecordDraft extends Pick<
  DiaryRecord,
  "startAt" | "locationId" | "protection" | "rating" | "notes" | "itemIds" | "healthSource"
> {
  /** Assigned when the draft is created, which makes saving idempotent. */
  recordId: string;
  startPreset: StartPreset | null;
  isFromTimer: boolean;
  durationMin: string;
  calories: string;
  hrAvg: string;
  hrMax: string;
  customValues: CustomValues;
}

export type DraftPrefill = Pick<RecordDraft, "itemIds" | "locationId" | "protection">;

/** Prefills partners, place and protection, each only when the latest three records agree on it. */
export function getDraftPrefill(latestRecords: DiaryRecord[], items: ListItem[]): DraftPrefill {
  function getCommonValue<Value>(getValue: (record: DiaryRecord) => Value): Value | undefined {
    const values = latestRecords.map(getValue);
    const distinctCount = new Set(values.map((value) => JSON.stringify(value))).size;
    return values.length === PREFILL_RECORD_COUNT && distinctCount === 1 ? values[0] : undefined;
  }

  const partners = items.filter((item) => item.kind === "partner");
  const commonPartners = getCommonValue((record) =>
    partners.filter((partner) => record.itemIds.includes(partner.id)),
  );
  const commonPlace = getCommonValue((record) => items.find(({ id }) => id === record.locationId));
  return {
    itemIds: (commonPartners ?? []).filter((partner) => !partner.archived).map(({ id }) => id),
    locationId: commonPlace && !commonPlace.archived ? commonPlace.id : null,
    protection: getCommonValue((record) => record.protection) ?? "none",
  };
}

export function createNewDraft(recordId: string, prefill: DraftPrefill, now: Date): RecordDraft {
  return {
    ...prefill,
    recordId,
    startAt: now.toISOString(),
    startPreset: "now",
    isFromTimer: false,
    durationMin: String(DEFAULT_DURATION_MIN),
    rating: null,
    notes: "",
    calories: "",
    hrAvg: "",
    hrMax: "",
    healthSource: null,
    customValues: {},
  };
}

export function createEditDraft(
  record: DiaryRecord,
  fields: CustomField[],
  decimalSeparator: string,
): RecordDraft {
  const customValues: CustomValues = {};
  for (const { id, type } of fields) {
    const value = record.customValues[id];
    if (value !== undefined) customValues[id] = formatCustomValue(type, value, decimalSeparator);
  }
  return {
    recordId: record.id,
    startAt: record.startAt,
    startPreset: null,
    isFromTimer: false,
    durationMin: String(record.durationMin),
    locationId: record.locationId,
    protection: record.protection,
    rating: record.rating,
    notes: record.notes,
    itemIds: record.itemIds,
    calories: String(record.calories ?? ""),
    hrAvg: String(record.hrAvg ?? ""),
    hrMax: String(record.hrMax ?? ""),
    healthSource: record.healthSource,
    customValues,
  };
}

export function setDraftStart(draft: RecordDraft, start: Date): RecordDraft {
  return { ...draft, startAt: start.toISOString(), startPreset: null };
}

/** Moves the start to `day` and keeps its time of day. */
export function setDraftDay(draft: RecordDraft, day: DayKey): RecordDraft {
  const start = new Date(draft.startAt);
  return toDayKey(start) === day ? draft : setDraftStart(draft, combineDayAndTime(day, start));
}

/** Returns the typed duration, or `null` when it is not valid. */
export function getDraftDuration(draft: RecordDraft): number | null {
  const durationMin = parseWholeNumber(draft.durationMin);
  return durationMin !== null && isWithinLimits("durationMin", durationMin) ? durationMin : null;
}

function getPresetStart(draft: RecordDraft, preset: StartPreset, now: Date): Date {
  switch (preset) {
    case "now":
      return now;
    case "endedNow":
      return new Date(now.getTime() - (getDraftDuration(draft) ?? 0) * MINUTE_MS);
    case "lastNight": {
      const start = getDayStart(toDayKey(now), -1);
      start.setHours(EVENING_HOUR);
      return start;
    }
  }
}

export function applyStartPreset(draft: RecordDraft, preset: StartPreset, now: Date): RecordDraft {
  const startAt = getPresetStart(draft, preset, now).toISOString();
  return { ...draft, startAt, startPreset: preset };
}

export function setDraftDuration(draft: RecordDraft, durationMin: string, now: Date): RecordDraft {
  const updatedDraft = { ...draft, durationMin };
  return draft.startPreset === "endedNow"
    ? applyStartPreset(updatedDraft, "endedNow", now)
    : updatedDraft;
}

/** Fills start and duration from the timer. Past the longest duration, the field is left empty. */
export function applyTimer(draft: RecordDraft, timerStart: Date, now: Date): RecordDraft {
  const { min, max } = NUMBER_LIMITS.durationMin;
  const elapsedMin = Math.round((now.getTime() - timerStart.getTime()) / MINUTE_MS);
  const durationMin = elapsedMin > max ? "" : String(Math.max(min, elapsedMin));
  return { ...setDraftStart(draft, timerStart), durationMin, isFromTimer: true };
}

/** Selects or deselects `item`. A place replaces the previous one. */
export function toggleDraftItem(
  draft: RecordDraft,
  item: Pick<ListItem, "id" | "kind">,
): RecordDraft {
  if (item.kind === "place") {
    return { ...draft, locationId: draft.locationId === item.id ? null : item.id };
  }
  const otherIds = draft.itemIds.filter((id) => id !== item.id);
  const wasSelected = otherIds.length < draft.itemIds.length;
  return { ...draft, itemIds: wasSelected ? otherIds : [...otherIds, item.id].sort() };
}
