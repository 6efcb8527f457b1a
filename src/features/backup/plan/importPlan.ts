import type { Database, Transaction } from "../../../db/database";
import { insertDiary, readDiary } from "../../../db/repositories/transfer";
import type { Diary } from "../../../domain/diary";
import { getDefaultItemColor, LIST_KINDS, type ListItem } from "../../../domain/listItem";
import { type DiaryRecord, getAllItemIds } from "../../../domain/record";
import { getNameKey } from "../../../domain/text";
import { type ProgressListener, scaleProgress, visitInBatches } from "../progress/progress";
import type { ImportSource } from "../source/importSource";
import { assignDistinctLabels } from "./fieldLabels";
import { matchDefinitions } from "./matchDefinitions";
import { matchRecords, type RecordMatch } from "./matchRecords";

export interface ImportPlan extends Omit<RecordMatch, "additions"> {
  /** What the import inserts. Its records refer to these items and fields or to stored ones. */
  additions: Diary;
  storedItems: ListItem[];
}

function replaceIds(
  record: DiaryRecord,
  itemIds: Map<string, string>,
  fieldIds: Map<string, string>,
): DiaryRecord {
  const getItemId = (id: string): string => itemIds.get(id) ?? id;
  return {
    ...record,
    locationId: record.locationId && getItemId(record.locationId),
    // Two names in the file can match one stored item.
    itemIds: [...new Set(record.itemIds.map(getItemId))],
    customValues: Object.fromEntries(
      Object.entries(record.customValues).map(([id, value]) => [fieldIds.get(id) ?? id, value]),
    ),
  };
}

/** Moves `additions` behind `storedEntries`. In an empty list they keep their sort order. */
function appendEntries<Entry extends { sortOrder: number }>(
  additions: Entry[],
  storedEntries: Entry[],
): Entry[] {
  const offset = storedEntries.reduce((next, entry) => Math.max(next, entry.sortOrder + 1), 0);
  return additions.map((entry) => ({ ...entry, sortOrder: entry.sortOrder + offset }));
}

/** A CSV has no lists of its own, so only the names in its new records become items. */
function selectNewItems(
  format: ImportSource["format"],
  unmatchedItems: ListItem[],
  newRecords: DiaryRecord[],
  storedItems: ListItem[],
): ListItem[] {
  const usedIds = new Set(newRecords.flatMap(getAllItemIds));
  return LIST_KINDS.flatMap((kind) => {
    const items = unmatchedItems.filter((item) => item.kind === kind);
    const storedList = storedItems.filter((item) => item.kind === kind);
    if (format === "json") return appendEntries(items, storedList);
    const usedItems = items
      .filter((item) => usedIds.has(item.id))
      .map((item, sortOrder) => ({ ...item, sortOrder }));
    return appendEntries(usedItems, storedList).map((item) => ({
      ...item,
      color: getDefaultItemColor(item.sortOrder),
    }));
  });
}

async function createPlan(
  transaction: Transaction,
  source: ImportSource,
  createUuid: () => string,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const stored = await readDiary(transaction, scaleProgress(onProgress, 0, 0.4));
  const items = matchDefinitions(source.items, stored.items, {
    getGroup: (item) => item.kind,
    getNameKey: (item) => getNameKey(item.name),
    createUuid,
  });
  const fileFields = assignDistinctLabels(source.fields, stored.fields);
  const fields = matchDefinitions(fileFields, stored.fields, {
    getGroup: (field) => field.type,
    getNameKey: (field) => getNameKey(field.label),
    createUuid,
  });
  const fileRecords: DiaryRecord[] = [];
  await visitInBatches(source.records, scaleProgress(onProgress, 0.4, 0.6), (record) => {
    fileRecords.push(replaceIds(record, items.storedIds, fields.storedIds));
  });
  const { additions: records, ...counts } = await matchRecords(
    fileRecords,
    stored.records,
    source.format,
    scaleProgress(onProgress, 0.6, 1),
  );
  const newFields = fields.additions.filter(
    ({ id }) => source.format === "json" || records.some((record) => id in record.customValues),
  );
  return {
    ...counts,
    storedItems: stored.items,
    additions: {
      items: selectNewItems(source.format, items.additions, records, stored.items),
      fields: appendEntries(newFields, stored.fields),
      records,
    },
  };
}

/** Compares `source` with the diary. It writes nothing. */
export function planImport(
  database: Database,
  source: ImportSource,
  createUuid: () => string,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  return database.runTransaction((transaction) =>
    createPlan(transaction, source, createUuid, onProgress),
  );
}

/** Adds what the diary lacks. It plans again in its transaction, so no stale plan is written. */
export function runImport(
  database: Database,
  source: ImportSource,
  now: Date,
  createUuid: () => string,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  return database.runTransaction(async (transaction) => {
    const onPlanProgress = scaleProgress(onProgress, 0, 0.2);
    const plan = await createPlan(transaction, source, createUuid, onPlanProgress);
    await insertDiary(
      transaction,
      plan.additions,
      now.toISOString(),
      scaleProgress(onProgress, 0.2, 1),
    );
    return plan;
  });
}
