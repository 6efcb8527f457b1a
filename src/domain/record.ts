import type { CustomValues } from "./customField";
import type { ItemLabel } from "./listItem";

export const PROTECTION_METHODS = ["none", "condom", "pill", "iud", "other"] as const;
export type Protection = (typeof PROTECTION_METHODS)[number];

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const BODY_FIELDS = ["calories", "hrAvg", "hrMax"] as const;
export type BodyField = (typeof BODY_FIELDS)[number];

export const HEALTH_SOURCES = ["manual", "health"] as const;
export type HealthSource = (typeof HEALTH_SOURCES)[number];

export interface DiaryRecord {
  id: string;
  /** UTC ISO string of fixed width, from `Date.toISOString`. */
  startAt: string;
  /** IANA name of the device's zone when `startAt` was entered. */
  timeZone: string;
  durationMin: number;
  locationId: string | null;
  protection: Protection;
  rating: Rating | null;
  notes: string;
  calories: number | null;
  hrAvg: number | null;
  hrMax: number | null;
  healthSource: HealthSource | null;
  /** Partners, clothing, props and poses. The place is `locationId`. */
  itemIds: string[];
  customValues: CustomValues;
  createdAt: string;
  updatedAt: string;
}

/** What a record card shows. `items` includes the place. */
export interface RecordSummary extends Pick<
  DiaryRecord,
  "id" | "startAt" | "durationMin" | "rating" | "notes"
> {
  items: ItemLabel[];
}

export interface DaySummary {
  recordCount: number;
  /** `null` when no record of the day is rated. */
  averageRating: number | null;
}

/** Returns the ids of the tags and the place of a record or a draft. */
export function getAllItemIds(owner: Pick<DiaryRecord, "itemIds" | "locationId">): string[] {
  return owner.locationId === null ? owner.itemIds : [...owner.itemIds, owner.locationId];
}
