import type { Diary } from "../../domain/diary";
import { LIST_KINDS, type ListItem } from "../../domain/listItem";
import type { DiaryRecord } from "../../domain/record";
import type { SqlReader, Transaction } from "../database";
import { getCustomFields, insertCustomField } from "./customFields";
import { getListItems, insertListItem } from "./listItems";
import { RECORD_COLUMNS, type RecordRow, toDiaryRecord } from "./recordRows";
import { writeRecords } from "./records";

/** Each batch is one round of native calls, between which the screen can update. */
const BATCH_SIZE = 500;

type CountRow = { recordCount: number };

/** Counts the records inserted after the instant `insertedAfter`, or all of them for `null`. */
export async function countRecordsInsertedAfter(
  reader: SqlReader,
  insertedAfter: string | null,
): Promise<number> {
  const row = await (insertedAfter === null
    ? reader.getFirst<CountRow>("SELECT record_count AS recordCount FROM diary")
    : reader.getFirst<CountRow>(
        "SELECT count(*) AS recordCount FROM record WHERE inserted_at > ?",
        [insertedAfter],
      ));
  return row?.recordCount ?? 0;
}

async function getItemsInListOrder(reader: SqlReader): Promise<ListItem[]> {
  const items = await getListItems(reader);
  return LIST_KINDS.flatMap((kind) =>
    items
      .filter((item) => item.kind === kind)
      .sort((first, second) => first.sortOrder - second.sortOrder)
      .map(({ recordCount: _recordCount, ...item }) => item),
  );
}

/** Reads everything, oldest record first. The transaction makes the batches one snapshot. */
export async function readDiary(
  transaction: Transaction,
  onProgress: (completedFraction: number) => void,
): Promise<Diary> {
  const recordCount = await countRecordsInsertedAfter(transaction, null);
  const records: DiaryRecord[] = [];
  let rows: RecordRow[];
  do {
    const lastRecord = records.at(-1);
    rows = await transaction.getAll<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM record WHERE (start_at, id) > (?, ?)
       ORDER BY start_at, id LIMIT ?`,
      [lastRecord?.startAt ?? "", lastRecord?.id ?? "", BATCH_SIZE],
    );
    records.push(...rows.map(toDiaryRecord));
    onProgress(records.length / Math.max(recordCount, 1));
  } while (rows.length === BATCH_SIZE);
  const items = await getItemsInListOrder(transaction);
  return { items, fields: await getCustomFields(transaction), records };
}

/** Inserts `additions`, none of whose ids may be stored yet. */
export async function insertDiary(
  transaction: Transaction,
  additions: Diary,
  insertedAt: string,
  onProgress: (completedFraction: number) => void,
): Promise<void> {
  const { items, fields, records } = additions;
  for (const item of items) await insertListItem(transaction, item);
  for (const field of fields) await insertCustomField(transaction, field);
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    onProgress(offset / records.length);
    await writeRecords(transaction, records.slice(offset, offset + BATCH_SIZE), insertedAt);
  }
}
