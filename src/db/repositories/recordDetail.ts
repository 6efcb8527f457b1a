import type { CustomField } from "../../domain/customField";
import type { CountedListItem } from "../../domain/listItem";
import { type DiaryRecord, getAllItemIds } from "../../domain/record";
import type { SqlReader } from "../database";
import { getCustomFields } from "./customFields";
import { getListItemsByIds } from "./listItems";
import { getRecord } from "./records";

export interface RecordDetail {
  record: DiaryRecord;
  /** The record's tags and its place. */
  items: CountedListItem[];
  fields: CustomField[];
}

export async function getRecordDetail(
  reader: SqlReader,
  recordId: string,
): Promise<RecordDetail | null> {
  const record = await getRecord(reader, recordId);
  if (!record) return null;
  const items = await getListItemsByIds(reader, getAllItemIds(record));
  return { record, items, fields: await getCustomFields(reader) };
}
