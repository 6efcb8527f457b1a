import { randomUUID } from "node:crypto";

import type { ListItem, ListKind } from "../../src/domain/listItem";
import type { DiaryRecord } from "../../src/domain/record";

/** Builds a valid record. `startAt` may be any ISO form; without an offset it is local time. */
export function buildRecord(overrides: Partial<DiaryRecord> = {}): DiaryRecord {
  const startAt = new Date(overrides.startAt ?? "2027-01-22T22:40").toISOString();
  return {
    id: randomUUID(),
    timeZone: "Europe/Berlin",
    durationMin: 30,
    locationId: null,
    protection: "none",
    rating: null,
    notes: "",
    calories: null,
    hrAvg: null,
    hrMax: null,
    healthSource: null,
    itemIds: [],
    customValues: {},
    createdAt: startAt,
    updatedAt: startAt,
    ...overrides,
    startAt,
  };
}

let nextSortOrder = 0;

export function buildItem(
  kind: ListKind,
  name: string,
  overrides: Partial<ListItem> = {},
): ListItem {
  nextSortOrder += 1;
  return {
    id: randomUUID(),
    kind,
    name,
    color: "#cd677d",
    emoji: null,
    archived: false,
    sortOrder: nextSortOrder,
    ...overrides,
  };
}
