import type { Database } from "../../src/db/database";
import { insertCustomField } from "../../src/db/repositories/customFields";
import { insertListItem } from "../../src/db/repositories/listItems";
import { writeRecords } from "../../src/db/repositories/records";
import type { CustomValues } from "../../src/domain/customField";
import { getDayStart, toDayKey } from "../../src/domain/dates";
import type { Diary } from "../../src/domain/diary";
import {
  getDefaultItemColor,
  LIST_KINDS,
  type ListItem,
  type ListKind,
} from "../../src/domain/listItem";
import type { DiaryRecord } from "../../src/domain/record";
import { ARCHIVED_SAMPLE_ITEM, SAMPLE_FIELDS, SAMPLE_ITEMS, SAMPLE_NOTES } from "./sampleContent";

interface SampleOptions {
  recordCount: number;
  /** The records are spread over this many days up to `now`. */
  dayCount: number;
  now: Date;
  seed?: number;
}

type GetRandom = () => number;

/** A Lehmer generator: equal seeds give equal diaries. */
function createRandom(seed: number): GetRandom {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Picks one of `values`. A `skew` above 1 favors the first ones. */
function pickValue<Value>(getRandom: GetRandom, values: readonly Value[], skew = 1): Value {
  return values[Math.floor(getRandom() ** skew * values.length)] as Value;
}

function createId(getRandom: GetRandom): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(getRandom() * 16).toString(16),
  );
}

function createItems(getRandom: GetRandom): ListItem[] {
  return LIST_KINDS.flatMap((kind) =>
    SAMPLE_ITEMS[kind].map(([name, emoji = null], sortOrder) => ({
      id: createId(getRandom),
      kind,
      name,
      color: getDefaultItemColor(sortOrder),
      emoji,
      archived: name === ARCHIVED_SAMPLE_ITEM,
      sortOrder,
    })),
  );
}

/** Returns a time on the day `daysAgo` before `now`, mostly in the evening and never after `now`. */
function createStart(getRandom: GetRandom, now: Date, daysAgo: number): Date {
  const start = getDayStart(toDayKey(now), -daysAgo);
  const hour = pickValue(getRandom, [22, 21, 23, 20, 8, 7, 10, 15, 18, 0], 1.6);
  start.setHours(hour, Math.floor(getRandom() * 12) * 5, Math.floor(getRandom() * 60));
  const dayStartMs = getDayStart(toDayKey(now)).getTime();
  return start <= now ? start : new Date(dayStartMs + (now.getTime() - dayStartMs) * getRandom());
}

function createCustomValues(getRandom: GetRandom): CustomValues {
  if (getRandom() > 0.2) return {};
  return {
    "field-date-night": pickValue(getRandom, ["true", "false"]),
    "field-initiator": pickValue(getRandom, ["Both", "Me", "Them"]),
    "field-sleep": pickValue(getRandom, ["6", "7.5", "8"]),
  };
}

function createRecord(
  getRandom: GetRandom,
  items: ListItem[],
  start: Date,
  timeZone: string,
): DiaryRecord {
  function pickItemIds(kind: ListKind, probability: number, skew = 2): string[] {
    const candidates = items.filter((item) => item.kind === kind);
    return getRandom() < probability ? [pickValue(getRandom, candidates, skew).id] : [];
  }

  const durationMin = pickValue(getRandom, [30, 20, 25, 45, 35, 15, 40, 50, 10, 60, 75], 1.5);
  const hrAvg = getRandom() < 0.3 ? 88 + Math.floor(getRandom() * 30) : null;
  const itemIds = [
    ...pickItemIds("partner", 0.92, 5),
    ...pickItemIds("partner", 0.04, 1),
    ...pickItemIds("pose", 0.8),
    ...pickItemIds("pose", 0.4),
    ...pickItemIds("clothing", 0.3),
    ...pickItemIds("prop", 0.3),
  ];
  return {
    id: createId(getRandom),
    startAt: start.toISOString(),
    timeZone,
    durationMin,
    locationId: pickItemIds("place", 0.9, 3)[0] ?? null,
    protection: pickValue(getRandom, ["condom", "none", "pill", "iud", "other"] as const, 3.5),
    rating: pickValue(getRandom, [4, 5, 4, 5, 3, 3, null, 2, 1] as const, 1.4),
    notes: getRandom() < 0.4 ? pickValue(getRandom, SAMPLE_NOTES) : "",
    calories: hrAvg && durationMin * 3 + Math.floor(getRandom() * 20),
    hrAvg,
    hrMax: hrAvg && hrAvg + 15 + Math.floor(getRandom() * 25),
    healthSource: hrAvg === null ? null : "health",
    itemIds: [...new Set(itemIds)].sort(),
    customValues: createCustomValues(getRandom),
    createdAt: start.toISOString(),
    updatedAt: start.toISOString(),
  };
}

/** Gives `record` the first item of every list, a rating and notes, so today shows a full record. */
function fillEveryField(record: DiaryRecord, items: ListItem[]): DiaryRecord {
  const firstItems = items.filter((item) => item.sortOrder === 0);
  return {
    ...record,
    itemIds: firstItems.flatMap(({ id, kind }) => (kind === "place" ? [] : id)).sort(),
    locationId: firstItems.find(({ kind }) => kind === "place")?.id ?? null,
    rating: 5,
    notes: SAMPLE_NOTES[0] ?? "",
  };
}

/** Shifts `daysAgo` along a wave, so that some months are busier than others. */
function addSeasons(daysAgo: number): number {
  return daysAgo + 9 * (Math.cos(daysAgo / 37) - 1) - 3 * (Math.cos(daysAgo / 13) - 1);
}

/** Generates a diary, oldest record first. The last record is on the day of `now`. */
export function createSampleDiary({
  recordCount,
  dayCount,
  now,
  seed = 20_270,
}: SampleOptions): Diary {
  const getRandom = createRandom(seed);
  const items = createItems(getRandom);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const records = Array.from({ length: recordCount }, (_, index) => {
    const daysAgo =
      index === 0
        ? 0
        : Math.floor(addSeasons(((index + getRandom() * 3 - 1) * dayCount) / (recordCount + 2)));
    const usableItems = daysAgo > dayCount / 2 ? items : items.filter((item) => !item.archived);
    const record = createRecord(
      getRandom,
      usableItems,
      createStart(getRandom, now, daysAgo),
      timeZone,
    );
    return index === 0 ? fillEveryField(record, items) : record;
  });
  records.sort((first, second) => (first.startAt < second.startAt ? -1 : 1));
  return { items, fields: SAMPLE_FIELDS, records };
}

export function writeDiary(database: Database, diary: Partial<Diary>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const item of diary.items ?? []) await insertListItem(transaction, item);
    for (const field of diary.fields ?? []) await insertCustomField(transaction, field);
    await writeRecords(transaction, diary.records ?? []);
  });
}
